import { SECOND_MS } from '@ankpath/core/rules/time';
import type { CancelTimer, SyncEnvironment } from './environment';

/** A killed app loses at most this much of a question's time. */
const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
/** A longer interval between checkpoints means that the phone slept or its clock jumped. */
const MAX_ELAPSED_MS = 3 * CHECKPOINT_INTERVAL_MS;

export interface VisitTimer {
  startVisit(questionId: string): void;
  /** Returns the ID of the question that was open, if any. */
  endVisit(): string | undefined;
}

/** Reports the time spent on the open question to `onSeconds`, in whole seconds. */
export function createVisitTimer(
  { clock, startTimer }: SyncEnvironment,
  onSeconds: (questionId: string, seconds: number) => void,
): VisitTimer {
  /** Fractions of a second by question ID, so that many short visits add up. */
  const remaindersMs = new Map<string, number>();
  let visit: { questionId: string; checkpointMs: number; cancelTimer: CancelTimer } | undefined;

  function endVisit(): string | undefined {
    if (!visit) {
      return undefined;
    }
    const { questionId, checkpointMs, cancelTimer } = visit;
    visit = undefined;
    cancelTimer();
    const elapsedMs = Math.min(Math.max(clock.getTimeMs() - checkpointMs, 0), MAX_ELAPSED_MS);
    const unreportedMs = elapsedMs + (remaindersMs.get(questionId) ?? 0);
    remaindersMs.set(questionId, unreportedMs % SECOND_MS);
    onSeconds(questionId, Math.floor(unreportedMs / SECOND_MS));
    return questionId;
  }

  function startVisit(questionId: string): void {
    endVisit();
    visit = {
      questionId,
      checkpointMs: clock.getTimeMs(),
      cancelTimer: startTimer(() => startVisit(questionId), CHECKPOINT_INTERVAL_MS),
    };
  }

  return { startVisit, endVisit };
}
