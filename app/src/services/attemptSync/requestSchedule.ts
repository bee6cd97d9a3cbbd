import type { TestScope } from '@ankpath/core/contract/tests';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { addJitter } from '../api/apiClient';
import { countUnsentChanges, getUnsentEntries } from './answerQueue';
import { getPhase, getSaveStatus, type AttemptHeader, type AttemptState } from './attemptState';

/** Lets quickly typed digits share one request. */
const SAVE_DELAY_MS = 300;
/** A submit is stored before it is sent, or a killed app would reopen a finished test. */
const MAX_DISK_WAIT_MS = 2 * SECOND_MS;
/** Timing usually travels with the next change, and gets a request of its own only after this. */
const TIMING_DELAY_MS = MINUTE_MS;
/** The least distance from the deadline of the last timing save and of the first result poll. */
const DEADLINE_MARGIN_MS = SECOND_MS;
/** The interval over which the phones of one test spread those two requests. */
const DEADLINE_SPREAD_MS: Record<TestScope, number> = {
  college: 2 * SECOND_MS,
  national: 20 * SECOND_MS,
};

export type RequestKind =
  'submit' | 'submitUnstored' | 'pollResult' | 'saveChanges' | 'refresh' | 'saveTiming';

export function selectNextRequest(state: AttemptState): RequestKind | null {
  switch (getPhase(state)) {
    case 'submitting':
      return getSaveStatus(state) === 'writing' ? 'submitUnstored' : 'submit';
    case 'awaitingClose':
      return 'pollResult';
    case 'answering':
      if (countUnsentChanges(state.queue) > 0) {
        return 'saveChanges';
      }
      if (state.isStale) {
        return 'refresh';
      }
      return getUnsentEntries(state.queue).length > 0 ? 'saveTiming' : null;
    default:
      return null;
  }
}

/** Returns null for timing that can no longer arrive before the deadline. */
export function getRequestDelayMs(
  kind: RequestKind,
  header: AttemptHeader,
  nowMs: number,
  random: number,
): number | null {
  const deadlineOffsetMs = DEADLINE_MARGIN_MS + random * DEADLINE_SPREAD_MS[header.scope];
  switch (kind) {
    case 'submit':
    case 'refresh':
      return 0;
    case 'submitUnstored':
      return MAX_DISK_WAIT_MS;
    case 'saveChanges':
      return SAVE_DELAY_MS;
    case 'pollResult':
      return deadlineOffsetMs;
    case 'saveTiming': {
      const maxDelayMs = Date.parse(header.deadline) - deadlineOffsetMs - nowMs;
      return maxDelayMs > 0 ? Math.min(addJitter(TIMING_DELAY_MS, random), maxDelayMs) : null;
    }
  }
}
