import {
  attemptRoutes,
  type HeldDecisionInput,
  type LateSubmit,
  type LateSubmitList,
} from '@ankpath/core/contract/attempts';
import {
  testResultRoutes,
  type GroupFilter,
  type QuestionResults,
  type StudentResult,
  type StudentResultFilters,
  type TestResults,
} from '@ankpath/core/contract/testResults';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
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
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const LIVE_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

const testResultKeys = {
  test: (testId: string) => ['testResults', testId] as const,
  part: (testId: string, part: string, filters?: object) =>
    ['testResults', testId, part, filters] as const,
};

/** Final ranks still change with late submits and corrections, but rarely. */
function getRefetchInterval({ rankStatus }: TestResults): number {
  return rankStatus === 'final' ? MINUTE_MS : LIVE_REFETCH_INTERVAL_MS;
}

export function invalidateTestResults(testId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: testResultKeys.test(testId) });
}

export function useTestResults(testId: string, input: GroupFilter): UseQueryResult<TestResults> {
  return useQuery({
    queryKey: testResultKeys.part(testId, 'overview', input),
    queryFn: ({ signal }) =>
      api.call(testResultRoutes.getTestResults, { params: { id: testId }, input, signal }),
    refetchInterval: ({ state }) => state.data && getRefetchInterval(state.data),
  });
}

export function useQuestionResults(
  results: TestResults,
  input: GroupFilter,
): UseQueryResult<QuestionResults> {
  const { id } = results.test;
  return useQuery({
    queryKey: testResultKeys.part(id, 'questions', input),
    queryFn: ({ signal }) =>
      api.call(testResultRoutes.getQuestionResults, { params: { id }, input, signal }),
    refetchInterval: getRefetchInterval(results),
  });
}

export function useStudentResults(
  results: TestResults,
  filters: StudentResultFilters,
): PagedQuery<StudentResult> {
  const { test, rankStatus } = results;
  const params = { id: test.id };
  return usePagedQuery({
    queryKey: testResultKeys.part(test.id, 'students', { ...filters, rankStatus }),
    fetchPage: (cursor, signal) =>
      api.call(testResultRoutes.listStudentResults, {
        params,
        input: { ...filters, cursor },
        signal,
      }),
    refetchInterval: getRefetchInterval(results),
  });
}

export function useLateSubmits(testId: string): PagedQuery<LateSubmit> {
  return usePagedQuery({
    queryKey: testResultKeys.part(testId, 'lateSubmits'),
    fetchPage: (cursor, signal) =>
      api.call(attemptRoutes.listLateSubmits, {
        params: { id: testId },
        input: { cursor },
        signal,
      }),
  });
}

/** The totals of the late submits, with at most one item. */
export function useLateSubmitSummary(testId: string): UseQueryResult<LateSubmitList> {
  return useQuery({
    queryKey: testResultKeys.part(testId, 'lateSubmitSummary'),
    queryFn: ({ signal }) =>
      api.call(attemptRoutes.listLateSubmits, {
        params: { id: testId },
        input: { limit: 1 },
        signal,
      }),
  });
}

export function useDecideHeldAnswers(
  testId: string,
): UseMutationResult<unknown, Error, HeldDecisionInput> {
  return useMutation({
    mutationFn: input =>
      api.call(attemptRoutes.decideHeldAnswers, { params: { id: testId }, input }),
    onSuccess: () => invalidateTestResults(testId),
  });
}

export function useExportRankList(
  testId: string,
  input: GroupFilter,
): UseMutationResult<boolean, Error, string> {
  const path = getFilePath(testResultRoutes.exportRankList, { params: { id: testId }, input });
  return useMutation<boolean, Error, string>({
    mutationFn: fileName => saveExport(path, fileName),
    onError: showErrorNotice,
  });
}
