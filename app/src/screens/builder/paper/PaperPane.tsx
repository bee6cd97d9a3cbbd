import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ErrorText } from '../../../components/ErrorText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { spacing } from '../../../theme';
import type { TestFormValues } from '../testForm';
import { PaperRow } from './PaperRow';
import { PaperWarnings } from './PaperWarnings';
import { QuestionSheet, type OpenQuestion } from './QuestionSheet';
import { SectionHeader } from './SectionHeader';
import { usePaperEditor } from './usePaperEditor';

/** In screen heights. Rows hold formulas, so few are kept mounted. */
const LIST_WINDOW_SIZE = 5;

interface PaperPaneProps {
  form: UseFormReturn<TestFormValues>;
  testId: string | undefined;
  /** Scrolls with the questions, above the first. */
  header: ReactNode;
}

export function PaperPane({ form, testId, header }: PaperPaneProps): ReactElement {
  const { t } = useTranslation();
  const editor = usePaperEditor(form, testId);
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);
  const { query, questions, unavailableIds } = editor;
  const isEmpty = form.watch('questionIds').length === 0;

  const listHeader = (
    <Column>
      <ErrorText message={form.formState.errors.questionIds?.message} />
      {header}
      {unavailableIds.length > 0 && (
        <Notice
          tone="wrong"
          message={t('builder.paper.unavailable', { count: unavailableIds.length })}
          action={{
            label: t('common.remove'),
            onPress: () => editor.removeQuestions(unavailableIds),
          }}
        />
      )}
      <PaperWarnings questions={questions} />
    </Column>
  );
  const listFooter = isEmpty ? (
    <EmptyState icon={ListPlus} message={t('builder.paper.empty')} />
  ) : (
    <Column>
      {(query.isPending || query.isPlaceholderData) && <Spinner />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
    </Column>
  );
  return (
    <>
      <FlatList
        data={questions}
        keyExtractor={question => question.id}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item, index }) => (
          <Column style={styles.item}>
            {questions[index - 1]?.subjectId !== item.subjectId && (
              <SectionHeader editor={editor} firstQuestion={item} />
            )}
            <PaperRow
              editor={editor}
              question={item}
              index={index}
              glyphs={query.data?.glyphs ?? {}}
              onOpen={title => setOpenQuestion({ question: item, title })}
            />
          </Column>
        )}
      />
      {openQuestion && <QuestionSheet {...openQuestion} onClose={() => setOpenQuestion(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  item: { paddingTop: spacing.gap },
});
