import type { EmptyReply } from '@ankpath/core/contract/route';
import {
  seriesRoutes,
  type Series,
  type SeriesDetails,
  type SeriesInput,
  type SeriesLeaderboard,
  type SeriesSummary,
  type TestLeaderboard,
} from '@ankpath/core/contract/series';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

/** How often a reply is fetched again while the server is recomputing its ranks. */
const RANK_POLL_INTERVAL_MS = 15_000;

const seriesKeys = {
  all: ['series'] as const,
  list: ['series', 'list'] as const,
  details: (seriesId: string) => ['series', 'details', seriesId] as const,
  leaderboard: (seriesOrTestId: string) => ['series', 'leaderboard', seriesOrTestId] as const,
};

export function invalidateSeriesQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: seriesKeys.all });
}

export function useSeriesList(): UseQueryResult<SeriesSummary[]> {
  return useQuery({
    queryKey: seriesKeys.list,
    queryFn: async ({ signal }) => (await api.call(seriesRoutes.listSeries, { signal })).items,
    refetchInterval: ({ state }) =>
      state.data?.some(series => series.isUpdating) && RANK_POLL_INTERVAL_MS,
  });
}

export function useSeriesDetails(id: string): UseQueryResult<SeriesDetails> {
  return useQuery({
    queryKey: seriesKeys.details(id),
    queryFn: ({ signal }) => api.call(seriesRoutes.getSeries, { params: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.isUpdating && RANK_POLL_INTERVAL_MS,
  });
}

export function useSeriesLeaderboard(id: string): UseQueryResult<SeriesLeaderboard> {
  return useQuery({
    queryKey: seriesKeys.leaderboard(id),
    queryFn: ({ signal }) =>
      api.call(seriesRoutes.getSeriesLeaderboard, { params: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.isUpdating && RANK_POLL_INTERVAL_MS,
  });
}

export function useTestLeaderboard(id: string): UseQueryResult<TestLeaderboard> {
  return useQuery({
    queryKey: seriesKeys.leaderboard(id),
    queryFn: ({ signal }) => api.call(seriesRoutes.getTestLeaderboard, { params: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.rankStatus === 'pending' && RANK_POLL_INTERVAL_MS,
  });
}

/** Creates a series when `id` is undefined. */
export function useSaveSeries(id?: string): UseMutationResult<Series, Error, SeriesInput> {
  return useMutation({
    mutationFn: input =>
      id
        ? api.call(seriesRoutes.updateSeries, { params: { id }, input })
        : api.call(seriesRoutes.createSeries, { input }),
    onSuccess: invalidateSeriesQueries,
  });
}

export function useDeleteSeries(id: string): UseMutationResult<EmptyReply, Error, void> {
  return useMutation({
    mutationFn: () => api.call(seriesRoutes.deleteSeries, { params: { id } }),
    onSuccess: invalidateSeriesQueries,
  });
}
