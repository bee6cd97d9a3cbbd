import {
  practiceRoutes,
  type Mistakes,
  type NextQuestion,
  type PracticeAnswerInput,
  type PracticeFeedback,
  type PracticeSession,
  type PracticeSessionInput,
  type QuestionAvailability,
  type SessionSummary,
} from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { submitPracticeAnswer } from '../../store/practiceAnswerQueue';

const practiceKeys = {
  availability: ['practice', 'availability'] as const,
  mistakes: ['practice', 'mistakes'] as const,
  session: (screenKey: string) => ['practice', 'session', screenKey] as const,
  question: (sessionId: string, index: number) =>
    ['practice', 'question', sessionId, index] as const,
  summary: (sessionId: string) => ['practice', 'summary', sessionId] as const,
};

/** For requests that change the session on the server: a loaded reply is never fetched again. */
const FETCH_ONCE = { staleTime: 'static', gcTime: 0 } as const;

export function useQuestionAvailability(): UseQueryResult<QuestionAvailability[]> {
  return useQuery({
    queryKey: practiceKeys.availability,
    queryFn: async ({ signal }) =>
      (await api.call(practiceRoutes.getAvailability, { signal })).items,
  });
}

export function useMistakes(): UseInfiniteQueryResult<InfiniteData<WithGlyphs<Mistakes>>> {
  return useInfiniteQuery({
    queryKey: practiceKeys.mistakes,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(practiceRoutes.listMistakes, { input: { cursor }, signal }),
    initialPageParam: '0',
    getNextPageParam: page => page.next,
  });
}

/** Creates one session per `screenKey`. */
export function useNewSession(
  screenKey: string,
  input: PracticeSessionInput,
): UseQueryResult<PracticeSession> {
  return useQuery({
    queryKey: practiceKeys.session(screenKey),
    queryFn: () => api.call(practiceRoutes.createSession, { input }),
    ...FETCH_ONCE,
  });
}

/** `index` counts the questions that the session has served before this one. */
export function useSessionQuestion(
  sessionId: string,
  index: number,
  enabled: boolean = true,
): UseQueryResult<WithGlyphs<NextQuestion>> {
  return useQuery({
    queryKey: practiceKeys.question(sessionId, index),
    queryFn: () => api.call(practiceRoutes.getNextQuestion, { input: { sessionId } }),
    enabled,
    ...FETCH_ONCE,
  });
}

export function useSubmitPracticeAnswer(): UseMutationResult<
  WithGlyphs<PracticeFeedback>,
  Error,
  PracticeAnswerInput
> {
  return useMutation({ mutationFn: submitPracticeAnswer });
}

export function useSessionSummary(sessionId: string): UseQueryResult<SessionSummary> {
  return useQuery({
    queryKey: practiceKeys.summary(sessionId),
    queryFn: ({ signal }) =>
      api.call(practiceRoutes.getSessionSummary, { params: { id: sessionId }, signal }),
  });
}
