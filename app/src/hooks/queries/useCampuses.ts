import {
  campusRoutes,
  type Batch,
  type BatchInput,
  type BatchSummary,
  type Campus,
  type CampusInput,
} from '@ankpath/core/contract/campuses';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import type { ListQuery } from '../../types/listQuery';

/** Campuses, batches and users show each other's names and counts, so they share a key prefix. */
export const collegeKeys = {
  all: ['college'] as const,
  campuses: ['college', 'campuses'] as const,
  batches: ['college', 'batches'] as const,
  users: ['college', 'users'] as const,
};

export function invalidateCollegeQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: collegeKeys.all });
}

export function useCampuses(): UseQueryResult<Campus[]> {
  return useQuery({
    queryKey: collegeKeys.campuses,
    queryFn: async ({ signal }) => (await api.call(campusRoutes.listCampuses, { signal })).items,
  });
}

export function useBatches(): UseQueryResult<BatchSummary[]> {
  return useQuery({
    queryKey: collegeKeys.batches,
    queryFn: async ({ signal }) => (await api.call(campusRoutes.listBatches, { signal })).items,
  });
}

export interface CampusWithBatches extends Campus {
  batches: BatchSummary[];
}

export function useCampusesWithBatches(): ListQuery<CampusWithBatches> {
  const campuses = useCampuses();
  const { data: batches, error: batchesError } = useBatches();
  return {
    data:
      batches &&
      campuses.data?.map(campus => ({
        ...campus,
        batches: batches.filter(batch => batch.campusId === campus.id),
      })),
    error: campuses.error ?? batchesError,
    refetch: invalidateCollegeQueries,
  };
}

/** Creates a campus when `campusId` is undefined. */
export function useSaveCampus(campusId?: string): UseMutationResult<Campus, Error, CampusInput> {
  return useMutation({
    mutationFn: input =>
      campusId
        ? api.call(campusRoutes.updateCampus, { params: { id: campusId }, input })
        : api.call(campusRoutes.createCampus, { input }),
    onSuccess: invalidateCollegeQueries,
  });
}

/** Creates a batch when `batchId` is undefined. */
export function useSaveBatch(batchId?: string): UseMutationResult<Batch, Error, BatchInput> {
  return useMutation({
    mutationFn: input =>
      batchId
        ? api.call(campusRoutes.updateBatch, { params: { id: batchId }, input })
        : api.call(campusRoutes.createBatch, { input }),
    onSuccess: invalidateCollegeQueries,
  });
}
