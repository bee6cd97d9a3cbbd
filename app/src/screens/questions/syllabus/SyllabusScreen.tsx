import { CLASS_LEVELS } from '@ankpath/core/contract/syllabus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/navigation';
import { toSyllabusOptions } from '../../../utils/syllabus';
import { ChapterSheet } from './ChapterSheet';

export function SyllabusScreen({ navigation }: ScreenProps<'Syllabus'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useSyllabus();
  const [subjectId, setSubjectId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const subjects = query.data?.subjects ?? [];
  const subject = subjects.find(candidate => candidate.id === subjectId) ?? subjects[0];

  function renderClass(level: number): ReactElement | null {
    const chapters = subject?.chapters.filter(chapter => chapter.classLevel === level) ?? [];
    return chapters.length === 0 ? null : (
      <Card key={level} title={t('questions.classLevel', { level })}>
        {chapters.map(({ id, name, topics }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('questions.syllabus.topicCount', { count: topics.length })}
            onPress={() => navigation.navigate('SyllabusChapter', { chapterId: id })}
          />
        ))}
      </Card>
    );
  }

  return (
    <Page
      title={t('questions.syllabus.title')}
      onRefresh={query.refetch}
      toolbar={
        subject && (
          <SegmentedTabs
            options={toSyllabusOptions(subjects)}
            value={subject.id}
            onChange={setSubjectId}
          />
        )
      }
      footer={
        isAdmin &&
        subject && (
          <Button
            icon={Plus}
            label={t('questions.syllabus.addChapter')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryState
        query={query}
        isEmpty={() => !subject?.chapters.length}
        empty={{ message: t('questions.syllabus.empty') }}
      >
        {() => CLASS_LEVELS.map(renderClass)}
      </QueryState>
      {isAdding && subject && (
        <ChapterSheet subjectId={subject.id} onClose={() => setIsAdding(false)} />
      )}
    </Page>
  );
}
