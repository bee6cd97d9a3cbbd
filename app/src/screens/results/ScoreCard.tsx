import type { Result } from '@ankpath/core/contract/results';
import { getTestSolutionsAt } from '@ankpath/core/rules/release';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { formatAccuracy, formatPercentile, NO_FIGURE } from '../../utils/formatResults';
import { formatTime } from '../../utils/formatTime';
import { ScoreText } from './ScoreText';

export function ScoreCard({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const { test, summary, ranking, rankStatus } = result;
  const rankStat = ranking
    ? {
        value: formatNumber(ranking.rank),
        label: t('results.rankAmong', { total: formatNumber(ranking.rankedCount) }),
      }
    : { value: t('results.pending'), label: t('results.rank') };
  const percentile = ranking ? formatPercentile(ranking.percentile) : NO_FIGURE;
  const finalAt = getTestSolutionsAt({ endAt: new Date(test.endAt) });
  return (
    <Card variant="ink" accessibilityLabel={t('results.score')}>
      <ScoreText score={summary.score} suffix={`/ ${formatNumber(summary.maxScore)}`} />
      <StatRow
        onInk
        stats={[
          rankStat,
          { value: percentile, label: t('results.percentile') },
          { value: formatAccuracy(summary.accuracy), label: t('results.accuracy') },
        ]}
      />
      {rankStatus === 'provisional' && (
        <Text variant="caption" color="gold" align="center">
          {t('results.provisional', { time: formatTime(finalAt) })}
        </Text>
      )}
    </Card>
  );
}
