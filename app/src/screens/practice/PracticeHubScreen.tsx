import type { StudyOverview } from '@ankpath/core/contract/stats';
import { countCorrectToClear } from '@ankpath/core/rules/topics';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useStudyOverview } from '../../hooks/queries/useStats';
import type { TabScreenProps } from '../../types/navigation';
import { MistakesRow } from './MistakesRow';
import { ModeTiles } from './ModeTiles';
import { usePractiseTopic } from './usePractiseTopic';

function SuggestionCard({ overview }: { overview: StudyOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practiseTopic = usePractiseTopic();
  const [topic] = overview.topDanger;
  return topic ? (
    <Card variant="ink" title={topic.topicName}>
      <Text color="onInkMuted">
        {t('practice.hub.costliestTopic', { count: countCorrectToClear(topic.lastResults) })}
      </Text>
      <Button
        variant="gold"
        label={t('practice.hub.practiseNow')}
        onPress={() => practiseTopic(topic)}
      />
    </Card>
  ) : (
    <Card variant="ink" title={t('practice.hub.adaptiveTitle')}>
      <Text color="onInkMuted">{t('practice.hub.adaptiveMessage')}</Text>
      <Button
        variant="gold"
        label={t('practice.hub.chooseChapter')}
        onPress={() => navigation.navigate('PracticeSetup')}
      />
    </Card>
  );
}

export function PracticeHubScreen({ navigation }: TabScreenProps<'PracticeTab'>): ReactElement {
  const { t } = useTranslation();
  const query = useStudyOverview();
  const dangerCount = query.data?.dangerCount ?? 0;
  return (
    <Page title={t('common.tabs.practice')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={<Skeleton cardCount={1} />}
        offlineMessage={t('practice.offline')}
      >
        {overview => <SuggestionCard overview={overview} />}
      </QueryState>
      <Card>
        <ListRow
          leading={<IconDisc icon={TriangleAlert} tone="caution" />}
          title={t('practice.danger.title')}
          subtitle={
            dangerCount > 0
              ? t('practice.hub.dangerCount', { count: dangerCount })
              : t('practice.hub.dangerHint')
          }
          onPress={() => navigation.navigate('DangerAreas')}
        />
        <MistakesRow dueCount={query.data?.dueMistakeCount} />
        <ListRow
          leading={<IconDisc icon={LayoutGrid} tone="info" />}
          title={t('practice.mastery.title')}
          subtitle={t('practice.hub.masteryHint')}
          onPress={() => navigation.navigate('MasteryMap')}
        />
      </Card>
      <SectionHeading title={t('practice.hub.modes')} />
      <ModeTiles />
      <Button
        variant="plain"
        icon={Flag}
        label={t('practice.hub.myChallenges')}
        onPress={() => navigation.navigate('MyChallenges')}
      />
    </Page>
  );
}
