import { topicNameSchema, type NameInput, type Topic } from '@ankpath/core/contract/syllabus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormFields';
import { FormSheet } from '../../../components/FormSheet';
import { useSaveTopic } from '../../../hooks/queries/useSyllabus';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

interface TopicSheetProps {
  chapterId: string;
  /** Undefined to add a topic. */
  topic?: Topic;
  onClose: () => void;
}

export function TopicSheet({ chapterId, topic, onClose }: TopicSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveTopic = useSaveTopic(topic?.id);
  const form = useSchemaForm<NameInput>({
    schema: topicNameSchema,
    defaultValues: { name: topic?.name ?? '' },
    async onSubmit({ name }) {
      await saveTopic.mutateAsync({ name, chapterId });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(topic ? 'questions.syllabus.renameTopic' : 'questions.syllabus.addTopic')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('questions.fields.name')}
        hint={t('questions.syllabus.sharedHint')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
