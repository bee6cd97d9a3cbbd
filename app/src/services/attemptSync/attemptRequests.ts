import { ATTEMPT_ERROR_CODES, attemptRoutes, type Attempt } from '@ankpath/core/contract/attempts';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import {
  acknowledgeAnswers,
  countUnsentChanges,
  getUnsentAnswers,
  mergeServerAnswers,
} from './answerQueue';
import {
  isPastDeadline,
  stampSubmit,
  type AttemptRecord,
  type AttemptState,
  type AttemptStore,
} from './attemptState';
import type { SyncEnvironment } from './environment';

export interface RequestContext extends Pick<SyncEnvironment, 'clock'> {
  client: ApiClient;
  store: AttemptStore;
}

/** The sender retries by itself, each time with the latest answers. */
const NO_CLIENT_RETRY = { maxOverloadWaitMs: 0 };

export function applyServerAttempt(
  { header, queue }: AttemptRecord,
  attempt: Attempt,
  nowMs: number,
): Partial<AttemptState> {
  const update = {
    header,
    queue: mergeServerAnswers(queue, attempt.answers),
    isTimeUp: isPastDeadline(header, nowMs),
    isStale: false,
  };
  if (attempt.status === 'inProgress') {
    return update;
  }
  const needsSubmit = countUnsentChanges(queue) > 0 || header.submittedAt !== null;
  return needsSubmit
    ? { ...update, header: stampSubmit(header, nowMs) }
    : { ...update, receipt: attempt };
}

export async function fetchAttempt({ client, store, clock }: RequestContext): Promise<void> {
  const attempt = await client.call(attemptRoutes.getAttempt, {
    ...NO_CLIENT_RETRY,
    params: { id: store.getState().header.id },
  });
  store.setState(state => applyServerAttempt(state, attempt, clock.getTimeMs()));
}

export async function sendSave({ client, store, clock }: RequestContext): Promise<void> {
  const { header, queue } = store.getState();
  const answers = getUnsentAnswers(queue);
  try {
    await client.call(attemptRoutes.saveAnswers, {
      ...NO_CLIENT_RETRY,
      params: { id: header.id },
      input: { answers },
    });
    store.setState(state => ({ queue: acknowledgeAnswers(state.queue, answers) }));
  } catch (error) {
    if (!hasErrorCode(error, ATTEMPT_ERROR_CODES.attemptEnded)) {
      throw error;
    }
    // Time ran out, or another phone submitted. Only a submit can deliver the answers now.
    store.setState(state => ({ header: stampSubmit(state.header, clock.getTimeMs()) }));
  }
}

export async function sendSubmit({ client, store, clock }: RequestContext): Promise<void> {
  const { header, queue } = store.getState();
  const answers = getUnsentAnswers(queue);
  const attempt = await client.call(attemptRoutes.submitAttempt, {
    ...NO_CLIENT_RETRY,
    params: { id: header.id },
    input: { answers, submittedAt: header.submittedAt ?? header.deadline },
  });
  store.setState(state => {
    // While a fast clock's timeout is in flight, the student can resume and submit. That submit
    // has not been sent yet.
    const isSubmitConfirmed = state.header.submittedAt === header.submittedAt;
    const record = {
      header: isSubmitConfirmed ? { ...state.header, submittedAt: null } : state.header,
      queue: acknowledgeAnswers(state.queue, answers),
    };
    return applyServerAttempt(record, attempt, clock.getTimeMs());
  });
}
