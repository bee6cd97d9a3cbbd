import type { Clock } from '@ankpath/server/context';

export interface AdjustableClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

function createAdjustableClock(readBaseMs: () => number): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(readBaseMs() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - readBaseMs();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** A clock that moves only when it is adjusted. */
export function createManualClock(startTime: string): AdjustableClock {
  return createAdjustableClock(() => Date.parse(startTime));
}

/** A clock that runs in real time from wherever it was last set. */
export function createRunningClock(): AdjustableClock {
  return createAdjustableClock(Date.now);
}
