import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  syllabusRoutes,
  type ChapterInput,
  type Remedy,
  type RemedyInput,
  type Syllabus,
  type TopicInput,
} from '@ankpath/core/contract/syllabus';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

const syllabusKeys = {
  tree: ['syllabus'] as const,
  remedy: (topicId: string) => ['remedy', topicId] as const,
};

export function useSyllabus(): UseQueryResult<Syllabus> {
  return useQuery({
    queryKey: syllabusKeys.tree,
    queryFn: ({ signal }) => api.call(syllabusRoutes.getSyllabus, { signal }),
    staleTime: 10 * MINUTE_MS,
  });
}

function invalidateSyllabus(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: syllabusKeys.tree });
}

/** Creates a chapter when `chapterId` is undefined. */
export function useSaveChapter(
  chapterId: string | undefined,
): UseMutationResult<unknown, Error, ChapterInput> {
  return useMutation({
    mutationFn: input =>
      chapterId
        ? api.call(syllabusRoutes.updateChapter, { params: { id: chapterId }, input })
        : api.call(syllabusRoutes.createChapter, { input }),
    onSuccess: invalidateSyllabus,
  });
}

/** Creates a topic when `topicId` is undefined. */
export function useSaveTopic(
  topicId: string | undefined,
): UseMutationResult<unknown, Error, TopicInput> {
  return useMutation({
    mutationFn: input =>
      topicId
        ? api.call(syllabusRoutes.renameTopic, { params: { id: topicId }, input })
        : api.call(syllabusRoutes.createTopic, { input }),
    onSuccess: invalidateSyllabus,
  });
}

export function useRemedy(topicId: string): UseQueryResult<WithGlyphs<Remedy>> {
  return useQuery({
    queryKey: syllabusKeys.remedy(topicId),
    queryFn: ({ signal }) =>
      api.call(syllabusRoutes.getRemedy, { params: { id: topicId }, signal }),
  });
}

export function useSaveRemedy(topicId: string): UseMutationResult<unknown, Error, RemedyInput> {
  return useMutation({
    mutationFn: input => api.call(syllabusRoutes.updateRemedy, { params: { id: topicId }, input }),
    onSuccess: remedy => queryClient.setQueryData(syllabusKeys.remedy(topicId), remedy),
  });
}
