import { DIFFICULTIES } from '../contract/questions';
import type { AnswerPattern } from '../contract/stats';
import type { AnswerOutcome } from './marking';
import { countResults, getMasteryBand, type MasteryBand } from './topics';

/** Patterns are read from this many of a topic's latest answers, so an old habit drops out. */
export const PATTERN_SAMPLE_SIZE = 40;

const MIN_EVIDENCE_COUNT = 3;
const RUSHED_SHARE_OF_PACE = 1 / 4;
const MIN_SKIPPED_SHARE = 1 / 3;

export interface TimedAnswer {
  outcome: AnswerOutcome;
  timeSec: number;
  difficulty: number;
  isFromTest: boolean;
}

function isMajority(matchCount: number, totalCount: number): boolean {
  return matchCount >= MIN_EVIDENCE_COUNT && matchCount > totalCount / 2;
}

function findRushing(attempts: TimedAnswer[], paceSec: number): AnswerPattern | null {
  const thresholdSec = Math.round(paceSec * RUSHED_SHARE_OF_PACE);
  const wrongAnswers = attempts.filter(answer => answer.outcome === 'wrong');
  const rushedCount = wrongAnswers.filter(answer => answer.timeSec < thresholdSec).length;
  return isMajority(rushedCount, wrongAnswers.length) ? { kind: 'rushing', thresholdSec } : null;
}

function findSlowness(attempts: TimedAnswer[], paceSec: number): AnswerPattern | null {
  const slowCount = attempts.filter(answer => answer.timeSec >= paceSec).length;
  return isMajority(slowCount, attempts.length)
    ? { kind: 'slowness', thresholdSec: paceSec }
    : null;
}

function findSkipping(testAnswers: TimedAnswer[]): AnswerPattern | null {
  const questionCount = testAnswers.length;
  const blankCount = testAnswers.filter(answer => answer.outcome === 'blank').length;
  return blankCount >= MIN_EVIDENCE_COUNT && blankCount >= questionCount * MIN_SKIPPED_SHARE
    ? { kind: 'skipping', blankCount, questionCount }
    : null;
}

function getBand(attempts: TimedAnswer[]): MasteryBand {
  return getMasteryBand(countResults(attempts.map(answer => answer.outcome === 'correct')));
}

function findDifficultyThreshold(attempts: TimedAnswer[]): AnswerPattern | null {
  const fromDifficulty = DIFFICULTIES.find(threshold => {
    const easier = attempts.filter(answer => answer.difficulty < threshold);
    const harder = attempts.filter(answer => answer.difficulty >= threshold);
    const atThreshold = harder.filter(answer => answer.difficulty === threshold);
    return (
      Math.min(easier.length, harder.length) >= MIN_EVIDENCE_COUNT &&
      getBand(easier) === 'strong' &&
      getBand(atThreshold) === 'weak' &&
      getBand(harder) === 'weak'
    );
  });
  return fromDifficulty ? { kind: 'difficulty', fromDifficulty } : null;
}

/** `paceSec` is the time that the student's exam allows for a question. */
export function findAnswerPatterns(
  answers: readonly TimedAnswer[],
  paceSec: number,
): AnswerPattern[] {
  const attempts = answers.filter(answer => answer.outcome !== 'blank');
  return [
    findRushing(attempts, paceSec),
    findSlowness(attempts, paceSec),
    findSkipping(answers.filter(answer => answer.isFromTest)),
    findDifficultyThreshold(attempts),
  ].filter(pattern => pattern !== null);
}
