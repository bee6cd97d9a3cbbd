import type { TestSummary } from '@ankpath/core/contract/tests';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { createAppApiClient } from '../services/api';
import { createAttemptSync, type AttemptSync } from '../services/attemptSync';
import { countUnsentChanges } from '../services/attemptSync/answerQueue';
import { getPhase } from '../services/attemptSync/attemptState';
import type { LocalAttempt } from '../services/attemptSync/localAttempt';
import { removePaper } from '../services/attemptSync/paperStorage';
import { reportError } from '../services/crashReports';
import { showSuccessNotice } from '../services/notices';
import { answerEnvironment, paperEnvironment } from '../services/syncEnvironment';
import { subscribeToReconnect } from './connectionStore';
import { useSessionStore, type Session } from './sessionStore';

interface AttemptStoreState {
  /** The signed-in student's attempts on this phone. Replaced whenever any of them changes. */
  attempts: LocalAttempt[];
  /** Whether the disk has been read. */
  isRestored: boolean;
}

const SIGNED_OUT_STATE: AttemptStoreState = { attempts: [], isRestored: false };

export const useAttemptStore = create<AttemptStoreState>(() => SIGNED_OUT_STATE);

/** Kept across sign-outs, so that a change which the disk refused is still in memory. */
const syncsByUserId = new Map<string, AttemptSync>();
const announcedAttemptIds = new Set<string>();
let currentSync: AttemptSync | undefined;

function announceReceipt({ id, store }: LocalAttempt): void {
  const { receipt, header } = store.getState();
  if (receipt && !announcedAttemptIds.has(id)) {
    announcedAttemptIds.add(id);
    showSuccessNotice(
      i18n.t('player.receiptNotice', { title: header.title, count: receipt.answeredCount }),
    );
    removePaper(paperEnvironment.storage, id).catch(reportError);
  }
}

function switchSession(session: Session | null): void {
  currentSync?.endSession();
  currentSync = undefined;
  useAttemptStore.setState(SIGNED_OUT_STATE);
  if (session?.user.role !== 'student') {
    return;
  }
  const { user, token } = session;
  currentSync = syncsByUserId.get(user.id) ?? createAttemptSync(answerEnvironment, user.id);
  syncsByUserId.set(user.id, currentSync);
  void currentSync.startSession({
    client: createAppApiClient(() => token),
    onChange(attempts) {
      useAttemptStore.setState({ attempts, isRestored: true });
      attempts.forEach(announceReceipt);
    },
  });
}

function resumeAllSyncs(): void {
  useAttemptStore.getState().attempts.forEach(attempt => attempt.resumeSync());
}

/** Drains the signed-in student's queue on every screen. Call before the session is restored. */
export function bindAttemptsToSession(): void {
  useSessionStore.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) {
      switchSession(session);
    }
  });
  subscribeToReconnect(resumeAllSyncs);
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      resumeAllSyncs();
    }
  });
}

export async function startAttempt(test: TestSummary): Promise<LocalAttempt> {
  if (!currentSync) {
    throw new Error(`startAttempt was called for testId=${test.id} without a student session`);
  }
  return currentSync.startAttempt(test);
}

/** The attempts that are being answered, or whose end the server has not confirmed. */
export function selectOpenAttempts({ attempts }: AttemptStoreState): LocalAttempt[] {
  return attempts.filter(
    ({ store }) => !['finished', 'missing'].includes(getPhase(store.getState())),
  );
}

/** This phone's attempt at `testId`, which is more current than a fetched summary. */
export function selectTestAttempt(
  { attempts }: AttemptStoreState,
  testId: string,
): LocalAttempt | undefined {
  return attempts.find(
    attempt => attempt.testId === testId && getPhase(attempt.store.getState()) !== 'missing',
  );
}

function countUnsentAnswers({ store }: LocalAttempt): number {
  const { header, queue } = store.getState();
  return Math.max(countUnsentChanges(queue), header.submittedAt === null ? 0 : 1);
}

/** How many changed answers the server lacks. An unsent submit counts as at least one. */
export function useUnsentAnswerCount(): number {
  return useAttemptStore(state =>
    selectOpenAttempts(state).reduce((count, attempt) => count + countUnsentAnswers(attempt), 0),
  );
}
