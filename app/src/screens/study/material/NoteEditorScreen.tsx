import { noteSchema, type NoteInput } from '@ankpath/core/contract/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormFields';
import { Page } from '../../../components/Page';
import { PendingPage } from '../../../components/PendingPage';
import { RichText } from '../../../components/RichText';
import { SubmitButton } from '../../../components/SubmitButton';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import { useEditedNote, useSaveNote } from '../../../hooks/queries/useMaterials';
import { useQuestionPreview } from '../../../hooks/queries/useQuestions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../../services/notices';
import type { ScreenProps } from '../../../types/navigation';
import { MarkdownField } from '../../questions/editor/MarkdownField';
import { PreviewCard } from '../../questions/PreviewCard';

interface NoteEditorProps {
  title: string;
  materialId: string | undefined;
  defaultValues: NoteInput;
}

function NoteEditor({ title, materialId, defaultValues }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveNote = useSaveNote(materialId);
  const form = useSchemaForm<NoteInput>({
    schema: noteSchema,
    defaultValues,
    async onSubmit(values) {
      await saveNote.mutateAsync(values);
      showSuccessNotice(t('study.material.noteSaved'));
      navigation.goBack();
    },
  });
  // Previewed as a solution, which has the same length limit as a note.
  const preview = useQuestionPreview({ solution: form.watch('body') });
  const problems = (preview.data?.problems ?? []).map(({ message }) => ({
    field: 'body',
    message,
  }));
  return (
    <Page
      title={title}
      subtitle={useChapterName(defaultValues.chapterId)}
      background="plain"
      footer={<SubmitButton form={form} />}
    >
      <FormTextField control={form.control} name="title" label={t('study.material.titleField')} />
      <MarkdownField
        form={form}
        problems={problems}
        name="body"
        label={t('study.material.kinds.note')}
        hint={t('study.material.noteHint')}
      />
      <PreviewCard query={preview}>
        {({ documents, glyphs }) => <RichText document={documents.solution} glyphs={glyphs} />}
      </PreviewCard>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { chapterId, materialId } = route.params;
  const { t } = useTranslation();
  const query = useEditedNote(materialId);
  const title = t(materialId ? 'study.material.editNote' : 'study.material.writeNote');
  return query.data === undefined ? (
    <PendingPage title={title} background="plain" query={query} />
  ) : (
    <NoteEditor
      title={title}
      materialId={materialId}
      defaultValues={query.data ?? { chapterId, title: '', body: '' }}
    />
  );
}
