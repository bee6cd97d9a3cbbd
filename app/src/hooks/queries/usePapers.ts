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
import { useState } from 'react';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { attachPageGlyphs } from './usePagedQuery';

type SelectedQuestions = WithGlyphs<SelectedQuestion>[];

const SELECTION_KEY = 'selectedQuestions';
/** Every addition to a paper makes a new cache entry, so unused ones are dropped soon. */
const SELECTION_CACHE_MS = 30_000;

function getSelectionOptions({
  testId,
  questionIds,
}: PaperSelection): UseQueryOptions<SelectedQuestions> {
  const input = { testId, questionIds: [...questionIds].sort() };
  return {
    queryKey: [SELECTION_KEY, input],
    queryFn: async ({ signal }) =>
      attachPageGlyphs(await api.call(paperRoutes.listSelectedQuestions, { input, signal })).items,
    gcTime: SELECTION_CACHE_MS,
    // It would compare and copy the one glyph table once per item.
    structuralSharing: false,
  };
}

export function invalidateSelectedQuestions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SELECTION_KEY] });
}

/**
 * Only adding a question fetches. So the items are in no particular order, and can include
 * questions that have been removed since the caller was mounted.
 */
export function useSelectedQuestions({
  testId,
  questionIds,
}: PaperSelection): UseQueryResult<SelectedQuestions> {
  const [fetchedIds, setFetchedIds] = useState(() => new Set(questionIds));
  if (questionIds.some(id => !fetchedIds.has(id))) {
    setFetchedIds(new Set(questionIds));
  }
  const options = getSelectionOptions({ testId, questionIds: [...fetchedIds] });
  return useQuery({ ...options, placeholderData: keepPreviousData });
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
