import type { List } from '@ankpath/core/contract/common';
import {
  paperRoutes,
  type FillInput,
  type FillReply,
  type PaperSelection,
  type SelectedQuestion,
  type SwapInput,
} from '@ankpath/core/contract/papers';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

type SelectedQuestions = WithGlyphs<List<SelectedQuestion>>;

const SELECTION_KEY = 'selectedQuestions';
/** Every edit of a paper makes a new cache entry, so unused ones are dropped soon. */
const SELECTION_CACHE_MS = 30_000;

/** The IDs are sorted, so that reordering a paper fetches nothing. */
function getSelectionOptions({
  testId,
  questionIds,
}: PaperSelection): UseQueryOptions<SelectedQuestions> {
  const input = { testId, questionIds: [...questionIds].sort() };
  return {
    queryKey: [SELECTION_KEY, input],
    queryFn: ({ signal }) => api.call(paperRoutes.listSelectedQuestions, { input, signal }),
    gcTime: SELECTION_CACHE_MS,
  };
}

export function invalidateSelectedQuestions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SELECTION_KEY] });
}

/** The items are not in the order of `selection`. */
export function useSelectedQuestions(selection: PaperSelection): UseQueryResult<SelectedQuestions> {
  return useQuery({ ...getSelectionOptions(selection), placeholderData: keepPreviousData });
}

export function useFillPaper(): UseMutationResult<FillReply, Error, FillInput> {
  return useMutation({ mutationFn: input => api.call(paperRoutes.fillPaper, { input }) });
}

/** Resolves with the replacement's ID once its summary is cached, so that its row never blinks. */
export function useSwapQuestion(): UseMutationResult<string, Error, SwapInput> {
  return useMutation({
    async mutationFn(input) {
      const { questionId } = await api.call(paperRoutes.swapQuestion, { input });
      const questionIds = [...input.questionIds.filter(id => id !== input.questionId), questionId];
      await queryClient.prefetchQuery(getSelectionOptions({ ...input, questionIds }));
      return questionId;
    },
  });
}
