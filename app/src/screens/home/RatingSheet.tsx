import type { Rating } from '@ankpath/core/contract/stats';
import { computePartPoints, RATING_WEIGHTS } from '@ankpath/core/rules/rating';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatNumber, formatPercent } from '../../utils/formatNumber';

const PART_NAMES = ['testPercent', 'averageMastery', 'planPercent'] as const;

interface RatingSheetProps {
  visible: boolean;
  rating: Rating;
  onClose: () => void;
}

export function RatingSheet({ visible, rating, onClose }: RatingSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProgress(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'ProgressTab' });
  }

  return (
    <Sheet
      visible={visible}
      title={t('home.rating.label', { rating: rating.rating })}
      onClose={onClose}
      footer={<Button label={t('home.rating.seeProgress')} onPress={openProgress} />}
    >
      <Text color="textMuted">{t('home.rating.introduction')}</Text>
      <Column gap="md">
        {PART_NAMES.map(partName => (
          <Column key={partName} gap="xs">
            <Row>
              <Text variant="label" grow>
                {t(`home.rating.${partName}.name`)} · {formatPercent(rating[partName])}
              </Text>
              <Text variant="label">
                {t('home.rating.points', {
                  points: formatNumber(computePartPoints(rating, partName), 1),
                  maxPoints: RATING_WEIGHTS[partName],
                })}
              </Text>
            </Row>
            <ProgressBar
              fraction={rating[partName] / 100}
              label={t(`home.rating.${partName}.name`)}
              color="amber"
            />
            <Text variant="caption" color="textMuted">
              {t(`home.rating.${partName}.description`)}
            </Text>
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
