import type { Ranking, ResultTest } from '@ankpath/core/contract/results';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatPercentile, formatRank } from '../../utils/formatResults';

interface RanksCardProps {
  test: ResultTest;
  ranking: Ranking;
}

export function RanksCard({ test, ranking }: RanksCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standings = [
    { ...ranking, id: test.id, title: t(`results.ranks.${test.scope}`) },
    ...ranking.groups.map(group => ({
      ...group,
      title: t(`results.ranks.${group.kind}`, { name: group.name }),
    })),
  ];
  return (
    <Card title={t('results.ranks.title')}>
      {standings.map(standing => (
        <ListRow
          key={standing.id}
          title={standing.title}
          subtitle={t('results.percentileValue', {
            percentile: formatPercentile(standing.percentile),
          })}
          badge={<Text weight="bold">{formatRank(standing)}</Text>}
        />
      ))}
      {test.scope === 'national' && (
        <Button
          label={t('results.ranks.leaderboard')}
          variant="outline"
          icon={Trophy}
          onPress={() => navigation.navigate('Leaderboard', { testId: test.id })}
        />
      )}
    </Card>
  );
}
