import type { SyncEnvironment } from './attemptSync/environment';
import { reportError } from './crashReports';
import { serverClock } from './serverClock';
import { cacheStorage, durableStorage } from './storage';

/** For answers, which must outlive a sign-out. */
export const answerEnvironment: SyncEnvironment = {
  clock: serverClock,
  storage: durableStorage,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandom: Math.random,
  reportError,
};

/** For papers, which the phone's next user must not be able to read. */
export const paperEnvironment: SyncEnvironment = { ...answerEnvironment, storage: cacheStorage };
