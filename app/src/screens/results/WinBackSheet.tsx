import type { Result, TopicLoss } from '@ankpath/core/contract/results';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatMarks } from '../../utils/formatResults';
import { formatDateTime } from '../../utils/formatTime';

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
  const topics = analysis?.costliestTopics ?? [];
  const [costliestTopic] = topics;

  function openPractice({ chapterId, topicId }: TopicLoss): void {
    onClose();
    navigation.navigate('PracticeSession', { mode: 'mixed', chapterId, topicId });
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
          trailing={
            <Badge
              tone="wrong"
              label={t('results.winBack.lost', { marks: formatMarks(topic.marksLost) })}
            />
          }
          onPress={() => openPractice(topic)}
        />
      ))}
    </Sheet>
  );
}
