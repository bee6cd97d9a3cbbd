import { correctionSchema, type EffectiveKey } from '@ankpath/core/contract/corrections';
import { findAnswerKeyProblem, type AnswerKey } from '@ankpath/core/contract/questions';
import type { PreviewQuestion } from '@ankpath/core/contract/tests';
import { formatAnswerKey, parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import type { TFunction } from 'i18next';
import Joi from 'joi';

export interface CorrectionValues {
  dropped: boolean;
  /** The accepted answers, as `formatAcceptedKeys` writes them. */
  accepted: string;
  reason: string;
}

type KeyedQuestion = Pick<PreviewQuestion, 'type' | 'options' | 'accepted' | 'dropped'>;

/** Single options are joined by commas, as `AnswerKeyField` holds them. */
export function formatAcceptedKeys(keys: readonly AnswerKey[]): string {
  return keys.map(formatAnswerKey).join(typeof keys[0] === 'number' ? ', ' : ' or ');
}

/** Reads `B, C`, `A, C or A, D` or `0.5 or 1.15 to 1.25`. Empty unless every key is valid. */
export function parseAcceptedKeys(text: string, { type, options }: KeyedQuestion): AnswerKey[] {
  // A numeric key holds its alternatives itself.
  const parts = { single: text.split(','), multi: text.split(/\bor\b/i), numeric: [text] }[type];
  const keys = parts
    .map(part => parseAnswerKey(part, type))
    .filter(key => key !== null)
    .filter(key => findAnswerKeyProblem(key, type, options.length) === null);
  return keys.length === parts.length ? keys : [];
}

export function toEffectiveKey(
  { dropped, accepted }: CorrectionValues,
  question: KeyedQuestion,
): EffectiveKey {
  return { dropped, accepted: dropped ? [] : parseAcceptedKeys(accepted, question) };
}

export function createCorrectionFormSchema(
  question: KeyedQuestion,
  t: TFunction,
): Joi.ObjectSchema {
  const invalidMessage = t(`challenges.correction.invalidKey.${question.type}`);
  const acceptedSchema = Joi.string()
    .custom((text: string, helpers) => {
      const keys = parseAcceptedKeys(text, question);
      if (keys.length === 0) {
        return helpers.message({ custom: invalidMessage });
      }
      const isUnchanged = formatAcceptedKeys(keys) === formatAcceptedKeys(question.accepted);
      return isUnchanged ? helpers.message({ custom: t('challenges.correction.unchanged') }) : text;
    })
    .messages({ 'string.empty': invalidMessage });
  return Joi.object<CorrectionValues>({
    dropped: Joi.boolean(),
    accepted: Joi.when('dropped', { is: false, then: acceptedSchema }),
    reason: correctionSchema.extract('reason'),
  });
}
