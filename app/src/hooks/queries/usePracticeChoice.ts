import type { SetupMode } from '@ankpath/core/contract/practice';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../../services/queryClient';
import { durableStorage } from '../../services/storage';

export interface PracticeChoice {
  mode: SetupMode;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
}

function getStorageKey(userId: string): string {
  return `practiceChoice:${userId}`;
}

/** What the user last started from Practice setup on this device, or null. */
export function useSavedPracticeChoice(userId: string): UseQueryResult<PracticeChoice | null> {
  return useQuery({
    queryKey: [getStorageKey(userId)],
    async queryFn() {
      const json = await durableStorage.getItem(getStorageKey(userId));
      return json === null ? null : (JSON.parse(json) as PracticeChoice);
    },
    staleTime: 'static',
  });
}

export function useSavePracticeChoice(
  userId: string,
): UseMutationResult<void, Error, PracticeChoice> {
  return useMutation({
    mutationFn(choice) {
      queryClient.setQueryData([getStorageKey(userId)], choice);
      return durableStorage.setItem(getStorageKey(userId), JSON.stringify(choice));
    },
  });
}
