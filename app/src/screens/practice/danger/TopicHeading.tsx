import type { TopicStat } from '@ankpath/core/contract/stats';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatTopicPath } from '../topicText';

interface TopicHeadingProps {
  topic: TopicStat;
  badge: ReactNode;
}

export function TopicHeading({ topic, badge }: TopicHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Row>
        <Column gap="none" grow>
          <Text role="heading" variant="subheading">
            {topic.topicName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTopicPath(topic)}
          </Text>
        </Column>
        {!isLargeText && badge}
      </Row>
      {isLargeText && badge ? <Row>{badge}</Row> : null}
    </>
  );
}
