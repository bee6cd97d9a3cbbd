import { groupBy } from '@ankpath/core/rules/collections';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ErrorText } from '../../../components/ErrorText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { useSelectedQuestions } from '../../../hooks/queries/usePapers';
import { spacing } from '../../../theme';
import type { TestFormValues } from '../testForm';
import { PaperRow } from './PaperRow';
import { PaperWarnings } from './PaperWarnings';
import { QuestionSheet, type OpenQuestion } from './QuestionSheet';
import { SectionHeader } from './SectionHeader';
import { usePaperActions } from './usePaperActions';

// Rows hold formulas, so few are mounted: one screen on each side, a screenful at a time.
const LIST_WINDOW_SIZE = 3;
const ROW_BATCH_SIZE = 4;

interface PaperPaneProps {
  form: UseFormReturn<TestFormValues>;
  testId: string | undefined;
  /** Scrolls with the questions, above the first. */
  header: ReactNode;
}

export function PaperPane({ form, testId, header }: PaperPaneProps): ReactElement {
  const { t } = useTranslation();
  const questionIds = useWatch({ control: form.control, name: 'questionIds' });
  const query = useSelectedQuestions({ questionIds, testId });
  const actions = usePaperActions(form, testId);
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);

  const questionsById = new Map(query.data?.map(question => [question.id, question]));
  const questions = questionIds.flatMap(id => questionsById.get(id) ?? []);
  const isCurrent = query.data !== undefined && !query.isPlaceholderData;
  const unavailableIds = isCurrent ? questionIds.filter(id => !questionsById.has(id)) : [];
  // Sections are in order of first appearance, as publishing sorts them.
  const sections = [...groupBy(questions, question => question.subjectId).values()];
  const rows = sections.flatMap(section =>
    section.map((question, index) => ({ question, section, index })),
  );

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
            onPress: () => actions.removeQuestions(unavailableIds),
          }}
        />
      )}
      <PaperWarnings questions={questions} />
    </Column>
  );
  const listFooter =
    questionIds.length === 0 ? (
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
        data={rows}
        keyExtractor={row => row.question.id}
        initialNumToRender={ROW_BATCH_SIZE}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item: { question, section, index } }) => (
          <Column style={styles.item}>
            {index === 0 && (
              <SectionHeader
                subjectName={question.subjectName}
                questions={section}
                onMoveFirst={section === sections[0] ? undefined : actions.moveQuestionsFirst}
              />
            )}
            <PaperRow
              question={question}
              number={index + 1}
              previousId={section[index - 1]?.id}
              nextId={section[index + 1]?.id}
              actions={actions}
              onOpen={setOpenQuestion}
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
