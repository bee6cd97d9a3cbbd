import { SECOND_MS } from '@ankpath/core/rules/time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Countdown } from '../../../components/Countdown';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { useClockValue } from '../../../hooks/useClockValue';
import { CONTROL_HEIGHT } from '../../../theme';

const WARNING_SEC = 10;

interface DrillTimerProps {
  startedAtMs: number;
  timeLimitSec: number;
  onEnd: () => void;
}

export function DrillTimer({ startedAtMs, timeLimitSec, onEnd }: DrillTimerProps): ReactElement {
  const { t } = useTranslation();
  const endMs = startedAtMs + timeLimitSec * SECOND_MS;
  const remainingSec = useClockValue(nowMs => Math.ceil((endMs - nowMs) / SECOND_MS));
  const color = remainingSec <= WARNING_SEC ? 'wrong' : 'text';
  return (
    <Row grow style={styles.timer}>
      <Icon icon={Timer} color={color} />
      <Countdown endsAt={endMs} variant="subheading" color={color} onEnd={onEnd} />
      <Column grow>
        <ProgressBar
          fraction={remainingSec / timeLimitSec}
          label={t('practice.session.timeLeft')}
          color={color}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ timer: { minHeight: CONTROL_HEIGHT } });
