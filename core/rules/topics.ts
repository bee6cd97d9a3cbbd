import type { AnswerCounts, Clearance, TopicFigures } from '../contract/stats';
import type { AnswerOutcome } from './marking';
import { getRelativeDayStart } from './time';

const DANGER_MIN_ATTEMPTS = 5;
export const DANGER_WINDOW_DAYS = 60;
export const LAST_RESULT_COUNT = 20;
export const CLEARING_PERCENT = 75;
const WEAK_BELOW_PERCENT = 50;

export type MasteryBand = 'untouched' | 'weak' | 'fair' | 'strong';

export interface DatedOutcome {
  answeredAtMs: number;
  outcome: AnswerOutcome;
  isFromTest: boolean;
}

export function computeMastery({ attempted, correct }: AnswerCounts): number {
  return attempted === 0 ? 0 : (100 * correct) / attempted;
}

export function countResults(results: readonly boolean[]): AnswerCounts {
  return { attempted: results.length, correct: results.filter(Boolean).length };
}

export function sumAnswerCounts(countsList: readonly AnswerCounts[]): AnswerCounts {
  return {
    attempted: countsList.reduce((total, counts) => total + counts.attempted, 0),
    correct: countsList.reduce((total, counts) => total + counts.correct, 0),
  };
}

export function getMasteryBand(counts: AnswerCounts): MasteryBand {
  if (counts.attempted === 0) {
    return 'untouched';
  }
  const mastery = computeMastery(counts);
  if (mastery >= CLEARING_PERCENT) {
    return 'strong';
  }
  return mastery < WEAK_BELOW_PERCENT ? 'weak' : 'fair';
}

/** An answer stays in the window until the end of the 60th day after its own. */
export function getDangerWindowStart(now: Date): Date {
  return getRelativeDayStart(now, -DANGER_WINDOW_DAYS);
}

function meetsClearingPercent(results: readonly boolean[]): boolean {
  return computeMastery(countResults(results.slice(-LAST_RESULT_COUNT))) >= CLEARING_PERCENT;
}

export function isInDanger(topic: TopicFigures): boolean {
  return (
    topic.attempted >= DANGER_MIN_ATTEMPTS &&
    (topic.marksLost > 0 || topic.recentWrongCount > 0) &&
    !meetsClearingPercent(topic.lastResults)
  );
}

export function isEarlySign(topic: TopicFigures): boolean {
  return topic.attempted < DANGER_MIN_ATTEMPTS && topic.marksLost > 0;
}

/** True of a cleared topic, and of a strong one that was never in danger. */
export function isClear(topic: TopicFigures): boolean {
  return topic.attempted >= DANGER_MIN_ATTEMPTS && meetsClearingPercent(topic.lastResults);
}

/** Costliest first. Equal topics keep their order. */
export function sortByLoss<Topic extends TopicFigures>(topics: readonly Topic[]): Topic[] {
  return [...topics].sort(
    (first, second) =>
      second.marksLost - first.marksLost || second.recentWrongCount - first.recentWrongCount,
  );
}

/** Costliest first. */
export function listDangerTopics<Topic extends TopicFigures>(topics: readonly Topic[]): Topic[] {
  return sortByLoss(topics.filter(isInDanger));
}

/** How many consecutive correct answers would bring `lastResults` to the clearing percentage. */
export function countCorrectToClear(lastResults: readonly boolean[]): number {
  const results = [...lastResults];
  while (!meetsClearingPercent(results)) {
    results.push(true);
  }
  return results.length - lastResults.length;
}

function isSameTest(answer: DatedOutcome, other: DatedOutcome | undefined): boolean {
  return (
    answer.isFromTest && other?.isFromTest === true && other.answeredAtMs === answer.answeredAtMs
  );
}

/**
 * Replays a topic's whole `history`, oldest first, to find when it last left the danger list.
 * Returns null if it was never in danger or has not been cleared since.
 */
export function findClearance(history: readonly DatedOutcome[]): Clearance | null {
  const results: boolean[] = [];
  let wasWeak = false;
  let clearingIndex = -1;
  history.forEach((answer, index) => {
    if (answer.outcome !== 'blank') {
      results.push(answer.outcome === 'correct');
    }
    // A test's answers enter the figures together, so the states between them never existed.
    if (isSameTest(answer, history[index + 1])) {
      return;
    }
    const isWeak = results.length >= DANGER_MIN_ATTEMPTS && !meetsClearingPercent(results);
    if (wasWeak && !isWeak) {
      clearingIndex = index;
    }
    wasWeak = isWeak;
  });

  const clearingAnswer = history[clearingIndex];
  if (wasWeak || !clearingAnswer) {
    return null;
  }
  const laterTestAnswers = history.slice(clearingIndex + 1).filter(answer => answer.isFromTest);
  return {
    clearedAt: new Date(clearingAnswer.answeredAtMs).toISOString(),
    testQuestionCount: laterTestAnswers.length,
    testCorrectCount: laterTestAnswers.filter(answer => answer.outcome === 'correct').length,
  };
}
