import type { EmptyReply } from '@ankpath/core/contract/route';
import {
  testRoutes,
  type Test,
  type TestFilters,
  type TestInput,
  type TestPreview,
  type TestSummary,
} from '@ankpath/core/contract/tests';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const staffTestKeys = {
  lists: ['staffTests', 'list'] as const,
  list: (filters: TestFilters) => ['staffTests', 'list', filters] as const,
  test: (testId: string) => ['staffTests', 'test', testId] as const,
  preview: (testId: string) => ['staffTests', 'preview', testId] as const,
};

function invalidateTestLists(): void {
  void queryClient.invalidateQueries({ queryKey: staffTestKeys.lists });
}

export function useStaffTests(filters: TestFilters): PagedQuery<TestSummary> {
  return usePagedQuery({
    queryKey: staffTestKeys.list(filters),
    fetchPage: (cursor, signal) =>
      api.call(testRoutes.listTests, { input: { ...filters, cursor }, signal }),
  });
}

/** Never cached, because the builder takes its initial values from it. */
export function useStaffTest(id: string): UseQueryResult<Test> {
  return useQuery({
    queryKey: staffTestKeys.test(id),
    queryFn: ({ signal }) => api.call(testRoutes.getTest, { params: { id }, signal }),
    gcTime: 0,
  });
}

/** Never cached, because saving a draft changes it. */
export function useTestPreview(id: string): UseQueryResult<TestPreview> {
  return useQuery({
    queryKey: staffTestKeys.preview(id),
    queryFn: ({ signal }) => api.call(testRoutes.previewTest, { params: { id }, signal }),
    gcTime: 0,
  });
}

export function useFetchTestPreview(id: string): UseMutationResult<TestPreview, Error, void> {
  return useMutation({ mutationFn: () => api.call(testRoutes.previewTest, { params: { id } }) });
}

/** Creates a draft when `id` is undefined. */
export function useSaveDraft(id?: string): UseMutationResult<Test, Error, TestInput> {
  return useMutation({
    mutationFn: input =>
      id
        ? api.call(testRoutes.updateTest, { params: { id }, input })
        : api.call(testRoutes.createTest, { input }),
    onSuccess: invalidateTestLists,
  });
}

export function usePublishTest(): UseMutationResult<Test, Error, string> {
  return useMutation({
    mutationFn: id => api.call(testRoutes.publishTest, { params: { id } }),
    onSuccess: invalidateTestLists,
  });
}

export function useCopyTest(): UseMutationResult<Test, Error, string> {
  return useMutation({
    mutationFn: id => api.call(testRoutes.copyTest, { params: { id } }),
    onSuccess: invalidateTestLists,
  });
}

export function useDeleteTest(): UseMutationResult<EmptyReply, Error, string> {
  return useMutation({
    mutationFn: id => api.call(testRoutes.deleteTest, { params: { id } }),
    onSuccess: invalidateTestLists,
  });
}
