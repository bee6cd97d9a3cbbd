import { LEADERBOARD_SIZE, type Leaderboard } from '@ankpath/core/contract/series';
import type { UseQueryResult } from '@tanstack/react-query';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import { LeaderboardRow } from './LeaderboardRow';
import { NameSwitch } from './NameSwitch';

const VIEWS = ['top', 'around'] as const;

interface LeaderboardPageProps {
  title: string;
  query: UseQueryResult<Leaderboard>;
  scoreHeading: string;
  formatScore: (score: number) => string;
  emptyMessage: string;
  /** Shown above the entries. */
  children: ReactNode;
}

export function LeaderboardPage({
  title,
  query,
  scoreHeading,
  formatScore,
  emptyMessage,
  children,
}: LeaderboardPageProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('top');
  const { data: board, error, refetch } = query;
  const listHeader = board && (
    <>
      {children}
      <NameSwitch />
      {board.around.length > 0 && (
        <SegmentedTabs
          options={VIEWS.map(value => ({
            value,
            label: t(`series.leaderboard.${value}`, { size: LEADERBOARD_SIZE }),
          }))}
          value={view}
          onChange={setView}
        />
      )}
      {board.rankedCount > 0 && (
        <Row>
          <Text variant="caption" color="textMuted" grow>
            {t('results.rankAmong', { total: formatNumber(board.rankedCount) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {scoreHeading}
          </Text>
        </Row>
      )}
    </>
  );
  // Entries are anonymous, so their index is their only key.
  const rows = board?.[view].map((entry, index) => ({ entry, key: `${view}-${index}` }));
  return (
    <ListPage
      title={title}
      subtitle={board?.title}
      listHeader={listHeader}
      query={{ data: rows, error, refetch }}
      getKey={row => row.key}
      renderItem={({ entry }) => (
        <LeaderboardRow entry={entry} scoreText={formatScore(entry.score)} />
      )}
      empty={{ icon: Trophy, message: emptyMessage }}
    />
  );
}
