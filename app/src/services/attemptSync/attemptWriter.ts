import { SECOND_MS } from '@ankpath/core/rules/time';
import type { AttemptStore } from './attemptState';
import type { AttemptStorage } from './attemptStorage';
import type { SyncEnvironment } from './environment';

export const DISK_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Keeps the disk equal to `store`, one write at a time, and removes a finished attempt. */
export function startAttemptWriter(
  { startTimer, reportError }: SyncEnvironment,
  storage: AttemptStorage,
  store: AttemptStore,
): void {
  let isWriting = false;

  async function writeChanges(): Promise<void> {
    const { header, queue, storedRecord, receipt, hasWriteFailed } = store.getState();
    if (isWriting) {
      return;
    }
    if (receipt) {
      unsubscribe();
      // A record left by a failed removal is sent again at the next launch, which is harmless.
      await storage.removeRecord(header.id).catch(reportError);
      return;
    }
    if (header === storedRecord?.header && queue === storedRecord.queue) {
      return;
    }
    isWriting = true;
    try {
      await storage.writeRecord({ header, queue }, storedRecord);
      store.setState({ storedRecord: { header, queue }, hasWriteFailed: false });
      startNextWrite();
    } catch (error) {
      if (!hasWriteFailed) {
        reportError(error);
      }
      store.setState({ hasWriteFailed: true });
      startTimer(startNextWrite, DISK_RETRY_DELAY_MS);
    }
  }

  function startNextWrite(): void {
    isWriting = false;
    void writeChanges();
  }

  const unsubscribe = store.subscribe(writeChanges);
  void writeChanges();
}
