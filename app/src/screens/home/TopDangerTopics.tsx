import type { StudyOverview } from '@ankpath/core/contract/stats';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { LossBadge } from '../practice/LossBadge';
import { describeNoDanger } from '../practice/topicText';
import { usePractiseTopic } from '../practice/usePractiseTopic';

export function TopDangerTopics({ overview }: { overview: StudyOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practiseTopic = usePractiseTopic();
  const openDangerAreas = (): void => navigation.navigate('DangerAreas');
  return (
    <>
      <SectionHeading
        title={t('practice.danger.title')}
        action={{ label: t('common.seeAll'), onPress: openDangerAreas }}
      />
      {overview.dangerCount === 0 ? (
        <Card onPress={openDangerAreas}>
          <Text color="textMuted">{describeNoDanger(overview)}</Text>
        </Card>
      ) : (
        <Card compact>
          {overview.topDanger.map(topic => (
            <ListRow
              key={topic.topicId}
              title={topic.topicName}
              badge={<LossBadge topic={topic} />}
              onPress={() => practiseTopic(topic)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
