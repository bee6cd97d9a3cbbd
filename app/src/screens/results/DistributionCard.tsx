import type { ScoreBucket, ScoreDistribution } from '@ankpath/core/contract/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { formatNumber } from '../../utils/formatNumber';

interface DistributionCardProps {
  title: string;
  distribution: ScoreDistribution;
  ownScore?: number;
}

export function DistributionCard({
  title,
  distribution,
  ownScore,
}: DistributionCardProps): ReactElement {
  const { t } = useTranslation();
  const { buckets, average, top, highestScore } = distribution;
  const ownIndex = buckets.findIndex(
    bucket => ownScore !== undefined && ownScore <= bucket.maxScore,
  );

  function describeBucket({ minScore, maxScore }: ScoreBucket): string {
    const bounds = { min: formatNumber(minScore), max: formatNumber(maxScore) };
    return t(
      minScore === maxScore ? 'results.standing.exactScore' : 'results.standing.scoreRange',
      bounds,
    );
  }

  return (
    <Card title={title}>
      <BarChart
        label={t('results.standing.chart')}
        compact={ownScore !== undefined}
        bars={buckets.map(bucket => ({
          label: formatNumber(bucket.minScore),
          title: describeBucket(bucket),
          value: bucket.attemptCount,
        }))}
        highlight={ownIndex < 0 ? undefined : { index: ownIndex, label: t('results.you') }}
      />
      <StatRow
        stats={[
          { value: formatNumber(average.score, 1), label: t('results.average') },
          { value: formatNumber(top.score, 1), label: t('results.topAverage') },
          { value: formatNumber(highestScore), label: t('results.highest') },
        ]}
      />
    </Card>
  );
}
