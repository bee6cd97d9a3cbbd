import type { TestSummary } from '@ankpath/core/contract/tests';
import { getPhase } from '../services/attemptSync/attemptState';
import { selectTestAttempt, useAttemptStore } from '../store/attemptStore';
import { useClockValue } from './useClockValue';

/** `sending`: the attempt has ended on this phone, and the server has not confirmed it. */
export type TestAvailability = 'locked' | 'open' | 'inProgress' | 'sending' | 'finished' | 'missed';

export function canAnswerTest(availability: TestAvailability): boolean {
  return availability === 'open' || availability === 'inProgress';
}

/** What the server's summary implies at `nowMs`, which can be long after it was fetched. */
export function getTestAvailability(test: TestSummary, nowMs: number): TestAvailability {
  const { attempt, startAt, endAt } = test;
  if (attempt) {
    const isInProgress = attempt.status === 'inProgress' && nowMs < Date.parse(attempt.deadline);
    return isInProgress ? 'inProgress' : 'finished';
  }
  if (nowMs < Date.parse(startAt)) {
    return 'locked';
  }
  return nowMs < Date.parse(endAt) ? 'open' : 'missed';
}

export function useTestAvailability(test: TestSummary): TestAvailability {
  const availability = useClockValue(nowMs => getTestAvailability(test, nowMs));
  const localPhase = useAttemptStore(state => {
    const attempt = selectTestAttempt(state, test.id);
    return attempt && getPhase(attempt.store.getState());
  });
  switch (localPhase) {
    case undefined:
      return availability;
    case 'answering':
      return 'inProgress';
    case 'finished':
      return 'finished';
    default:
      return 'sending';
  }
}
