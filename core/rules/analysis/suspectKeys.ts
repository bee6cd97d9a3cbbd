import type { EffectiveKey } from '../../contract/corrections';
import type { AnswerValue } from '../../contract/questions';
import { markQuestion } from '../scoring';

const MIN_AGREEING_COUNT = 2;

export interface AnswerCount {
  value: AnswerValue;
  count: number;
}

/** The answer that more than half of the top scorers gave, if `key` marks it wrong. */
export function findSuspectAnswer(
  key: EffectiveKey,
  topScorerAnswers: readonly AnswerCount[],
  topScorerCount: number,
): AnswerCount | undefined {
  return topScorerAnswers.find(
    ({ value, count }) =>
      count >= MIN_AGREEING_COUNT &&
      2 * count > topScorerCount &&
      markQuestion(value, key) === 'wrong',
  );
}
