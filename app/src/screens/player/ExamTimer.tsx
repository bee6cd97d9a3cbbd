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
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';

/** Most urgent first. */
const WARNINGS = [
  { minutes: 1, tone: 'wrong' },
  { minutes: 10, tone: 'caution' },
] as const;
const WARNING_DURATION_MS = 15 * SECOND_MS;

function useLatestWarning(deadline: string): (typeof WARNINGS)[number] | undefined {
  const index = useClockValue(nowMs =>
    WARNINGS.findIndex(({ minutes }) => Date.parse(deadline) - nowMs <= minutes * MINUTE_MS),
  );
  return WARNINGS[index];
}

export function ExamTimer({ deadline }: { deadline: string }): ReactElement {
  const { colors } = useTheme();
  const warning = useLatestWarning(deadline);
  const backgroundColor = warning ? colors.tones[warning.tone].fill : colors.ink;
  return (
    <Row style={[styles.timer, { backgroundColor }]}>
      <Icon icon={Timer} size={18} color={warning ? 'onFill' : 'gold'} />
      <Countdown endsAt={deadline} variant="subheading" color="onInk" />
    </Row>
  );
}

/** A line that shows briefly at each warning time. It takes no tap to dismiss. */
export function TimeWarning({ deadline }: { deadline: string }): ReactElement | null {
  const { t } = useTranslation();
  const warning = useLatestWarning(deadline);
  const hideAtMs = Date.parse(deadline) - (warning?.minutes ?? 0) * MINUTE_MS + WARNING_DURATION_MS;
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
