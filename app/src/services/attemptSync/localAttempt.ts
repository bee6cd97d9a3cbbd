import type { Answer, Attempt } from '@ankpath/core/contract/attempts';
import type { AnswerValue, StudentQuestion } from '@ankpath/core/contract/questions';
import { recordFirstChoice, setAnswerMarked, setAnswerValue } from '@ankpath/core/rules/answers';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { enqueueUpdate } from './answerQueue';
import { applyServerAttempt } from './attemptRequests';
import { startAttemptSender } from './attemptSender';
import {
  getPhase,
  isPastDeadline,
  stampSubmit,
  type AttemptRecord,
  type AttemptState,
  type AttemptStore,
} from './attemptState';
import type { AttemptStorage } from './attemptStorage';
import { startAttemptWriter } from './attemptWriter';
import type { SyncEnvironment } from './environment';
import { createVisitTimer } from './visitTimer';

/** An attempt on this phone. Updates are ignored once time is up or it has been submitted. */
export interface LocalAttempt extends Pick<Attempt, 'id' | 'testId' | 'startedAt' | 'deadline'> {
  store: Pick<AttemptStore, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Time is charged to `questionId` until it is closed or another question is opened. */
  openQuestion(questionId: string): void;
  closeQuestion(): void;
  setValue(question: Pick<StudentQuestion, 'id' | 'type'>, value: AnswerValue): void;
  clearValue(questionId: string): void;
  toggleMark(questionId: string): void;
  submitAttempt(): void;
  /** Sends the queue without waiting out a back-off, then fetches what other phones saved. */
  resumeSync(): void;
  mergeAttempt(serverAttempt: Attempt): void;
}

interface LocalAttemptOptions {
  record: AttemptRecord;
  /** Whether `record` was read from the disk. */
  isRestored: boolean;
  storage: AttemptStorage;
  getClient(): ApiClient | null;
}

export function createLocalAttempt(
  environment: SyncEnvironment,
  { record, isRestored, storage, getClient }: LocalAttemptOptions,
): LocalAttempt {
  const { clock, startTimer } = environment;
  const { id, testId, startedAt, deadline } = record.header;
  const store = createStore<AttemptState>(() => ({
    ...record,
    storedRecord: isRestored ? record : null,
    hasWriteFailed: false,
    isTimeUp: false,
    isStale: isRestored,
    sendError: null,
    receipt: null,
  }));
  const visitTimer = createVisitTimer(environment, (questionId, seconds) =>
    updateAnswer(questionId, answer => ({ ...answer, timeSec: answer.timeSec + seconds })),
  );

  /** Reads the clock, and brings `isTimeUp` in line with that reading. */
  function checkDeadline(): Date {
    const nowMs = clock.getTimeMs();
    const isTimeUp = isPastDeadline(record.header, nowMs);
    if (isTimeUp !== store.getState().isTimeUp) {
      store.setState({ isTimeUp });
    }
    return new Date(nowMs);
  }

  // Polled, because one long timer would miss both sleep and corrections of the clock.
  function pollDeadline(): void {
    const remainingMs = Date.parse(deadline) - checkDeadline().getTime();
    const phase = getPhase(store.getState());
    if (phase !== 'finished' && phase !== 'missing') {
      startTimer(pollDeadline, remainingMs > 0 ? Math.min(remainingMs, SECOND_MS) : SECOND_MS);
    }
  }

  function updateAnswer(questionId: string, update: (answer: Answer, now: Date) => Answer): void {
    const now = checkDeadline();
    if (getPhase(store.getState()) === 'answering') {
      store.setState(({ queue }) => ({
        queue: enqueueUpdate(queue, questionId, startedAt, answer => update(answer, now)),
      }));
    }
  }

  function closeQuestion(): void {
    const questionId = visitTimer.endVisit();
    if (questionId !== undefined) {
      updateAnswer(questionId, recordFirstChoice);
    }
  }

  function openQuestion(questionId: string): void {
    closeQuestion();
    // Returning to the app on the same question continues its visit.
    if (questionId !== store.getState().header.lastQuestionId) {
      updateAnswer(questionId, (answer, now) => {
        const offsetMs = Math.max(now.getTime() - Date.parse(startedAt), 0);
        return { ...answer, visits: [...(answer.visits ?? []), offsetMs] };
      });
      store.setState(({ header }) => ({ header: { ...header, lastQuestionId: questionId } }));
    }
    visitTimer.startVisit(questionId);
  }

  pollDeadline();
  startAttemptWriter(environment, storage, store);
  const sender = startAttemptSender(environment, getClient, store);

  return {
    id,
    testId,
    startedAt,
    deadline,
    store,
    openQuestion,
    closeQuestion,
    setValue(question, value) {
      updateAnswer(question.id, (answer, now) => {
        const changed = setAnswerValue(answer, value, now);
        // The other types take several taps, so their first choice is recorded on closing.
        return question.type === 'single' ? recordFirstChoice(changed) : changed;
      });
    },
    clearValue(questionId) {
      updateAnswer(questionId, (answer, now) =>
        // Clearing a blank must not erase an answer that only another phone has seen.
        answer.value === null ? answer : setAnswerValue(answer, null, now),
      );
    },
    toggleMark(questionId) {
      updateAnswer(questionId, (answer, now) => setAnswerMarked(answer, !answer.marked, now));
    },
    submitAttempt() {
      closeQuestion();
      const now = checkDeadline();
      if (getPhase(store.getState()) === 'answering') {
        store.setState(({ header }) => ({ header: stampSubmit(header, now.getTime()) }));
        sender.skipBackoff();
      }
    },
    resumeSync() {
      checkDeadline();
      store.setState({ isStale: true });
      sender.skipBackoff();
    },
    mergeAttempt(serverAttempt) {
      store.setState(state => applyServerAttempt(state, serverAttempt, clock.getTimeMs()));
    },
  };
}
