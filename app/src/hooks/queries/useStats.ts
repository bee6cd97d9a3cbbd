import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  statRoutes,
  type DailyRating,
  type DangerAreas,
  type StudyOverview,
  type SubjectAccuracy,
  type TopicStats,
} from '@ankpath/core/contract/stats';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';

export const statKeys = {
  all: ['stats'] as const,
  overview: ['stats', 'overview'] as const,
  topics: ['stats', 'topics'] as const,
  dangerAreas: ['stats', 'dangerAreas'] as const,
  ratingHistory: ['stats', 'ratingHistory'] as const,
  subjectAccuracy: ['stats', 'subjectAccuracy'] as const,
};

export function useStudyOverview(): UseQueryResult<StudyOverview> {
  return useQuery({
    queryKey: statKeys.overview,
    queryFn: ({ signal }) => api.call(statRoutes.getOverview, { signal }),
  });
}

export function useTopicStats(): UseQueryResult<TopicStats> {
  return useQuery({
    queryKey: statKeys.topics,
    queryFn: ({ signal }) => api.call(statRoutes.getTopicStats, { signal }),
  });
}

export function useDangerAreas(): UseInfiniteQueryResult<InfiniteData<WithGlyphs<DangerAreas>>> {
  return useInfiniteQuery({
    queryKey: statKeys.dangerAreas,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(statRoutes.getDangerAreas, { input: { cursor }, signal }),
    initialPageParam: '0',
    getNextPageParam: page => page.next,
  });
}

export function useRatingHistory(): UseQueryResult<DailyRating[]> {
  return useQuery({
    queryKey: statKeys.ratingHistory,
    queryFn: async ({ signal }) => (await api.call(statRoutes.getRatingHistory, { signal })).items,
  });
}

export function useSubjectAccuracy(): UseQueryResult<SubjectAccuracy[]> {
  return useQuery({
    queryKey: statKeys.subjectAccuracy,
    queryFn: async ({ signal }) =>
      (await api.call(statRoutes.getSubjectAccuracy, { signal })).items,
  });
}
