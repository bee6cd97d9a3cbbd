import Big from 'big.js';
import { MAX_NUMERIC_ENTRY_LENGTH } from '../contract/attempts';
import {
  DECIMAL_PATTERN,
  isNumericKey,
  type AnswerKey,
  type AnswerValue,
  type NumericRange,
  type QuestionType,
} from '../contract/questions';

export type AnswerOutcome = 'correct' | 'wrong' | 'blank';

export interface QuestionShape {
  type: QuestionType;
  optionCount: number;
}

/** NUL and surrogates. No keypad types them, and PostgreSQL refuses NUL and lone surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/;

/** Returns `rawValue` in its canonical form, or undefined if it cannot answer such a question. */
export function parseAnswerValue(
  rawValue: unknown,
  { type, optionCount }: QuestionShape,
): AnswerValue | undefined {
  const isOptionIndex = (index: unknown): index is number =>
    typeof index === 'number' && Number.isInteger(index) && index >= 0 && index < optionCount;

  if (rawValue === null) {
    return null;
  }
  switch (type) {
    case 'single':
      return isOptionIndex(rawValue) ? rawValue : undefined;
    case 'multi':
      return Array.isArray(rawValue) && rawValue.every(isOptionIndex)
        ? [...new Set(rawValue)].sort((left, right) => left - right)
        : undefined;
    case 'numeric':
      return typeof rawValue === 'string' &&
        rawValue.length <= MAX_NUMERIC_ENTRY_LENGTH &&
        !UNSTORABLE_CHARACTER_PATTERN.test(rawValue)
        ? rawValue
        : undefined;
  }
}

export function isAnswered(value: AnswerValue): boolean {
  if (typeof value === 'string') {
    return /\d/.test(value);
  }
  return Array.isArray(value) ? value.length > 0 : value !== null;
}

/** Returns null if `entry` is not a plain decimal number. */
export function parseNumericEntry(entry: string): Big | null {
  const text = entry
    .trim()
    .replace(/^\+(?=[\d.])/, '')
    .replace(/^\u2212/, '-');
  return DECIMAL_PATTERN.test(text) ? new Big(text) : null;
}

function isWithinRanges(entry: string, ranges: NumericRange[]): boolean {
  const number = parseNumericEntry(entry);
  return number !== null && ranges.some(({ min, max }) => number.gte(min) && number.lte(max));
}

function matchesKey(value: AnswerValue, key: AnswerKey): boolean {
  if (typeof key === 'number') {
    return value === key;
  }
  if (isNumericKey(key)) {
    return typeof value === 'string' && isWithinRanges(value, key);
  }
  return (
    Array.isArray(value) &&
    key.every(index => value.includes(index)) &&
    value.every(index => key.includes(index))
  );
}

export function markAnswer(value: AnswerValue, acceptedKeys: readonly AnswerKey[]): AnswerOutcome {
  if (!isAnswered(value)) {
    return 'blank';
  }
  return acceptedKeys.some(key => matchesKey(value, key)) ? 'correct' : 'wrong';
}
