import {
  resultRoutes,
  type Progress,
  type Result,
  type Review,
} from '@ankpath/core/contract/results';
import { getTestSolutionsAt } from '@ankpath/core/rules/release';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { addJitter } from '../../services/api/apiClient';
import { serverClock } from '../../services/serverClock';

// Drawn once: an interval that changed on every render would keep restarting its timer.
const POLL_INTERVALS_MS = { college: addJitter(2 * SECOND_MS), national: addJitter(8 * SECOND_MS) };
const MAX_REFETCH_DELAY_MS = 2 * MINUTE_MS;

const resultKeys = {
  result: (attemptId: string) => ['results', 'result', attemptId] as const,
  review: (attemptId: string) => ['results', 'review', attemptId] as const,
  solutions: (testId: string) => ['results', 'solutions', testId] as const,
  progress: ['results', 'progress'] as const,
};

function getDelayUntil(time: string | Date, pollIntervalMs: number): number {
  const remainingMs = Math.max(0, new Date(time).getTime() - serverClock.getTimeMs());
  return Math.min(remainingMs + pollIntervalMs, MAX_REFETCH_DELAY_MS);
}

/** Waits for whichever part of the result comes next. False once it is complete. */
function getResultRefetchDelay({ test, attempt, rankStatus, analysis }: Result): number | false {
  const pollIntervalMs = POLL_INTERVALS_MS[test.scope];
  const delaysMs: number[] = [];
  if (rankStatus !== 'final') {
    const endAt = new Date(test.endAt);
    const nextStatusAt = rankStatus === 'pending' ? endAt : getTestSolutionsAt({ endAt });
    delaysMs.push(getDelayUntil(nextStatusAt, pollIntervalMs));
  }
  if (analysis === null || analysis.isRecounting) {
    delaysMs.push(getDelayUntil(attempt.solutionsAt, pollIntervalMs));
  }
  if (attempt.heldAnswers?.status === 'pending') {
    delaysMs.push(MAX_REFETCH_DELAY_MS);
  }
  return delaysMs.length > 0 && Math.min(...delaysMs);
}

function getReviewRefetchDelay({ areSolutionsOut, solutionsAt }: Review): number | false {
  return !areSolutionsOut && getDelayUntil(solutionsAt, POLL_INTERVALS_MS.college);
}

export function useResult(attemptId: string): UseQueryResult<Result> {
  return useQuery({
    queryKey: resultKeys.result(attemptId),
    queryFn: ({ signal }) =>
      api.call(resultRoutes.getResult, { params: { id: attemptId }, signal }),
    refetchInterval: ({ state }) => state.data && getResultRefetchDelay(state.data),
  });
}

export function useReview(attemptId: string): UseQueryResult<Review> {
  return useQuery({
    queryKey: resultKeys.review(attemptId),
    queryFn: ({ signal }) =>
      api.call(resultRoutes.getReview, { params: { id: attemptId }, signal }),
    refetchInterval: ({ state }) => state.data && getReviewRefetchDelay(state.data),
  });
}

export function useTestSolutions(testId: string): UseQueryResult<Review> {
  return useQuery({
    queryKey: resultKeys.solutions(testId),
    queryFn: ({ signal }) =>
      api.call(resultRoutes.getTestSolutions, { params: { id: testId }, signal }),
    refetchInterval: ({ state }) => state.data && getReviewRefetchDelay(state.data),
  });
}

export function useProgress(): UseQueryResult<Progress> {
  return useQuery({
    queryKey: resultKeys.progress,
    queryFn: ({ signal }) => api.call(resultRoutes.getProgress, { signal }),
  });
}
