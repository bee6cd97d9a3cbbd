import type { DailyRating } from '@ankpath/core/contract/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../utils/formatTime';

export function RatingHistoryCard({ ratings }: { ratings: DailyRating[] }): ReactElement {
  const { t } = useTranslation();
  const title = t('progress.rating.title');
  return (
    <Card title={title}>
      <Text variant="caption" color="textMuted">
        {t('progress.rating.intro')}
      </Text>
      <LineChart
        label={title}
        xLabels={ratings.map(({ date }) => formatShortDate(date))}
        series={[{ label: title, color: 'caution', values: ratings.map(({ rating }) => rating) }]}
        domain={[0, 100]}
      />
    </Card>
  );
}
