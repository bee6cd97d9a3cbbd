import type { QuestionType } from '@ankpath/core/contract/questions';
import {
  formatAnswerKey,
  getOptionLetter,
  parseOptionIndexes,
} from '@ankpath/core/rules/answerKeyText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleIndex } from '../../utils/toggleIndex';
import { Chip } from '../Chip';
import { Field, type FieldProps } from '../Field';
import { Row } from '../Layout';
import { TextField } from '../TextField';

interface AnswerKeyFieldProps extends FieldProps {
  type: QuestionType;
  optionCount: number;
  /** The key as text for `parseAnswerKey`, such as `A, C` or `1.15 to 1.25`. */
  value: string;
  onChange: (text: string) => void;
}

export function AnswerKeyField({
  type,
  optionCount,
  value,
  onChange,
  ...fieldProps
}: AnswerKeyFieldProps): ReactElement {
  const { t } = useTranslation();
  if (type === 'numeric') {
    return (
      <TextField
        hint={t('questions.editor.numericHint')}
        {...fieldProps}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  const isMulti = type === 'multi';
  const correctIndexes = parseOptionIndexes(value);
  return (
    <Field {...fieldProps}>
      <Row role={isMulti ? 'group' : 'radiogroup'} aria-label={fieldProps.label} wrap>
        {Array.from({ length: optionCount }, (_, index) => (
          <Chip
            key={index}
            role={isMulti ? 'checkbox' : 'radio'}
            label={getOptionLetter(index)}
            selected={correctIndexes.includes(index)}
            onPress={() =>
              onChange(formatAnswerKey(isMulti ? toggleIndex(correctIndexes, index) : index))
            }
          />
        ))}
      </Row>
    </Field>
  );
}
