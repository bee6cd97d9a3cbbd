import {
  challengeRoutes,
  type Challenge,
  type ChallengeDecision,
  type ChallengeFilters,
  type ChallengeGroup,
  type ChallengeGroupFilters,
  type ChallengeInput,
  type ChallengeReason,
} from '@ankpath/core/contract/challenges';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { EmptyReply } from '@ankpath/core/contract/route';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { attachPageGlyphs, usePagedQuery, type PagedQuery } from './usePagedQuery';

const challengeKeys = {
  all: ['challenges'] as const,
  ownList: ['challenges', 'ownList'] as const,
  own: (filters: ChallengeFilters) => ['challenges', 'own', filters] as const,
  openCount: ['challenges', 'openCount'] as const,
  groups: (filters: ChallengeGroupFilters) => ['challenges', 'groups', filters] as const,
  group: (groupId: string) => ['challenges', 'group', groupId] as const,
  reasons: (groupId: string) => ['challenges', 'reasons', groupId] as const,
};

export function invalidateChallengeQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: challengeKeys.all });
}

export function useOwnChallenges(): PagedQuery<WithGlyphs<Challenge>> {
  return usePagedQuery({
    queryKey: challengeKeys.ownList,
    fetchPage: async (cursor, signal) =>
      attachPageGlyphs(
        await api.call(challengeRoutes.listOwnChallenges, { input: { cursor }, signal }),
      ),
  });
}

/** The student's challenge to a question of the test `testId`, or of practice. Null if none. */
export function useOwnChallenge(
  questionId: string,
  testId: string | undefined,
): UseQueryResult<Challenge | null> {
  const input = { questionId, testId };
  return useQuery({
    queryKey: challengeKeys.own(input),
    async queryFn({ signal }) {
      const { items } = await api.call(challengeRoutes.listOwnChallenges, { input, signal });
      return items.find(challenge => challenge.test?.id === testId) ?? null;
    },
  });
}

export function useRaiseChallenge(): UseMutationResult<ChallengeReason, Error, ChallengeInput> {
  return useMutation({
    mutationFn: input => api.call(challengeRoutes.raiseChallenge, { input }),
    onSuccess: invalidateChallengeQueries,
  });
}

export function useOpenChallengeCount(): UseQueryResult<number> {
  return useQuery({
    queryKey: challengeKeys.openCount,
    queryFn: async ({ signal }) =>
      (await api.call(challengeRoutes.countOpenGroups, { signal })).openCount,
  });
}

export function useChallengeGroups(
  filters: ChallengeGroupFilters,
): PagedQuery<WithGlyphs<ChallengeGroup>> {
  return usePagedQuery({
    queryKey: challengeKeys.groups(filters),
    fetchPage: async (cursor, signal) =>
      attachPageGlyphs(
        await api.call(challengeRoutes.listGroups, { input: { ...filters, cursor }, signal }),
      ),
  });
}

export function useChallengeGroup(id: string): UseQueryResult<ChallengeGroup> {
  return useQuery({
    queryKey: challengeKeys.group(id),
    queryFn: ({ signal }) => api.call(challengeRoutes.getGroup, { params: { id }, signal }),
  });
}

export function useChallengeReasons(id: string): PagedQuery<ChallengeReason> {
  return usePagedQuery({
    queryKey: challengeKeys.reasons(id),
    fetchPage: (cursor, signal) =>
      api.call(challengeRoutes.listGroupReasons, { params: { id }, input: { cursor }, signal }),
  });
}

export function useDecideChallenges(
  id: string,
): UseMutationResult<EmptyReply, Error, ChallengeDecision> {
  return useMutation({
    mutationFn: input => api.call(challengeRoutes.decideGroup, { params: { id }, input }),
    onSuccess: invalidateChallengeQueries,
  });
}
