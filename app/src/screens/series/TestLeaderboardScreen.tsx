import type { TestLeaderboard } from '@ankpath/core/contract/series';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/StatRow';
import { useTestLeaderboard } from '../../hooks/queries/useSeries';
import type { ScreenProps } from '../../types/navigation';
import { formatNumber } from '../../utils/formatNumber';
import { formatPercentile } from '../../utils/formatResults';
import { LeaderboardPage } from './LeaderboardPage';
import { PercentileTargets } from './PercentileTargets';

function OwnStanding({ board }: { board: TestLeaderboard }): ReactElement | null {
  const { t } = useTranslation();
  const { own, maxScore, rankedCount } = board;
  if (!own) {
    return null;
  }
  const stats = [
    {
      value: formatNumber(own.rank),
      label: t('results.rankAmong', { total: formatNumber(rankedCount) }),
    },
    { value: formatPercentile(own.percentile), label: t('results.percentile') },
    {
      value: formatNumber(own.score),
      label: t('series.leaderboard.scoreOutOf', { maxScore: formatNumber(maxScore) }),
    },
  ];
  return (
    <>
      <Card variant="ink">
        <StatRow onInk stats={stats} />
      </Card>
      <PercentileTargets targets={own.targets} />
    </>
  );
}

export function TestLeaderboardScreen({ route }: ScreenProps<'Leaderboard'>): ReactElement {
  const { t } = useTranslation();
  const query = useTestLeaderboard(route.params.testId);
  const board = query.data;
  const isPending = board?.rankStatus === 'pending';
  return (
    <LeaderboardPage
      title={t('series.leaderboard.title')}
      query={query}
      scoreHeading={t('series.leaderboard.score')}
      formatScore={formatNumber}
      emptyMessage={t(isPending ? 'series.leaderboard.pending' : 'series.leaderboard.noAttempts')}
    >
      {board && <OwnStanding board={board} />}
      {board?.rankStatus === 'provisional' && (
        <Notice message={t('series.leaderboard.provisional')} />
      )}
    </LeaderboardPage>
  );
}
