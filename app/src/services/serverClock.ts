import { reportError } from './crashReports';
import { createExamClock } from './examClock';
import { durableStorage } from './storage';

/** The app's only source of the current time. */
export const serverClock = createExamClock({
  readMonotonicMs: () => performance.now(),
  readWallMs: () => Date.now(),
  storage: durableStorage,
  onStorageError: reportError,
});
