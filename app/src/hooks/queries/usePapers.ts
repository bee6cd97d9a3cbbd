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
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';

export type SelectedQuestions = WithGlyphs<List<SelectedQuestion>>;

/** The items are sorted by ID, so that reordering a paper fetches nothing. */
export function useSelectedQuestions(selection: PaperSelection): UseQueryResult<SelectedQuestions> {
  const input = { ...selection, questionIds: [...selection.questionIds].sort() };
  return useQuery({
    queryKey: ['selectedQuestions', input],
    queryFn: ({ signal }) => api.call(paperRoutes.listSelectedQuestions, { input, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useFillPaper(): UseMutationResult<FillReply, Error, FillInput> {
  return useMutation({ mutationFn: input => api.call(paperRoutes.fillPaper, { input }) });
}

export function useSwapQuestion(): UseMutationResult<{ questionId: string }, Error, SwapInput> {
  return useMutation({ mutationFn: input => api.call(paperRoutes.swapQuestion, { input }) });
}
