import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/navigation';
import { findSyllabusPath } from '../../../utils/syllabus';
import { ChapterSheet } from './ChapterSheet';
import { TopicCard } from './TopicCard';
import { TopicSheet } from './TopicSheet';

export function ChapterScreen({ route }: ScreenProps<'SyllabusChapter'>): ReactElement {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const query = useSyllabus();
  const [openSheet, setOpenSheet] = useState<'chapter' | 'topic' | null>(null);
  const { subject, chapter } = findSyllabusPath(query.data?.subjects ?? [], chapterId);
  const canEdit = useCurrentUser().role === 'admin' && chapter !== undefined;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Page
      title={chapter?.name ?? t('questions.fields.chapter')}
      subtitle={subject?.name}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('questions.syllabus.editChapter')}
            onPress={() => setOpenSheet('chapter')}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('questions.syllabus.addTopic')}
            onPress={() => setOpenSheet('topic')}
          />
        )
      }
    >
      {chapter && (
        <Row gap="xs" wrap>
          <Badge label={t('questions.classLevel', { level: chapter.classLevel })} />
          {chapter.streams.map(stream => (
            <Badge key={stream} tone="info" label={t(`common.streams.${stream}`)} />
          ))}
        </Row>
      )}
      <QueryState
        query={query}
        isEmpty={() => !chapter?.topics.length}
        empty={{ message: t('questions.syllabus.noTopics') }}
      >
        {() =>
          chapter?.topics.map(topic => (
            <TopicCard key={topic.id} chapterId={chapterId} topic={topic} canRename={canEdit} />
          ))
        }
      </QueryState>
      {openSheet === 'chapter' && subject && (
        <ChapterSheet subjectId={subject.id} chapter={chapter} onClose={closeSheet} />
      )}
      {openSheet === 'topic' && <TopicSheet chapterId={chapterId} onClose={closeSheet} />}
    </Page>
  );
}
