import type { TestSummary } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../components/Countdown';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useClockValue } from '../../hooks/useClockValue';
import { formatCountdown, formatMinutes, formatTime } from '../../utils/formatTime';

interface TimeAllowanceProps {
  test: TestSummary;
  isLocked: boolean;
}

/** The time that this student really has, if it is less than the test's duration. */
export function TimeAllowance({ test, isLocked }: TimeAllowanceProps): ReactElement | null {
  const { t } = useTranslation();
  const startMs = Date.parse(test.startAt);
  const endMs = Date.parse(test.endAt);
  const isShortened = useClockValue(
    nowMs => endMs - Math.max(nowMs, startMs) < test.durationMin * MINUTE_MS,
  );

  if (test.attempt) {
    return (
      <Notice icon={Timer} message={t('player.briefing.inProgress')}>
        <Countdown endsAt={test.attempt.deadline} variant="title" />
      </Notice>
    );
  }
  if (!isShortened) {
    return null;
  }
  return (
    <Notice
      tone="caution"
      title={t('player.briefing.shortTimeTitle')}
      message={t('player.briefing.shortTime', {
        time: formatTime(endMs),
        duration: formatMinutes(test.durationMin),
      })}
    >
      {isLocked ? (
        <Text variant="title">{formatCountdown(endMs - startMs)}</Text>
      ) : (
        <Countdown endsAt={endMs} variant="title" />
      )}
    </Notice>
  );
}
