import { NO_REPLACEMENT_CODE } from '@ankpath/core/contract/papers';
import { MAX_QUESTION_COUNT } from '@ankpath/core/contract/tests';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSwapQuestion } from '../../../hooks/queries/usePapers';
import { hasErrorCode } from '../../../services/api/apiError';
import { showErrorNotice } from '../../../services/notices';
import { updateQuestionIds, type TestFormAccessors } from '../testForm';

export interface PaperActions {
  /** The question whose replacement is being fetched. */
  swappingId: string | undefined;
  exchangeQuestions: (firstId: string, secondId: string) => void;
  moveQuestionsFirst: (questionIds: string[]) => void;
  removeQuestions: (questionIds: string[]) => void;
  swapQuestion: (questionId: string) => void;
}

function exchangeIds(ids: string[], firstId: string, secondId: string): string[] {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return ids.map(id => replacements[id] ?? id);
}

/** The result keeps its identity across edits, so that the rows that did not change skip rendering. */
export function usePaperActions(
  { getValues, setValue }: TestFormAccessors,
  testId: string | undefined,
): PaperActions {
  const { t } = useTranslation();
  const { mutate: findReplacement, isPending, variables } = useSwapQuestion();
  const swappingId = isPending ? variables.questionId : undefined;
  const rejectedIds = useRef<string[]>([]);

  return useMemo(() => {
    const updateIds = (update: (ids: string[]) => string[]): void =>
      updateQuestionIds({ getValues, setValue }, update);

    function replaceQuestion(questionId: string, replacementId: string): void {
      const earlierIds = rejectedIds.current.filter(id => id !== replacementId);
      rejectedIds.current = [...earlierIds, questionId].slice(-MAX_QUESTION_COUNT);
      updateIds(ids => ids.map(id => (id === questionId ? replacementId : id)));
    }

    function showSwapError(error: Error): void {
      showErrorNotice(
        hasErrorCode(error, NO_REPLACEMENT_CODE) ? t('builder.paper.noReplacement') : error,
      );
    }

    return {
      swappingId,
      exchangeQuestions: (firstId, secondId) =>
        updateIds(ids => exchangeIds(ids, firstId, secondId)),
      moveQuestionsFirst: movedIds =>
        updateIds(ids => [...movedIds, ...ids.filter(id => !movedIds.includes(id))]),
      removeQuestions: removedIds => updateIds(ids => ids.filter(id => !removedIds.includes(id))),
      swapQuestion: questionId =>
        findReplacement(
          {
            questionId,
            questionIds: getValues('questionIds'),
            testId,
            rejectedIds: rejectedIds.current,
          },
          { onSuccess: id => replaceQuestion(questionId, id), onError: showSwapError },
        ),
    };
  }, [getValues, setValue, testId, findReplacement, swappingId, t]);
}
