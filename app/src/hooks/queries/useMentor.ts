import {
  mentorRoutes,
  type MentorReply,
  type MentorStatus,
  type MessageInput,
  type StudentMessage,
} from '@ankpath/core/contract/mentor';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { attachPageGlyphs, usePagedQuery, type PagedQuery } from './usePagedQuery';

const PAGE_SIZE = 15;

const mentorKeys = {
  all: ['mentor'] as const,
  status: ['mentor', 'status'] as const,
  messages: ['mentor', 'messages'] as const,
};

export function invalidateMentor(): void {
  void queryClient.invalidateQueries({ queryKey: mentorKeys.all });
}

export function useMentorStatus(): UseQueryResult<MentorStatus> {
  return useQuery({
    queryKey: mentorKeys.status,
    queryFn: ({ signal }) => api.call(mentorRoutes.getStatus, { signal }),
    gcTime: 0,
  });
}

/** Newest first. Never cached, because the history is closed during an attempt. */
export function useMentorMessages(): PagedQuery<WithGlyphs<StudentMessage>> {
  return usePagedQuery({
    queryKey: mentorKeys.messages,
    gcTime: 0,
    async fetchPage(cursor, signal) {
      const input = { cursor, limit: PAGE_SIZE };
      return attachPageGlyphs(await api.call(mentorRoutes.listMessages, { input, signal }));
    },
  });
}

export function useSendMessage(): UseMutationResult<WithGlyphs<MentorReply>, Error, MessageInput> {
  return useMutation({
    mutationFn: input => api.call(mentorRoutes.sendMessage, { input }),
    onSettled: invalidateMentor,
  });
}
