import type { SeriesDetails } from '@ankpath/core/contract/series';
import { getRequiredTestCount } from '@ankpath/core/rules/series';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { formatShortDate } from '../../utils/formatTime';
import { SeriesStats } from './SeriesStats';

function UnrankedNotice({ series }: { series: SeriesDetails }): ReactElement {
  const { t } = useTranslation();
  const { closedTestCount, standing } = series;
  const message =
    closedTestCount === 0
      ? t('series.noClosedTest')
      : t('series.tooFewTests', {
          requiredCount: getRequiredTestCount(closedTestCount),
          takenCount: standing?.testCount ?? 0,
        });
  return <Notice message={message} />;
}

/** Everything above the calendar's tests. */
export function SeriesOverview({ series }: { series: SeriesDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closedTests = series.tests.filter(test => test.status === 'closed');
  const percentiles = closedTests.map(test => test.attempt?.percentile ?? null);
  return (
    <>
      <Card variant="ink">
        <SeriesStats series={series} />
        {series.closedTestCount > 0 && (
          <Button
            variant="gold"
            icon={Trophy}
            label={t('series.leaderboard.seriesTitle')}
            onPress={() => navigation.navigate('SeriesLeaderboard', { seriesId: series.id })}
          />
        )}
      </Card>
      {!series.standing?.rank && !series.isUpdating && <UnrankedNotice series={series} />}
      {percentiles.some(percentile => percentile !== null) && (
        <Card title={t('series.chartTitle')}>
          <LineChart
            label={t('series.chartTitle')}
            xLabels={closedTests.map(test => formatShortDate(test.startAt))}
            pointTitles={closedTests.map(test => test.title)}
            series={[{ label: t('results.percentile'), values: percentiles }]}
            domain={[0, 100]}
          />
        </Card>
      )}
      <SectionHeading title={t('series.calendar')} />
    </>
  );
}
