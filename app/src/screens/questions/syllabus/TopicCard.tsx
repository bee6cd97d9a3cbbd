import type { Topic } from '@ankpath/core/contract/syllabus';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { Row } from '../../../components/Layout';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { useRemedy } from '../../../hooks/queries/useSyllabus';
import { TopicSheet } from './TopicSheet';

interface TopicCardProps {
  chapterId: string;
  topic: Topic;
  canRename: boolean;
}

export function TopicCard({ chapterId, topic, canRename }: TopicCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remedy = useRemedy(topic.id);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card title={topic.name} accessibilityLabel={topic.name}>
      <InlineQueryState query={remedy}>
        {({ document, glyphs }) =>
          document.length > 0 ? (
            <Card variant="highlight" title={t('questions.syllabus.remedy')}>
              <RichText document={document} glyphs={glyphs} size="small" />
            </Card>
          ) : (
            <Text color="textMuted">{t('questions.syllabus.noRemedy')}</Text>
          )
        }
      </InlineQueryState>
      <Row wrap>
        <Button
          variant="outline"
          compact
          label={t('questions.syllabus.editRemedy')}
          onPress={() => navigation.navigate('RemedyEditor', { topicId: topic.id })}
        />
        {canRename && (
          <Button
            variant="outline"
            compact
            label={t('questions.syllabus.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Row>
      {isRenaming && (
        <TopicSheet chapterId={chapterId} topic={topic} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}
