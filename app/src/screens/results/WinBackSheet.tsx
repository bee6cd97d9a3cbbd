import type { Result, TopicLoss } from '@ankpath/core/contract/results';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../utils/formatTime';
import { describeMarksLost } from '../practice/topicText';
import { usePractiseTopic } from '../practice/usePractiseTopic';

interface WinBackSheetProps {
  result: Result;
  onClose: () => void;
}

export function WinBackSheet({
  result: { analysis, attempt },
  onClose,
}: WinBackSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practiseTopic = usePractiseTopic();
  const topics = analysis?.costliestTopics ?? [];
  const [costliestTopic] = topics;

  function openPractice(topic: TopicLoss): void {
    onClose();
    practiseTopic(topic);
  }

  function openDangerAreas(): void {
    onClose();
    navigation.navigate('DangerAreas');
  }

  const footer = costliestTopic ? (
    <Button
      label={t('results.winBack.practise')}
      variant="gold"
      onPress={() => openPractice(costliestTopic)}
    />
  ) : (
    <Button label={t('results.winBack.dangerAreas')} onPress={openDangerAreas} />
  );
  return (
    <Sheet visible title={t('results.winBack.title')} onClose={onClose} footer={footer}>
      <Text>
        {analysis
          ? t(costliestTopic ? 'results.winBack.intro' : 'results.losses.none')
          : t('results.winBack.later', { time: formatDateTime(attempt.solutionsAt) })}
      </Text>
      {topics.map(topic => (
        <ListRow
          key={topic.topicId}
          title={topic.topicName}
          subtitle={topic.chapterName}
          badge={<Badge tone="wrong" label={describeMarksLost(topic.marksLost)} />}
          onPress={() => openPractice(topic)}
        />
      ))}
    </Sheet>
  );
}
