import { formulaSchema, type Formula, type FormulaInput } from '@ankpath/core/contract/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { PendingPage } from '../../../components/PendingPage';
import { RichText } from '../../../components/RichText';
import { SubmitButton } from '../../../components/SubmitButton';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useEditedFormula, useSaveFormula } from '../../../hooks/queries/useFormulas';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import { useQuestionPreview } from '../../../hooks/queries/useQuestions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../../services/notices';
import type { ScreenProps } from '../../../types/navigation';
import { MarkdownField } from '../../questions/editor/MarkdownField';
import { PreviewCard } from '../../questions/PreviewCard';

interface FormulaEditorProps {
  title: string;
  chapterId: string;
  formula: Formula | null;
}

function FormulaEditor({ title, chapterId, formula }: FormulaEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveFormula = useSaveFormula(formula?.id);
  const { name = '', expression = '', note = '' } = formula ?? {};
  const form = useSchemaForm<FormulaInput>({
    schema: formulaSchema,
    defaultValues: { chapterId, name, expression, note },
    async onSubmit(values) {
      await saveFormula.mutateAsync(values);
      showSuccessNotice(t('study.formulas.saved'));
      navigation.goBack();
    },
  });
  const preview = useQuestionPreview({
    stem: form.watch('expression'),
    solution: form.watch('note'),
  });
  const problems = (preview.data?.problems ?? []).map(({ field, message }) => ({
    field: field === 'stem' ? 'expression' : 'note',
    message,
  }));
  return (
    <Page
      title={title}
      subtitle={useChapterName(chapterId)}
      background="plain"
      footer={<SubmitButton form={form} />}
    >
      {formula?.modelWritten && <Notice message={t('study.formulas.reviewNotice')} />}
      <FormTextField control={form.control} name="name" label={t('study.formulas.name')} />
      <MarkdownField
        form={form}
        problems={problems}
        name="expression"
        label={t('study.formulas.expression')}
        hint={t('study.formulas.expressionHint')}
        compact
      />
      <MarkdownField
        form={form}
        problems={problems}
        name="note"
        label={t('study.formulas.note')}
        hint={t('study.formulas.noteHint')}
        compact
      />
      <PreviewCard query={preview}>
        {({ documents, glyphs }) => (
          <>
            <RichText document={documents.stem} glyphs={glyphs} />
            <RichText document={documents.solution} glyphs={glyphs} size="small" />
          </>
        )}
      </PreviewCard>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

export function FormulaEditorScreen({ route }: ScreenProps<'FormulaEditor'>): ReactElement {
  const { chapterId, formulaId } = route.params;
  const { t } = useTranslation();
  const query = useEditedFormula(formulaId);
  const title = t(formulaId ? 'study.formulas.edit' : 'study.formulas.add');
  return query.data === undefined ? (
    <PendingPage title={title} background="plain" query={query} />
  ) : (
    <FormulaEditor title={title} chapterId={chapterId} formula={query.data} />
  );
}
