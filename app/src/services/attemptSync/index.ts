import { attemptRoutes } from '@ankpath/core/contract/attempts';
import type { TestSummary } from '@ankpath/core/contract/tests';
import type { ApiClient } from '../api/apiClient';
import type { AttemptRecord } from './attemptState';
import { createAttemptStorage } from './attemptStorage';
import { DISK_RETRY_DELAY_MS } from './attemptWriter';
import type { SyncEnvironment } from './environment';
import { createLocalAttempt, type LocalAttempt } from './localAttempt';

export interface SyncSession {
  /** Must always call as this sync's user. */
  client: ApiClient;
  /** Called once the stored attempts are restored, and after each change to any attempt. */
  onChange(attempts: LocalAttempt[]): void;
}

/** One user's attempts on this phone. It outlives their sessions, and sends only during one. */
export interface AttemptSync {
  startSession(session: SyncSession): Promise<void>;
  endSession(): void;
  /** Starts the attempt, or resumes it if it is in progress. Needs a connection. */
  startAttempt(test: Pick<TestSummary, 'id' | 'title' | 'scope'>): Promise<LocalAttempt>;
}

export function createAttemptSync(environment: SyncEnvironment, userId: string): AttemptSync {
  const storage = createAttemptStorage(environment, userId);
  const attempts = new Map<string, LocalAttempt>();
  let session: SyncSession | null = null;

  function notifySession(): void {
    session?.onChange([...attempts.values()]);
  }

  function addAttempt(record: AttemptRecord, isRestored: boolean): LocalAttempt {
    const getClient = (): ApiClient | null => session?.client ?? null;
    const attempt = createLocalAttempt(environment, { record, isRestored, storage, getClient });
    attempts.set(attempt.id, attempt);
    attempt.store.subscribe(notifySession);
    return attempt;
  }

  // Retries until it succeeds: resuming without the stored answers would overwrite them.
  async function restoreAttempts(): Promise<void> {
    try {
      (await storage.readRecords()).forEach(record => addAttempt(record, true));
    } catch (error) {
      environment.reportError(error);
      await new Promise<void>(resolve => environment.startTimer(resolve, DISK_RETRY_DELAY_MS));
      await restoreAttempts();
    }
  }

  const restoration = restoreAttempts();

  return {
    async startSession(newSession) {
      session = newSession;
      await restoration;
      attempts.forEach(attempt => attempt.resumeSync());
      notifySession();
    },

    endSession() {
      session = null;
      attempts.forEach(attempt => attempt.closeQuestion());
    },

    async startAttempt({ id: testId, title, scope }) {
      await restoration;
      if (!session) {
        throw new Error(`startAttempt was called for testId=${testId} without a session`);
      }
      const reply = await session.client.call(attemptRoutes.startAttempt, { input: { testId } });
      const { id, startedAt, deadline } = reply;
      const header = { id, testId, title, scope, startedAt, deadline };
      const record = { header: { ...header, lastQuestionId: null, submittedAt: null }, queue: {} };
      const attempt = attempts.get(id) ?? addAttempt(record, false);
      attempt.mergeAttempt(reply);
      return attempt;
    },
  };
}
