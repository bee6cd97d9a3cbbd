import {
  answerKeySchema,
  isNumericKey,
  MAX_OPTION_COUNT,
  type AnswerKey,
  type NumericRange,
  type QuestionType,
} from '../contract/questions';

const OPTION_LETTERS = 'ABCDEFGHIJ'.slice(0, MAX_OPTION_COUNT);

export function getOptionLetter(index: number): string {
  return OPTION_LETTERS.charAt(index);
}

/** An unknown letter gives -1. Digits are unknown too: they could count from 0 or from 1. */
export function parseOptionIndexes(text: string): number[] {
  const letters = text.toUpperCase().replace(/\b(AND|OPTIONS?)\b|[\s,;&.()[\]]/g, '');
  return [...letters].map(letter => OPTION_LETTERS.indexOf(letter));
}

function parseRanges(text: string): Partial<NumericRange>[] {
  return text
    .replace(/[−–]/g, '-')
    .replace(/(^|\s)\+(?=[\d.])/g, '$1')
    .split(/or/i)
    .map(range => {
      const [min, ...rest] = range.split(/to/i);
      return { min, max: rest.length > 0 ? rest.join('to') : min };
    });
}

/**
 * Reads a key as people type it: `b`, `(B)`, `A, C`, `2.5`, `1.15 to 1.25` or `0.5 or 0.75`.
 * Returns null for anything else, including ambiguous text such as `1,5` or `1-2`.
 */
export function parseAnswerKey(text: string, type: QuestionType): AnswerKey | null {
  const parts = type === 'numeric' ? parseRanges(text) : parseOptionIndexes(text);
  if (parts.length === 0 || (type === 'single' && parts.length > 1)) {
    return null;
  }
  const result = answerKeySchema.validate(type === 'single' ? parts[0] : parts);
  return result.error ? null : result.value;
}

/** The inverse of `parseAnswerKey`. */
export function formatAnswerKey(key: AnswerKey): string {
  if (isNumericKey(key)) {
    return key.map(({ min, max }) => (min === max ? min : `${min} to ${max}`)).join(' or ');
  }
  return [key].flat().map(getOptionLetter).join(', ');
}
