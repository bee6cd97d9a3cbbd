import type { AttemptStatus } from '../contract/attempts';
import { MINUTE_MS } from './time';

export const GRACE_PERIOD_MS = 5 * MINUTE_MS;

export function addGracePeriod(time: Date): Date {
  return new Date(time.getTime() + GRACE_PERIOD_MS);
}

export function getEarlierTime(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getDeadline(startedAt: Date, test: { durationMin: number; endAt: Date }): Date {
  return getEarlierTime(new Date(startedAt.getTime() + test.durationMin * MINUTE_MS), test.endAt);
}

/** A submit is judged by its stamp, whenever it arrives. */
export function isSubmitTooLate(stamp: Date, endAt: Date): boolean {
  return stamp > addGracePeriod(endAt);
}

export interface SubmitState {
  startedAt: Date;
  deadline: Date;
  solutionsAt: Date;
  /** The stamp of the submit that was accepted before, if any. An auto-submit is not one. */
  firstSubmittedAt: Date | null;
}

export type SubmitOutcome =
  /** A time-out from a fast clock: the answers are saved and the attempt stays in progress. */
  | { kind: 'save' }
  | {
      kind: 'finish';
      status: Exclude<AttemptStatus, 'inProgress'>;
      submittedAt: Date;
      holdsChanges: boolean;
    }
  /** A repeat or another phone: changes stamped up to `cutoffAt` are held, later ones ignored. */
  | { kind: 'hold'; cutoffAt: Date };

export function getSubmitOutcome(state: SubmitState, stamp: Date, now: Date): SubmitOutcome {
  if (state.firstSubmittedAt) {
    return { kind: 'hold', cutoffAt: state.firstSubmittedAt };
  }
  const holdsChanges = now >= state.solutionsAt;
  if (stamp < state.deadline) {
    const submittedAt = stamp < state.startedAt ? state.startedAt : stamp;
    return { kind: 'finish', status: 'submitted', submittedAt, holdsChanges };
  }
  if (now < state.deadline) {
    return { kind: 'save' };
  }
  return { kind: 'finish', status: 'autoSubmitted', submittedAt: state.deadline, holdsChanges };
}
