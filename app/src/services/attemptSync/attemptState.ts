import type { Attempt } from '@ankpath/core/contract/attempts';
import type { Timestamp } from '@ankpath/core/contract/common';
import type { TestScope } from '@ankpath/core/contract/tests';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import {
  countUnsentChanges,
  getUnsentEntries,
  hasSameStamps,
  type AnswerQueue,
} from './answerQueue';

export interface AttemptHeader extends Pick<Attempt, 'id' | 'testId' | 'startedAt' | 'deadline'> {
  title: string;
  scope: TestScope;
  lastQuestionId: string | null;
  /** The stamp of a submit that the server has not confirmed yet. */
  submittedAt: Timestamp | null;
}

/** The part of an attempt that is kept on disk. */
export interface AttemptRecord {
  header: AttemptHeader;
  queue: AnswerQueue;
}

export interface AttemptState extends AttemptRecord {
  /** What the disk is known to hold. Null before the first write. */
  storedRecord: AttemptRecord | null;
  hasWriteFailed: boolean;
  /** Follows the exam clock, so it turns false again when a reply corrects a fast clock. */
  isTimeUp: boolean;
  /** Whether another phone may have changed the attempt since it was last fetched. */
  isStale: boolean;
  /** Why the last request failed. Null after a success. */
  sendError: unknown;
  /** The finished attempt, as the server holds it. */
  receipt: Attempt | null;
}

export type AttemptStore = StoreApi<AttemptState>;

/**
 * `awaitingClose`: time is up and nothing is unsent, so the server finishes the attempt itself.
 * `missing`: the server has no such attempt, as after a restore from a backup.
 */
export type AttemptPhase = 'answering' | 'submitting' | 'awaitingClose' | 'finished' | 'missing';

export type SaveStatus = 'onServer' | 'writing' | 'onPhone' | 'notSaved';

export function getPhase(state: AttemptState): AttemptPhase {
  if (state.receipt) {
    return 'finished';
  }
  if (state.sendError instanceof ApiError && state.sendError.code === 'not_found') {
    return 'missing';
  }
  if (state.header.submittedAt !== null) {
    return 'submitting';
  }
  if (state.isTimeUp) {
    return countUnsentChanges(state.queue) > 0 ? 'submitting' : 'awaitingClose';
  }
  return 'answering';
}

function hasUnstoredChange({ header, queue, storedRecord }: AttemptState): boolean {
  return (
    header.submittedAt !== storedRecord?.header.submittedAt ||
    getUnsentEntries(queue).some(
      ([questionId, { answer, unsent }]) =>
        unsent === 'change' && !hasSameStamps(answer, storedRecord.queue[questionId]?.answer),
    )
  );
}

/** The status of the least safe change, a pending submit included. */
export function getSaveStatus(state: AttemptState): SaveStatus {
  if (countUnsentChanges(state.queue) === 0 && state.header.submittedAt === null) {
    return 'onServer';
  }
  if (!hasUnstoredChange(state)) {
    return 'onPhone';
  }
  return state.hasWriteFailed ? 'notSaved' : 'writing';
}

export function isPastDeadline(header: AttemptHeader, nowMs: number): boolean {
  return nowMs >= Date.parse(header.deadline);
}

/** Keeps the stamp of an earlier submit. After the deadline, the stamp is the deadline. */
export function stampSubmit(header: AttemptHeader, nowMs: number): AttemptHeader {
  const stamp = isPastDeadline(header, nowMs) ? header.deadline : new Date(nowMs).toISOString();
  return { ...header, submittedAt: header.submittedAt ?? stamp };
}
