import type { Answer, Marking } from '../contract/attempts';
import type { EffectiveKey } from '../contract/corrections';
import type { AnswerKey, AnswerValue } from '../contract/questions';
import { markAnswer, type AnswerOutcome } from './marking';
import { multiplyMarks, subtractMarks, sumMarks } from './marks';

export type QuestionOutcome = AnswerOutcome | 'dropped';

export interface ScoringQuestion extends EffectiveKey {
  subjectId: string;
}

export interface ScoringKey extends Marking {
  questions: readonly ScoringQuestion[];
}

/** By index in the paper. A question that was never opened has no element. */
export type Responses = readonly (Pick<Answer, 'value' | 'timeSec'> | undefined)[];

export interface ScoreTotals {
  score: number;
  correctCount: number;
  wrongCount: number;
  blankCount: number;
  droppedCount: number;
  timeSec: number;
}

export interface SubjectScore extends ScoreTotals {
  subjectId: string;
}

export interface PaperScore extends ScoreTotals {
  /** In section order. */
  subjects: SubjectScore[];
}

/** `corrections` are those of one question, oldest first. */
export function getEffectiveKey(
  frozenKey: AnswerKey,
  corrections: readonly EffectiveKey[],
): EffectiveKey {
  const latest = corrections.at(-1);
  return { accepted: latest?.accepted ?? [frozenKey], dropped: latest?.dropped ?? false };
}

export function markQuestion(value: AnswerValue, key: EffectiveKey): QuestionOutcome {
  return key.dropped ? 'dropped' : markAnswer(value, key.accepted);
}

export function getMarks(outcome: QuestionOutcome, marking: Marking): number {
  switch (outcome) {
    case 'correct':
    case 'dropped':
      return marking.correctMarks;
    case 'wrong':
      return marking.wrongMarks;
    case 'blank':
      return 0;
  }
}

export function getMarksLost(outcome: QuestionOutcome, marking: Marking): number {
  return subtractMarks(marking.correctMarks, getMarks(outcome, marking));
}

/** The percentage of answers that are correct, or null if there is no answer. */
export function computeAccuracyPercent(correctCount: number, wrongCount: number): number | null {
  const answerCount = correctCount + wrongCount;
  return answerCount === 0 ? null : (100 * correctCount) / answerCount;
}

const COUNT_FIELDS = {
  correct: 'correctCount',
  wrong: 'wrongCount',
  blank: 'blankCount',
  dropped: 'droppedCount',
} as const;

type Tally = Omit<ScoreTotals, 'score'>;

function createTally(): Tally {
  return { correctCount: 0, wrongCount: 0, blankCount: 0, droppedCount: 0, timeSec: 0 };
}

function addToTally(tally: Tally, outcome: QuestionOutcome, timeSec: number): void {
  tally[COUNT_FIELDS[outcome]] += 1;
  tally.timeSec += timeSec;
}

function scoreTally(tally: Tally, marking: Marking): ScoreTotals {
  const score = sumMarks([
    multiplyMarks(getMarks('correct', marking), tally.correctCount),
    multiplyMarks(getMarks('wrong', marking), tally.wrongCount),
    multiplyMarks(getMarks('dropped', marking), tally.droppedCount),
  ]);
  return { score, ...tally };
}

/** The one scoring function. Submits, the bulk close and rescoring all use it. */
export function scorePaper(key: ScoringKey, responses: Responses): PaperScore {
  const paperTally = createTally();
  const subjectTallies = new Map<string, Tally>();
  key.questions.forEach((question, index) => {
    const response = responses[index];
    const outcome = markQuestion(response?.value ?? null, question);
    const timeSec = response?.timeSec ?? 0;
    const subjectTally = subjectTallies.get(question.subjectId) ?? createTally();
    subjectTallies.set(question.subjectId, subjectTally);
    addToTally(subjectTally, outcome, timeSec);
    addToTally(paperTally, outcome, timeSec);
  });
  const subjects = Array.from(subjectTallies, ([subjectId, tally]) => ({
    subjectId,
    ...scoreTally(tally, key),
  }));
  return { ...scoreTally(paperTally, key), subjects };
}
