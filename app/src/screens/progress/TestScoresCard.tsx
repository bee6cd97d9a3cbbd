import type { ProgressTest } from '@ankpath/core/contract/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { LineChart, type LineSeries } from '../../components/LineChart';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatPercent } from '../../utils/formatNumber';
import { formatRank, formatScore } from '../../utils/formatResults';
import { formatShortDate } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const LISTED_TEST_COUNT = 3;

interface TestScoresCardProps {
  tests: ProgressTest[];
  onOpenResult: (attemptId: string) => void;
}

export function TestScoresCard({ tests, onOpenResult }: TestScoresCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('progress.scores.title');
  if (tests.length === 0) {
    return (
      <Card title={title}>
        <Text color="textMuted">{t('progress.scores.empty')}</Text>
      </Card>
    );
  }
  const series: LineSeries[] = [
    {
      label: t('results.you'),
      values: tests.map(({ score, maxScore }) => (100 * score) / maxScore),
    },
  ];
  if (tests.some(test => test.comparison)) {
    series.push({
      label: t('results.average'),
      color: 'neutral',
      values: tests.map(
        ({ comparison, maxScore }) => comparison && (100 * comparison.averageScore) / maxScore,
      ),
    });
  }
  return (
    <Card title={title}>
      <LineChart
        label={title}
        xLabels={tests.map(test => formatShortDate(test.submittedAt))}
        pointTitles={tests.map(test => test.title)}
        series={series}
        domain={[0, 100]}
        formatValue={formatPercent}
      />
      <Divider />
      {tests
        .slice(-LISTED_TEST_COUNT)
        .reverse()
        .map(test => (
          <ListRow
            key={test.attemptId}
            title={test.title}
            subtitle={joinDetails(
              formatShortDate(test.submittedAt),
              test.comparison
                ? t('progress.scores.rank', { rank: formatRank(test.comparison) })
                : t('progress.scores.rankPending'),
            )}
            badge={<Text weight="bold">{formatScore(test)}</Text>}
            onPress={() => onOpenResult(test.attemptId)}
          />
        ))}
    </Card>
  );
}
