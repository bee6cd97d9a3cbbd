import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Countdown } from '../../components/Countdown';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { useClockValue } from '../../hooks/useClockValue';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';

/** Most urgent first. */
const WARNINGS = [
  { minutes: 1, tone: 'wrong' },
  { minutes: 10, tone: 'caution' },
] as const;
const WARNING_DURATION_MS = 15 * SECOND_MS;

function useLatestWarning({
  startedAt,
  deadline,
}: LocalAttempt): (typeof WARNINGS)[number] | undefined {
  const deadlineMs = Date.parse(deadline);
  const durationMs = deadlineMs - Date.parse(startedAt);
  // A short test gets only the most urgent warning, or it would show one from its start.
  const warnings = WARNINGS.filter(
    ({ minutes }, index) => index === 0 || minutes * MINUTE_MS < durationMs,
  );
  const latestIndex = useClockValue(nowMs =>
    warnings.findIndex(({ minutes }) => deadlineMs - nowMs <= minutes * MINUTE_MS),
  );
  return warnings[latestIndex];
}

export function ExamTimer({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { colors } = useTheme();
  const warning = useLatestWarning(attempt);
  const backgroundColor = warning ? colors.tones[warning.tone].fill : colors.ink;
  return (
    <Row style={[styles.timer, { backgroundColor }]}>
      <Icon icon={Timer} size={18} color={warning ? 'onFill' : 'gold'} />
      <Countdown endsAt={attempt.deadline} variant="subheading" color="onInk" />
    </Row>
  );
}

/** A line that shows briefly at each warning time. It takes no tap to dismiss. */
export function TimeWarning({ attempt }: { attempt: LocalAttempt }): ReactElement | null {
  const { t } = useTranslation();
  const warning = useLatestWarning(attempt);
  const hideAtMs =
    Date.parse(attempt.deadline) - (warning?.minutes ?? 0) * MINUTE_MS + WARNING_DURATION_MS;
  const isRecent = useClockValue(nowMs => nowMs < hideAtMs);
  if (!warning || !isRecent) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.warning}>
      <IconText icon={Timer} variant="label" color={warning.tone}>
        {t('player.minutesLeft', { count: warning.minutes })}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10, borderRadius: radii.button },
  warning: { alignItems: 'center' },
});
