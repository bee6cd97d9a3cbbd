import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { fetchAttempt, sendSave, sendSubmit, type RequestContext } from './attemptRequests';
import type { AttemptStore } from './attemptState';
import {
  getRetryAfterMs,
  getRetryDelayMs,
  type CancelTimer,
  type SyncEnvironment,
} from './environment';
import { getRequestDelayMs, selectNextRequest, type RequestKind } from './requestSchedule';

const REQUESTS: Record<RequestKind, (context: RequestContext) => Promise<void>> = {
  submit: sendSubmit,
  submitUnstored: sendSubmit,
  pollResult: fetchAttempt,
  saveChanges: sendSave,
  refresh: fetchAttempt,
  saveTiming: sendSave,
};

export interface AttemptSender {
  /** Ends the current back-off, unless the server asked for it with Retry-After. */
  skipBackoff(): void;
}

/** Sends what `store` holds, one request at a time. Nothing is sent while `getClient` is null. */
export function startAttemptSender(
  { clock, startTimer, getRandom, reportError }: SyncEnvironment,
  getClient: () => ApiClient | null,
  store: AttemptStore,
): AttemptSender {
  /** Drawn once, so that this phone keeps its offset from the deadline. */
  const scheduleRandom = getRandom();
  let activity: 'idle' | 'sending' | 'backingOff' = 'idle';
  let scheduledKind: RequestKind | null = null;
  let cancelTimer: CancelTimer | undefined;
  let failureCount = 0;

  function scheduleRequest(): void {
    const state = store.getState();
    const kind = selectNextRequest(state);
    if (activity !== 'idle' || kind === scheduledKind) {
      return;
    }
    cancelTimer?.();
    const delayMs =
      kind && getRequestDelayMs(kind, state.header, clock.getTimeMs(), scheduleRandom);
    scheduledKind = delayMs === null ? null : kind;
    if (delayMs !== null) {
      cancelTimer = startTimer(sendRequest, delayMs);
    }
  }

  function resumeScheduling(): void {
    activity = 'idle';
    scheduleRequest();
  }

  async function sendRequest(): Promise<void> {
    const kind = scheduledKind;
    const client = getClient();
    scheduledKind = null;
    if (!kind || !client) {
      return;
    }
    activity = 'sending';
    try {
      await REQUESTS[kind]({ client, store, clock });
      failureCount = 0;
      store.setState({ sendError: null });
      resumeScheduling();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
      failureCount++;
      activity = 'backingOff';
      cancelTimer = startTimer(resumeScheduling, getRetryDelayMs(error, failureCount, getRandom()));
      store.setState({ sendError: error });
    }
  }

  store.subscribe(scheduleRequest);
  scheduleRequest();

  return {
    skipBackoff() {
      failureCount = 0;
      if (activity === 'backingOff' && getRetryAfterMs(store.getState().sendError) === 0) {
        cancelTimer?.();
        resumeScheduling();
      }
    },
  };
}
