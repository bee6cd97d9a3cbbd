import {
  deletionRoutes,
  type DeletionRequest,
  type DeletionStatus,
  type Denial,
} from '@ankpath/core/contract/deletion';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { invalidateCollegeQueries } from './useCampuses';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const deletionKeys = { all: ['deletionRequests'] as const };

function invalidateRequests(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: deletionKeys.all });
}

export function useOwnDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  return useQuery({
    queryKey: [...deletionKeys.all, 'own'],
    queryFn: async ({ signal }) =>
      (await api.call(deletionRoutes.getOwnRequest, { signal })).request,
  });
}

export function useDeletionRequests(status: DeletionStatus): PagedQuery<DeletionRequest> {
  return usePagedQuery({
    queryKey: [...deletionKeys.all, status],
    fetchPage: (cursor, signal) =>
      api.call(deletionRoutes.listRequests, { input: { status, cursor }, signal }),
  });
}

export function useRequestDeletion(): UseMutationResult<DeletionRequest, Error, void> {
  return useMutation({
    mutationFn: () => api.call(deletionRoutes.createRequest),
    onSuccess: invalidateRequests,
  });
}

export function useApproveDeletion(id: string): UseMutationResult<DeletionRequest, Error, void> {
  return useMutation({
    mutationFn: () => api.call(deletionRoutes.approveRequest, { params: { id } }),
    onSuccess: () => Promise.all([invalidateRequests(), invalidateCollegeQueries()]),
  });
}

export function useDenyDeletion(id: string): UseMutationResult<DeletionRequest, Error, Denial> {
  return useMutation({
    mutationFn: input => api.call(deletionRoutes.denyRequest, { params: { id }, input }),
    onSuccess: invalidateRequests,
  });
}
