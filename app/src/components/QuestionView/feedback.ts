import { isNumericKey, type AnswerKey, type AnswerValue } from '@ankpath/core/contract/questions';
import type { RichDocument } from '@ankpath/core/contract/richText';
import { markAnswer } from '@ankpath/core/rules/marking';

export interface QuestionFeedback {
  /** More than one after a key correction. */
  accepted: readonly AnswerKey[];
  /** Everyone who sat the test got full marks, so no answer is right or wrong. */
  dropped?: boolean;
  /** Left out to show no solution box. */
  solution?: RichDocument;
}

export function getChosenIndexes(value: AnswerValue): number[] {
  return value === null || typeof value === 'string' ? [] : [value].flat();
}

/** Of several accepted sets of options, only one can be shown: the student's own if it is right. */
export function getCorrectIndexes(value: AnswerValue, accepted: readonly AnswerKey[]): number[] {
  const key =
    accepted.find(candidate => markAnswer(value, [candidate]) === 'correct') ?? accepted[0];
  if (key === undefined || isNumericKey(key)) {
    return [];
  }
  return Array.isArray(key) ? key : accepted.filter(candidate => typeof candidate === 'number');
}
