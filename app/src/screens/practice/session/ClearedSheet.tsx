import type { TopicStat } from '@ankpath/core/contract/stats';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { createStylesHook, radii, spacing } from '../../../theme';
import { LastResults } from '../danger/LastResults';

const SCALE_IN: CSSAnimationProperties = {
  animationName: {
    '0%': { transform: [{ scale: 0.3 }, { rotate: '-25deg' }] },
    '60%': { transform: [{ scale: 1.2 }, { rotate: '8deg' }] },
    '100%': { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: 600,
  animationTimingFunction: 'ease-out',
};

interface ClearedSheetProps {
  topic: TopicStat;
  onFinish: () => void;
}

/** Opens when it mounts. */
export function ClearedSheet({ topic, onFinish }: ClearedSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <Sheet
      visible={isOpen}
      title={t('practice.celebration.title')}
      onClose={closeSheet}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label={t('practice.celebration.keepPractising')}
            onPress={closeSheet}
          />
          <Button grow label={t('practice.celebration.finish')} onPress={onFinish} />
        </Row>
      }
    >
      <Card variant="ink" style={styles.card}>
        <Animated.View style={[styles.trophy, !isMotionReduced && SCALE_IN]}>
          <Icon icon={Trophy} size={40} color="onGold" />
        </Animated.View>
        <Text variant="heading" color="gold" align="center">
          {topic.topicName}
        </Text>
        <Text color="onInkMuted" align="center">
          {t('practice.celebration.message')}
        </Text>
      </Card>
      <LastResults topic={topic} />
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
  trophy: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.gold },
}));
