import { attemptRoutes, type Attempt } from '@ankpath/core/contract/attempts';
import { testRoutes, type StudentTestView, type TestSummary } from '@ankpath/core/contract/tests';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { queryClient } from '../../services/queryClient';
import { startAttempt } from '../../store/attemptStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const studentTestKeys = {
  all: ['studentTests'] as const,
  list: (view: StudentTestView) => ['studentTests', 'list', view] as const,
  briefing: (testId: string) => ['studentTests', 'briefing', testId] as const,
  attempt: (attemptId: string) => ['studentTests', 'attempt', attemptId] as const,
};

export function useStudentTests(view: StudentTestView): PagedQuery<TestSummary> {
  return usePagedQuery({
    queryKey: studentTestKeys.list(view),
    fetchPage: (cursor, signal) =>
      api.call(testRoutes.listTests, { input: { view, cursor }, signal }),
  });
}

export function useBriefing(testId: string): UseQueryResult<TestSummary> {
  return useQuery({
    queryKey: studentTestKeys.briefing(testId),
    queryFn: ({ signal }) => api.call(testRoutes.getBriefing, { params: { id: testId }, signal }),
  });
}

/** Never cached, because callers navigate by its status. */
export function useServerAttempt(attemptId: string): UseQueryResult<Attempt> {
  return useQuery({
    queryKey: studentTestKeys.attempt(attemptId),
    queryFn: ({ signal }) =>
      api.call(attemptRoutes.getAttempt, { params: { id: attemptId }, signal }),
    gcTime: 0,
  });
}

export function useStartAttempt(): UseMutationResult<LocalAttempt, Error, TestSummary> {
  return useMutation({
    mutationFn: startAttempt,
    // A refusal means that the briefing is out of date, as when another phone has submitted.
    onError(_error, test) {
      void queryClient.invalidateQueries({ queryKey: studentTestKeys.briefing(test.id) });
    },
  });
}
