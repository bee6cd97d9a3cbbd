import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { toggleItem } from '../../../utils/toggleItem';
import { QuestionList } from '../../questions/QuestionList';
import { updateQuestionIds, type TestFormValues } from '../testForm';

interface QuestionPickerProps {
  form: UseFormReturn<TestFormValues>;
  onClose: () => void;
}

/** Takes the builder's place on its screen, so going back only closes the picker. */
export function QuestionPicker({ form, onClose }: QuestionPickerProps): ReactElement {
  const { t } = useTranslation();
  const questionIds = useWatch({ control: form.control, name: 'questionIds' });
  usePreventRemove(true, onClose);
  return (
    <QuestionList
      title={t('builder.paper.pickTitle')}
      onBack={onClose}
      selectedIds={questionIds}
      onPressQuestion={question => updateQuestionIds(form, ids => toggleItem(ids, question.id))}
      footer={
        <Button
          label={t('builder.paper.pickDone', { count: questionIds.length })}
          onPress={onClose}
        />
      }
    />
  );
}
