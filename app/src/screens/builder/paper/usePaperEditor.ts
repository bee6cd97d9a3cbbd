import { NO_REPLACEMENT_CODE, type SelectedQuestion } from '@ankpath/core/contract/papers';
import { MAX_QUESTION_COUNT } from '@ankpath/core/contract/tests';
import { sortIntoSections } from '@ankpath/core/rules/tests';
import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelectedQuestions, useSwapQuestion } from '../../../hooks/queries/usePapers';
import { hasErrorCode } from '../../../services/api/apiError';
import { showErrorNotice } from '../../../services/notices';
import { updateQuestionIds, type TestFormValues } from '../testForm';
import { exchangeIds, moveSectionFirst } from './paperOrder';

export interface PaperEditor {
  query: ReturnType<typeof useSelectedQuestions>;
  /** In the order that publishing gives them. */
  questions: SelectedQuestion[];
  /** Chosen questions that the author may no longer read. */
  unavailableIds: string[];
  /** The question whose replacement is being fetched. */
  swappingId: string | undefined;
  exchangeQuestions: (firstId: string, secondId: string) => void;
  moveSubjectFirst: (subjectId: string) => void;
  removeQuestions: (questionIds: string[]) => void;
  swapQuestion: (questionId: string) => void;
}

export function usePaperEditor(
  form: UseFormReturn<TestFormValues>,
  testId: string | undefined,
): PaperEditor {
  const { t } = useTranslation();
  const questionIds = useWatch({ control: form.control, name: 'questionIds' });
  const query = useSelectedQuestions({ questionIds, testId });
  const swap = useSwapQuestion();
  const rejectedIds = useRef<string[]>([]);

  const questionsById = new Map(query.data?.items.map(question => [question.id, question]));
  const questions = sortIntoSections(questionIds.flatMap(id => questionsById.get(id) ?? []));
  const isCurrent = query.data !== undefined && !query.isPlaceholderData;

  function swapQuestion(questionId: string): void {
    swap.mutate(
      {
        questionId,
        questionIds,
        testId,
        rejectedIds: rejectedIds.current.slice(-MAX_QUESTION_COUNT),
      },
      {
        onSuccess(replacementId) {
          rejectedIds.current = [
            ...rejectedIds.current.filter(id => id !== replacementId),
            questionId,
          ];
          updateQuestionIds(form, ids => ids.map(id => (id === questionId ? replacementId : id)));
        },
        onError(error) {
          showErrorNotice(
            hasErrorCode(error, NO_REPLACEMENT_CODE) ? t('builder.paper.noReplacement') : error,
          );
        },
      },
    );
  }

  return {
    query,
    questions,
    unavailableIds: isCurrent ? questionIds.filter(id => !questionsById.has(id)) : [],
    swappingId: swap.isPending ? swap.variables.questionId : undefined,
    exchangeQuestions: (firstId, secondId) =>
      updateQuestionIds(form, ids => exchangeIds(ids, firstId, secondId)),
    moveSubjectFirst: subjectId =>
      updateQuestionIds(form, ids => moveSectionFirst(ids, questions, subjectId)),
    removeQuestions: removedIds =>
      updateQuestionIds(form, ids => ids.filter(id => !removedIds.includes(id))),
    swapQuestion,
  };
}
