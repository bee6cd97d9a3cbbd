import type { RankStatus } from '@ankpath/core/contract/attempts';
import type { ParticipationStatus, TestResults } from '@ankpath/core/contract/testResults';
import { useClockValue } from '../../hooks/useClockValue';
import type { Tone } from '../../theme';

/** A rank status is the phase of a closed test. */
type TestPhase = 'upcoming' | 'open' | RankStatus;

export const PHASE_TONES: Record<TestPhase, Tone> = {
  upcoming: 'neutral',
  open: 'right',
  pending: 'caution',
  provisional: 'caution',
  final: 'neutral',
};

export function useTestPhase({ test, rankStatus }: TestResults): TestPhase {
  return useClockValue(nowMs => {
    if (nowMs < Date.parse(test.startAt)) {
      return 'upcoming';
    }
    return nowMs < Date.parse(test.endAt) ? 'open' : rankStatus;
  });
}

/** Nobody is absent while they can still start. */
export function getStatusLabelKey(
  status: ParticipationStatus,
  phase: TestPhase,
): `testResults.statuses.${ParticipationStatus | 'notStarted'}` {
  const canStart = phase === 'upcoming' || phase === 'open';
  return `testResults.statuses.${status === 'absent' && canStart ? 'notStarted' : status}`;
}
