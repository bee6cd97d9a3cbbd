import {
  importRoutes,
  type Import,
  type ImportKind,
  type ImportPreview,
} from '@ankpath/core/contract/imports';
import { SECOND_MS, toIndiaDate } from '@ankpath/core/rules/time';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { getFilePath, saveExport } from '../../services/files';
import { showErrorNotice } from '../../services/notices';
import { queryClient } from '../../services/queryClient';
import type { PickedFile } from '../../types/adapters';

const importKeys = { all: ['imports'] as const };

function invalidateImports(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: importKeys.all });
}

export function isImportRunning({ status }: Import): boolean {
  return status === 'applying' || status === 'reissuing';
}

export function useImports(kind: ImportKind): UseQueryResult<Import[]> {
  return useQuery({
    queryKey: [...importKeys.all, kind],
    queryFn: async ({ signal }) =>
      (await api.call(importRoutes.listImports, { input: { kind }, signal })).items,
    refetchInterval: query => (query.state.data?.some(isImportRunning) ? SECOND_MS : false),
  });
}

export function useDownloadTemplate(kind: ImportKind): UseMutationResult<boolean, Error, void> {
  return useMutation({
    mutationFn: () =>
      kind === 'users'
        ? saveExport(getFilePath(importRoutes.getUserTemplate), 'people-template.xlsx')
        : saveExport(getFilePath(importRoutes.getQuestionTemplate), 'questions-template.xlsx'),
    onError: error => showErrorNotice(error),
  });
}

export function usePreviewImport(
  kind: ImportKind,
): UseMutationResult<ImportPreview, Error, PickedFile> {
  return useMutation({
    mutationFn: (file): Promise<ImportPreview> =>
      kind === 'users'
        ? api.call(importRoutes.previewUsers, { file })
        : api.call(importRoutes.previewQuestions, { file }),
  });
}

export function useApplyImport(id: string): UseMutationResult<Import, Error, void> {
  return useMutation({
    mutationFn: () => api.call(importRoutes.applyImport, { params: { id } }),
    onError: error => showErrorNotice(error),
    onSettled: invalidateImports,
  });
}

export function useDownloadPasswordSheet({
  id,
  createdAt,
}: Import): UseMutationResult<boolean, Error, void> {
  return useMutation({
    mutationFn: () =>
      saveExport(
        getFilePath(importRoutes.downloadPasswordSheet, { params: { id } }),
        `passwords-${toIndiaDate(new Date(createdAt))}.xlsx`,
      ),
    onError: error => showErrorNotice(error),
    // A failed download may still have used up the sheet.
    onSettled: invalidateImports,
  });
}

export function useReissuePasswords(id: string): UseMutationResult<Import, Error, void> {
  return useMutation({
    mutationFn: () => api.call(importRoutes.reissuePasswords, { params: { id } }),
    onSettled: invalidateImports,
  });
}
