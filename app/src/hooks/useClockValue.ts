import { useSyncExternalStore } from 'react';
import { serverClock } from '../services/serverClock';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a primitive from the server's time. The caller renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(serverClock.getTimeMs()));
}
