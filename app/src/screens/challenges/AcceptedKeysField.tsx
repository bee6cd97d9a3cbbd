import type { PreviewQuestion } from '@ankpath/core/contract/tests';
import { getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormFields';
import { Row } from '../../components/Layout';
import { formatAcceptedKeys, parseAcceptedKeys, type CorrectionValues } from './correctionForm';

interface AcceptedKeysFieldProps {
  control: Control<CorrectionValues>;
  question: PreviewQuestion;
}

function AcceptedOptionsField({ control, question }: AcceptedKeysFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'accepted' });
  const optionIndexes = [...question.options.keys()];
  const acceptedKeys = parseAcceptedKeys(field.value, question);

  function toggleOption(toggledIndex: number): void {
    const indexes = optionIndexes.filter(index =>
      index === toggledIndex ? !acceptedKeys.includes(index) : acceptedKeys.includes(index),
    );
    field.onChange(formatAcceptedKeys(indexes));
  }

  return (
    <Field
      label={t('challenges.correction.accepted')}
      hint={t('challenges.correction.keyHint.single')}
      error={fieldState.error?.message}
    >
      <Row wrap>
        {optionIndexes.map(index => (
          <Chip
            key={index}
            label={getOptionLetter(index)}
            selected={acceptedKeys.includes(index)}
            onPress={() => toggleOption(index)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function AcceptedKeysField({ control, question }: AcceptedKeysFieldProps): ReactElement {
  const { t } = useTranslation();
  return question.type === 'single' ? (
    <AcceptedOptionsField control={control} question={question} />
  ) : (
    <FormTextField
      control={control}
      name="accepted"
      label={t('challenges.correction.accepted')}
      hint={t(`challenges.correction.keyHint.${question.type}`)}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
