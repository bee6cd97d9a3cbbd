import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSeriesLeaderboard } from '../../hooks/queries/useSeries';
import type { ScreenProps } from '../../types/navigation';
import { formatPercentile } from '../../utils/formatResults';
import { LeaderboardPage } from './LeaderboardPage';

export function SeriesLeaderboardScreen({ route }: ScreenProps<'SeriesLeaderboard'>): ReactElement {
  const { t } = useTranslation();
  const query = useSeriesLeaderboard(route.params.seriesId);
  return (
    <LeaderboardPage
      title={t('series.leaderboard.seriesTitle')}
      query={query}
      scoreHeading={t('series.meanPercentile')}
      formatScore={formatPercentile}
      emptyMessage={t('series.leaderboard.noRanks')}
    >
      <Text>{t('series.leaderboard.seriesRule')}</Text>
      {query.data?.isUpdating && <Notice message={t('series.updating')} />}
    </LeaderboardPage>
  );
}
