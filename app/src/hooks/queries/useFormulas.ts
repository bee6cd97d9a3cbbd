import {
  libraryRoutes,
  type Formula,
  type FormulaFilters,
  type FormulaInput,
} from '@ankpath/core/contract/library';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { invalidateLibrary } from './useLibrary';
import { attachPageGlyphs, usePagedQuery, type PagedQuery } from './usePagedQuery';

const PAGE_SIZE = 20;

const formulaKeys = {
  lists: ['formulas', 'list'] as const,
  list: (filters: FormulaFilters) => ['formulas', 'list', filters] as const,
  detail: (formulaId: string | undefined) => ['formulas', 'detail', formulaId] as const,
};

function invalidateFormulas(): void {
  void queryClient.invalidateQueries({ queryKey: formulaKeys.lists });
  invalidateLibrary();
}

/** Fetches nothing until `filters` has a chapter or a search text. */
export function useFormulas(filters: FormulaFilters): PagedQuery<WithGlyphs<Formula>> {
  return usePagedQuery({
    queryKey: formulaKeys.list(filters),
    enabled: Boolean(filters.chapterId ?? filters.search),
    async fetchPage(cursor, signal) {
      const input = { ...filters, cursor, limit: PAGE_SIZE };
      return attachPageGlyphs(await api.call(libraryRoutes.listFormulas, { input, signal }));
    },
  });
}

/** The formula to edit, never from the cache. Null when `formulaId` is undefined. */
export function useEditedFormula(formulaId: string | undefined): UseQueryResult<Formula | null> {
  return useQuery({
    queryKey: formulaKeys.detail(formulaId),
    queryFn: ({ signal }) =>
      formulaId ? api.call(libraryRoutes.getFormula, { params: { id: formulaId }, signal }) : null,
    gcTime: 0,
  });
}

/** Creates a formula when `formulaId` is undefined. */
export function useSaveFormula(
  formulaId: string | undefined,
): UseMutationResult<Formula, Error, FormulaInput> {
  return useMutation({
    mutationFn: input =>
      formulaId
        ? api.call(libraryRoutes.updateFormula, { params: { id: formulaId }, input })
        : api.call(libraryRoutes.createFormula, { input }),
    onSuccess: invalidateFormulas,
  });
}

export function useDeleteFormula(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: id => api.call(libraryRoutes.deleteFormula, { params: { id } }),
    onSuccess: invalidateFormulas,
  });
}
