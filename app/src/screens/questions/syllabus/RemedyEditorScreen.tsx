import { remedySchema, type RemedyInput } from '@ankpath/core/contract/syllabus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/FormFields';
import { Page } from '../../../components/Page';
import { PendingPage } from '../../../components/PendingPage';
import { RichText } from '../../../components/RichText';
import { SubmitButton } from '../../../components/SubmitButton';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useQuestionPreview } from '../../../hooks/queries/useQuestions';
import { useRemedy, useSaveRemedy, useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../../services/notices';
import { typography } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { findSyllabusPath } from '../../../utils/syllabus';
import { PreviewCard } from '../PreviewCard';

function RemedyEditor({ topicId, remedy }: { topicId: string; remedy: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topic } = findSyllabusPath(useSyllabus().data?.subjects ?? [], topicId);
  const saveRemedy = useSaveRemedy(topicId);
  const form = useSchemaForm<RemedyInput>({
    schema: remedySchema,
    defaultValues: { remedy },
    async onSubmit(values) {
      await saveRemedy.mutateAsync(values);
      showSuccessNotice(t('questions.syllabus.remedySaved'));
      navigation.goBack();
    },
  });
  const preview = useQuestionPreview({ stem: form.watch('remedy') });

  return (
    <Page
      title={t('questions.syllabus.editRemedy')}
      subtitle={topic?.name}
      background="plain"
      footer={<SubmitButton form={form} />}
    >
      <FormTextField
        control={form.control}
        name="remedy"
        label={t('questions.syllabus.remedy')}
        hint={t('questions.syllabus.remedyHint')}
        multiline
        style={styles.input}
      />
      <PreviewCard query={preview}>
        {({ documents, glyphs }) => (
          <RichText document={documents.stem} glyphs={glyphs} size="small" />
        )}
      </PreviewCard>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

export function RemedyEditorScreen({ route }: ScreenProps<'RemedyEditor'>): ReactElement {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const query = useRemedy(topicId);
  return query.data ? (
    <RemedyEditor topicId={topicId} remedy={query.data.remedy} />
  ) : (
    <PendingPage title={t('questions.syllabus.editRemedy')} background="plain" query={query} />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220, lineHeight: typography.reading.lineHeight },
});
