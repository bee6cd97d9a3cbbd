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
  keepPreviousData,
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

const LIVE_INTERVALS_MS = { summary: 5 * SECOND_MS, list: 20 * SECOND_MS };

const testResultKeys = {
  test: (testId: string) => ['testResults', testId] as const,
  part: (testId: string, part: string, filters?: object) =>
    ['testResults', testId, part, filters] as const,
};

/** Final ranks still change with late submits and corrections, but rarely. */
function getRefetchInterval(
  { rankStatus, isRecounting }: TestResults,
  part: keyof typeof LIVE_INTERVALS_MS,
): number {
  return rankStatus === 'final' && !isRecounting ? MINUTE_MS : LIVE_INTERVALS_MS[part];
}

export function invalidateTestResults(testId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: testResultKeys.test(testId) });
}

export function useTestResults(testId: string, input: GroupFilter): UseQueryResult<TestResults> {
  return useQuery({
    queryKey: testResultKeys.part(testId, 'overview', input),
    queryFn: ({ signal }) =>
      api.call(testResultRoutes.getTestResults, { params: { id: testId }, input, signal }),
    refetchInterval: ({ state }) => state.data && getRefetchInterval(state.data, 'summary'),
    placeholderData: keepPreviousData,
  });
}

export function useQuestionResults(
  results: TestResults,
  input: GroupFilter,
): UseQueryResult<QuestionResults> {
  const { id } = results.test;
  return useQuery({
    queryKey: testResultKeys.part(id, 'questions', {
      ...input,
      isRecounting: results.isRecounting,
    }),
    queryFn: ({ signal }) =>
      api.call(testResultRoutes.getQuestionResults, { params: { id }, input, signal }),
    refetchInterval: getRefetchInterval(results, 'list'),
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
    refetchInterval: getRefetchInterval(results, 'list'),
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
    refetchInterval: MINUTE_MS,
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
