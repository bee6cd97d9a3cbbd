import { isNumericKey, type AnswerKey, type NumericRange } from '@ankpath/core/contract/questions';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import type { TFunction } from 'i18next';
import { formatDecimal } from './numericEntry';

function describeRange({ min, max }: NumericRange, t: TFunction): string {
  return min === max
    ? formatDecimal(min)
    : t('questions.view.range', { min: formatDecimal(min), max: formatDecimal(max) });
}

/** The accepted answers in the user's language, such as "1.15 to 1.25 or 2". */
export function describeKeys(keys: readonly AnswerKey[], t: TFunction): string {
  return keys
    .flatMap(key =>
      isNumericKey(key) ? key.map(range => describeRange(range, t)) : formatAnswerKey(key),
    )
    .join(` ${t('questions.view.or')} `);
}
