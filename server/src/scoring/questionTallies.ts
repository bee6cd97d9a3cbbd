import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { AnswerCount } from '@ankpath/core/rules/analysis/suspectKeys';
import { isAnswered, markAnswer, parseNumericEntry } from '@ankpath/core/rules/marking';
import type { Responses } from '@ankpath/core/rules/scoring';
import type { KeyedQuestion } from '../tests/paperKey';
import { incrementAnswerCount, type AnswerCounter } from './answerCounts';
import type { QuestionTally } from './tables';

const COMMON_ANSWER_COUNT = 3;

/** Sums over the attempts of one group, with one tally per question in paper order. */
export interface GroupTally {
  attemptCount: number;
  tallies: QuestionTally[];
}

export function createGroupTally(questions: readonly { optionCount: number }[]): GroupTally {
  const tallies = questions.map(question => ({
    correctCount: 0,
    wrongCount: 0,
    seenCount: 0,
    timeSec: 0,
    correctTimeSec: 0,
    optionCounts: new Array<number>(question.optionCount).fill(0),
  }));
  return { attemptCount: 0, tallies };
}

function addOptionCount(tally: QuestionTally, optionIndex: number, count: number): void {
  tally.optionCounts[optionIndex] = (tally.optionCounts[optionIndex] ?? 0) + count;
}

function addResponse(
  tally: QuestionTally,
  question: KeyedQuestion,
  { value, timeSec }: NonNullable<Responses[number]>,
): void {
  // A dropped question is tallied against its published key, which shows staff why it was dropped.
  const outcome = markAnswer(value, question.dropped ? [question.frozenKey] : question.accepted);
  tally.seenCount += 1;
  tally.timeSec += timeSec;
  if (outcome === 'correct') {
    tally.correctCount += 1;
    tally.correctTimeSec += timeSec;
  } else if (outcome === 'wrong') {
    tally.wrongCount += 1;
  }
  if (typeof value === 'number') {
    addOptionCount(tally, value, 1);
  } else if (Array.isArray(value)) {
    value.forEach(optionIndex => addOptionCount(tally, optionIndex, 1));
  }
}

export function addAttemptToTally(
  group: GroupTally,
  questions: readonly KeyedQuestion[],
  responses: Responses,
): void {
  group.attemptCount += 1;
  for (const question of questions) {
    const tally = group.tallies[question.index];
    const response = responses[question.index];
    if (tally && response) {
      addResponse(tally, question, response);
    }
  }
}

export function addGroupTally(target: GroupTally, source: GroupTally): void {
  target.attemptCount += source.attemptCount;
  source.tallies.forEach((sourceTally, questionIndex) => {
    const tally = target.tallies[questionIndex];
    if (tally) {
      tally.correctCount += sourceTally.correctCount;
      tally.wrongCount += sourceTally.wrongCount;
      tally.seenCount += sourceTally.seenCount;
      tally.timeSec += sourceTally.timeSec;
      tally.correctTimeSec += sourceTally.correctTimeSec;
      sourceTally.optionCounts.forEach((count, index) => addOptionCount(tally, index, count));
    }
  });
}

/** Adds `value` to `counts` unless it is blank. `2.50` and `2.5` are one answer. */
export function countAnswer(counts: AnswerCounter, value: AnswerValue): void {
  if (!isAnswered(value)) {
    return;
  }
  const canonicalValue =
    typeof value === 'string' ? (parseNumericEntry(value)?.toFixed() ?? value) : value;
  incrementAnswerCount(counts, canonicalValue);
}

export function selectCommonAnswers(counts: AnswerCounter): AnswerCount[] {
  return [...counts.values()]
    .sort(
      (left, right) =>
        right.count - left.count || String(left.value).localeCompare(String(right.value)),
    )
    .slice(0, COMMON_ANSWER_COUNT);
}
