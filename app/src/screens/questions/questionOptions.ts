import {
  DIFFICULTIES,
  QUESTION_MODES,
  QUESTION_TYPES,
  type QuestionMode,
  type QuestionType,
} from '@ankpath/core/contract/questions';
import type { TFunction } from 'i18next';
import type { Option } from '../../types/option';

export const DIFFICULTY_OPTIONS: Option<number>[] = DIFFICULTIES.map(value => ({
  value,
  label: String(value),
}));

export function getTypeOptions(t: TFunction): Option<QuestionType>[] {
  return QUESTION_TYPES.map(value => ({ value, label: t(`questions.types.${value}`) }));
}

export function getModeOptions(t: TFunction): Option<QuestionMode>[] {
  return QUESTION_MODES.map(value => ({ value, label: t(`questions.modes.${value}`) }));
}
