import {
  questionRoutes,
  type Question,
  type QuestionFilters,
  type QuestionInput,
  type QuestionPreview,
  type QuestionSource,
  type QuestionSummary,
} from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { useDebouncedValue } from '../useDebouncedValue';
import { attachPageGlyphs, usePagedQuery, type PagedQuery } from './usePagedQuery';

const PAGE_SIZE = 20;
const PREVIEW_DELAY_MS = 400;

const questionKeys = {
  lists: ['questions', 'list'] as const,
  list: (filters: QuestionFilters) => ['questions', 'list', filters] as const,
  detail: (questionId: string) => ['questions', 'detail', questionId] as const,
  preview: (sourceJson: string) => ['questions', 'preview', sourceJson] as const,
};

/** Each item carries the glyph table of its page. */
export function useQuestions(filters: QuestionFilters): PagedQuery<WithGlyphs<QuestionSummary>> {
  return usePagedQuery({
    queryKey: questionKeys.list(filters),
    async fetchPage(cursor, signal) {
      const input = { ...filters, cursor, limit: PAGE_SIZE };
      return attachPageGlyphs(
        await api.call(questionRoutes.listQuestions, {
          input,
          signal,
        }),
      );
    },
  });
}

export function useQuestion(questionId: string): UseQueryResult<WithGlyphs<Question>> {
  return useQuery({
    queryKey: questionKeys.detail(questionId),
    queryFn: ({ signal }) =>
      api.call(questionRoutes.getQuestion, { params: { id: questionId }, signal }),
    // An editor must start from the latest text, never from a cached one.
    gcTime: 0,
  });
}

/** Typesets `source` after each pause in typing. Any Markdown can be previewed as a `stem`. */
export function useQuestionPreview(
  source: Partial<QuestionSource>,
): UseQueryResult<WithGlyphs<QuestionPreview>> {
  // A string is debounced by its value, and an object only by its identity.
  const sourceJson = useDebouncedValue(JSON.stringify(source), PREVIEW_DELAY_MS);
  return useQuery({
    queryKey: questionKeys.preview(sourceJson),
    queryFn: ({ signal }) =>
      api.call(questionRoutes.previewQuestion, { input: JSON.parse(sourceJson), signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Creates a question when `questionId` is undefined. */
export function useSaveQuestion(
  questionId: string | undefined,
): UseMutationResult<Question, Error, QuestionInput> {
  return useMutation({
    mutationFn: input =>
      questionId
        ? api.call(questionRoutes.updateQuestion, { params: { id: questionId }, input })
        : api.call(questionRoutes.createQuestion, { input }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: questionKeys.lists });
    },
  });
}
