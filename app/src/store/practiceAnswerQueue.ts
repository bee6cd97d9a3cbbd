import {
  practiceRoutes,
  type PracticeAnswerInput,
  type PracticeFeedback,
} from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { createAppApiClient } from '../services/api';
import { ApiError } from '../services/api/apiError';
import { reportError } from '../services/crashReports';
import { queryClient } from '../services/queryClient';
import { durableStorage } from '../services/storage';
import { subscribeToReconnect } from './connectionStore';
import { useSessionStore, type Session } from './sessionStore';

type Feedback = WithGlyphs<PracticeFeedback>;

function getKeyPrefix({ user }: Session): string {
  return `practiceAnswers/v1/${user.id}/`;
}

/** Whether the API would refuse the same request again, even after a new sign-in. */
function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    error.code !== undefined &&
    error.status !== 401
  );
}

async function sendStoredAnswer(
  session: Session,
  storageKey: string,
  input: PracticeAnswerInput,
): Promise<Feedback> {
  // Bound to the owner's token, so that the answer is never sent as a later user.
  const client = createAppApiClient(() => session.token);
  try {
    const feedback = await client.call(practiceRoutes.submitAnswer, { input });
    durableStorage.removeItem(storageKey).catch(reportError);
    return feedback;
  } catch (error) {
    if (isPermanentRefusal(error)) {
      durableStorage.removeItem(storageKey).catch(reportError);
    }
    throw error;
  }
}

/** Keeps the answer on disk until the server has marked or refused it. A repeat counts once. */
export async function submitPracticeAnswer(input: PracticeAnswerInput): Promise<Feedback> {
  const { session } = useSessionStore.getState();
  if (!session) {
    throw new Error('submitPracticeAnswer was called without a session');
  }
  const storageKey = `${getKeyPrefix(session)}${input.sessionId}/${input.questionId}`;
  await durableStorage.setItem(storageKey, JSON.stringify(input)).catch(reportError);
  return sendStoredAnswer(session, storageKey, input);
}

async function resendStoredAnswers(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) {
    return;
  }
  const allKeys = await durableStorage.getAllKeys();
  const jsonByKey = await durableStorage.getMany(
    allKeys.filter(key => key.startsWith(getKeyPrefix(session))),
  );
  const requests = Object.entries(jsonByKey).flatMap(([storageKey, json]) =>
    json === null
      ? []
      : sendStoredAnswer(session, storageKey, JSON.parse(json) as PracticeAnswerInput),
  );
  const outcomes = await Promise.allSettled(requests);
  if (outcomes.some(({ status }) => status === 'fulfilled')) {
    await queryClient.invalidateQueries();
  }
}

/** Resends at launch, at sign-in and on reconnecting. Call before the session is restored. */
export function bindPracticeAnswersToSession(): void {
  useSessionStore.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) {
      resendStoredAnswers().catch(reportError);
    }
  });
  subscribeToReconnect(() => resendStoredAnswers().catch(reportError));
}
