import type { PracticeOutcome } from '@ankpath/core/contract/practice';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Layout';
import type { Tone } from '../../../theme';

const DOUBLE_TAP_INTERVAL_MS = 350;

const OUTCOME_STYLES: Record<PracticeOutcome, { icon: LucideIcon; color: Tone }> = {
  correct: { icon: CircleCheck, color: 'right' },
  wrong: { icon: CircleX, color: 'wrong' },
  timedOut: { icon: TimerOff, color: 'wrong' },
  blank: { icon: CircleMinus, color: 'neutral' },
};

interface FeedbackFooterProps {
  outcome: PracticeOutcome;
  levelChange: { from: number; to: number } | null;
  /** Set if the button replaces the one just pressed, so a double tap cannot skip the solution. */
  ignoresEarlyPress: boolean;
  isLast: boolean;
  onContinue: () => void;
}

export function FeedbackFooter({
  outcome,
  levelChange,
  ignoresEarlyPress,
  isLast,
  onContinue,
}: FeedbackFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isInert, setIsInert] = useState(ignoresEarlyPress);
  useEffect(() => {
    const timeout = setTimeout(() => setIsInert(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <Row role="status" aria-live="polite" justify="space-between" wrap>
        <IconText {...OUTCOME_STYLES[outcome]} variant="label">
          {t(`practice.session.outcomes.${outcome}`)}
        </IconText>
        {levelChange && levelChange.to > levelChange.from && (
          <Badge
            tone="right"
            icon={TrendingUp}
            label={t('practice.session.levelUp', levelChange)}
          />
        )}
        {levelChange && levelChange.to < levelChange.from && (
          <Badge
            tone="caution"
            icon={TrendingDown}
            label={t('practice.session.levelDown', levelChange)}
          />
        )}
      </Row>
      <Button
        label={t(isLast ? 'practice.session.seeSummary' : 'practice.session.next')}
        trailingIcon={ChevronRight}
        onPress={onContinue}
        style={isInert && styles.inert}
      />
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
