import type { CurrentRating } from '@ankpath/core/contract/stats';
import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { RatingGauge } from './RatingGauge';
import { RatingSheet } from './RatingSheet';

function describeWeekChange(t: TFunction, { rating, weekChange }: CurrentRating): string {
  if (weekChange === 0) {
    return t(rating === 0 ? 'home.rating.notStarted' : 'home.rating.unchanged');
  }
  return t(weekChange > 0 ? 'home.rating.up' : 'home.rating.down', {
    points: Math.abs(weekChange),
  });
}

export function RatingCard({ rating }: { rating: CurrentRating }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const partsText = t('home.rating.parts', {
    tests: formatNumber(rating.testPercent, 0),
    mastery: formatNumber(rating.averageMastery, 0),
    plan: formatNumber(rating.planPercent, 0),
  });
  const changeText = describeWeekChange(t, rating);

  return (
    <>
      <Touchable
        aria-label={`${t('home.rating.label', { rating: rating.rating })}. ${partsText}. ${changeText}`}
        // Without this, Android fades each layer apart on a press, which uncovers the gradient.
        needsOffscreenAlphaCompositing
        onPress={() => setIsSheetOpen(true)}
      >
        <Card variant="ink" style={styles.card}>
          <RatingGauge rating={rating.rating} />
          <Column gap="xs" grow>
            <Row gap="xs">
              <Text variant="subheading" color="onInk" grow>
                {t('home.rating.title')}
              </Text>
              <Icon icon={Info} size={16} color="onInkMuted" />
            </Row>
            <Text variant="caption" color="onInkMuted">
              {partsText}
            </Text>
            <Text variant="caption" weight="bold" color="gold">
              {changeText}
            </Text>
          </Column>
        </Card>
      </Touchable>
      <RatingSheet visible={isSheetOpen} rating={rating} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
  },
});
