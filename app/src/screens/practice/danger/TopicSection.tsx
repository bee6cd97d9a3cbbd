import type { TopicStat } from '@ankpath/core/contract/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { usePractiseTopic } from '../usePractiseTopic';

const COLLAPSED_TOPIC_COUNT = 5;

interface TopicSectionProps<Topic> {
  title: string;
  introduction: string;
  topics: Topic[];
  describeTopic: (topic: Topic) => string;
  renderBadge: (topic: Topic) => ReactElement;
}

/** A card of topics, each of which opens practice. */
export function TopicSection<Topic extends TopicStat>({
  title,
  introduction,
  topics,
  describeTopic,
  renderBadge,
}: TopicSectionProps<Topic>): ReactElement | null {
  const { t } = useTranslation();
  const practiseTopic = usePractiseTopic();
  const [isExpanded, setIsExpanded] = useState(false);
  if (topics.length === 0) {
    return null;
  }
  const shownTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <Card title={title} accessibilityLabel={title}>
      <Text variant="caption" color="textMuted">
        {introduction}
      </Text>
      {shownTopics.map(topic => (
        <ListRow
          key={topic.topicId}
          title={topic.topicName}
          subtitle={describeTopic(topic)}
          badge={renderBadge(topic)}
          onPress={() => practiseTopic(topic)}
        />
      ))}
      {shownTopics.length < topics.length && (
        <Button
          variant="outline"
          label={t('practice.danger.showAll', { count: topics.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
