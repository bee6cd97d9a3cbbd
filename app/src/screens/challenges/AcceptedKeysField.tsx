import type { PreviewQuestion } from '@ankpath/core/contract/tests';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AnswerKeyField } from '../../components/AnswerKeyField';
import { TextField } from '../../components/TextField';
import type { CorrectionValues } from './correctionForm';

interface AcceptedKeysFieldProps {
  control: Control<CorrectionValues>;
  question: PreviewQuestion;
}

export function AcceptedKeysField({ control, question }: AcceptedKeysFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'accepted' });
  const props = {
    label: t('challenges.correction.accepted'),
    hint: t(`challenges.correction.keyHint.${question.type}`),
    error: fieldState.error?.message,
    value: field.value,
    onChange: field.onChange,
  };
  switch (question.type) {
    case 'single':
      // Several options can be accepted, so they are checkboxes.
      return <AnswerKeyField {...props} type="multi" optionCount={question.options.length} />;
    case 'multi':
      return <TextField {...props} autoCapitalize="characters" autoCorrect={false} />;
    case 'numeric':
      return <AnswerKeyField {...props} type="numeric" optionCount={0} />;
  }
}
