import type { AnswerQueue, QueueEntry } from './answerQueue';
import type { AttemptHeader, AttemptRecord } from './attemptState';
import type { SyncEnvironment } from './environment';

/** A release that changes AttemptRecord must raise this, and still read the earlier versions. */
const FORMAT_VERSION = 1;
const HEADER_NAME = 'header';

export interface AttemptStorage {
  readRecords(): Promise<AttemptRecord[]>;
  /** Writes only the parts of `record` that differ from `storedRecord`. */
  writeRecord(record: AttemptRecord, storedRecord: AttemptRecord | null): Promise<void>;
  removeRecord(attemptId: string): Promise<void>;
}

/** Keys are `attempts/v1/<userId>/<attemptId>/`, then `header` or a question's ID. */
export function createAttemptStorage(
  { storage, reportError }: SyncEnvironment,
  userId: string,
): AttemptStorage {
  const userPrefix = `attempts/v${FORMAT_VERSION}/${userId}/`;

  async function findKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  return {
    async readRecords() {
      const values = await storage.getMany(await findKeys(userPrefix));
      const headers: AttemptHeader[] = [];
      const queues: Record<string, AnswerQueue> = {};
      for (const [key, json] of Object.entries(values)) {
        const [attemptId = '', name = ''] = key.slice(userPrefix.length).split('/');
        try {
          const value: unknown = JSON.parse(json ?? '');
          if (name === HEADER_NAME) {
            headers.push(value as AttemptHeader);
          } else {
            (queues[attemptId] ??= {})[name] = value as QueueEntry;
          }
        } catch {
          // One corrupt value must not make the other answers unreadable.
          reportError(new Error(`The stored value of ${key} is not JSON`));
        }
      }
      return headers.map(header => ({ header, queue: queues[header.id] ?? {} }));
    },

    writeRecord({ header, queue }, storedRecord) {
      const prefix = `${userPrefix}${header.id}/`;
      const values: Record<string, string> = {};
      if (header !== storedRecord?.header) {
        values[prefix + HEADER_NAME] = JSON.stringify(header);
      }
      for (const [questionId, entry] of Object.entries(queue)) {
        if (entry !== storedRecord?.queue[questionId]) {
          values[prefix + questionId] = JSON.stringify(entry);
        }
      }
      return storage.setMany(values);
    },

    async removeRecord(attemptId) {
      await storage.removeMany(await findKeys(`${userPrefix}${attemptId}/`));
    },
  };
}
