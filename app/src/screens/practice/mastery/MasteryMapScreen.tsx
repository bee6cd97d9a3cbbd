import { getMasteryBand, type MasteryBand } from '@ankpath/core/rules/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { combineQueries } from '../../../hooks/queries/combineQueries';
import { useTopicStats } from '../../../hooks/queries/useStats';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { ChapterSheet } from './ChapterSheet';
import { ChapterTile } from './ChapterTile';
import { buildMasteryMap, type ChapterMastery, type SubjectMastery } from './masteryMap';

const BANDS: MasteryBand[] = ['strong', 'fair', 'weak', 'untouched'];

function MasteryMap({ subjects }: { subjects: SubjectMastery[] }): ReactElement {
  const { t } = useTranslation();
  const [subjectId, setSubjectId] = useState<string>();
  const [openChapter, setOpenChapter] = useState<ChapterMastery | null>(null);
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  if (!subject) {
    return <EmptyState message={t('practice.mastery.empty')} />;
  }
  const bandCounts = BANDS.map(band => ({
    label: t(`practice.mastery.bands.${band}`),
    value: String(subject.chapters.filter(chapter => getMasteryBand(chapter) === band).length),
  }));
  return (
    <>
      <SegmentedTabs
        options={subjects.map(({ id, name }) => ({ value: id, label: name }))}
        value={subject.id}
        onChange={setSubjectId}
      />
      <Card variant="ink">
        <StatRow stats={bandCounts} onInk />
      </Card>
      <Text variant="caption" color="textMuted">
        {t('practice.mastery.legend')}
      </Text>
      <Row align="stretch" wrap>
        {subject.chapters.map(chapter => (
          <ChapterTile key={chapter.id} chapter={chapter} onPress={() => setOpenChapter(chapter)} />
        ))}
      </Row>
      {openChapter && <ChapterSheet chapter={openChapter} onClose={() => setOpenChapter(null)} />}
    </>
  );
}

export function MasteryMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { stream } = useCurrentUser();
  const query = combineQueries({ syllabus: useSyllabus(), topicStats: useTopicStats() });
  return (
    <Page title={t('practice.mastery.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ syllabus, topicStats }) => (
          <MasteryMap subjects={buildMasteryMap(syllabus.subjects, topicStats.items, stream)} />
        )}
      </QueryState>
    </Page>
  );
}
