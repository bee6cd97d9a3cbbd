import type { SeriesSummary } from '@ankpath/core/contract/series';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { formatPercentile, NO_FIGURE } from '../../utils/formatResults';

/** The content of a series' ink card. */
export function SeriesStats({ series }: { series: SeriesSummary }): ReactElement {
  const { t } = useTranslation();
  const { standing, takenCount, testCount } = series;
  const rank = standing?.rank
    ? {
        value: formatNumber(standing.rank),
        label: t('results.rankAmong', { total: formatNumber(standing.rankedCount) }),
      }
    : { value: NO_FIGURE, label: t('series.seriesRank') };
  const meanPercentile = {
    value: standing ? formatPercentile(standing.meanPercentile) : NO_FIGURE,
    label: t('series.meanPercentile'),
  };
  const taken = {
    value: t('series.takenCount', { takenCount, testCount }),
    label: t('series.taken'),
  };
  return (
    <>
      <StatRow onInk stats={[rank, meanPercentile, taken]} />
      {series.isUpdating && (
        <Text variant="caption" color="gold" align="center">
          {t('series.updating')}
        </Text>
      )}
    </>
  );
}
