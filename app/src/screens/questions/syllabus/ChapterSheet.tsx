import {
  chapterChangesSchema,
  CLASS_LEVELS,
  type Chapter,
  type ChapterChanges,
} from '@ankpath/core/contract/syllabus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceField,
  FormMultiSelectField,
  FormTextField,
} from '../../../components/FormFields';
import { FormSheet } from '../../../components/FormSheet';
import { useSaveChapter } from '../../../hooks/queries/useSyllabus';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getStreamOptions } from '../../../utils/streamOptions';

interface ChapterSheetProps {
  subjectId: string;
  /** Undefined to add a chapter. */
  chapter?: Chapter;
  onClose: () => void;
}

export function ChapterSheet({ subjectId, chapter, onClose }: ChapterSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveChapter = useSaveChapter(chapter?.id);
  const form = useSchemaForm<ChapterChanges>({
    schema: chapterChangesSchema,
    defaultValues: chapter ?? { name: '', classLevel: 11, streams: [] },
    async onSubmit(values) {
      await saveChapter.mutateAsync({ ...values, subjectId });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(chapter ? 'questions.syllabus.editChapter' : 'questions.syllabus.addChapter')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('questions.fields.name')}
        hint={t('questions.syllabus.sharedHint')}
      />
      <FormChoiceField
        control={form.control}
        name="classLevel"
        label={t('questions.fields.class')}
        options={CLASS_LEVELS.map(value => ({ value, label: String(value) }))}
      />
      <FormMultiSelectField
        control={form.control}
        name="streams"
        label={t('questions.fields.streams')}
        options={getStreamOptions(t)}
      />
    </FormSheet>
  );
}
