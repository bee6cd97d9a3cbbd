import { getMasteryBand } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { ChapterLinks } from '../ChapterLinks';
import { describeMastery } from '../topicText';
import { usePractiseTopic } from '../usePractiseTopic';
import { BAND_TONES, type ChapterMastery } from './masteryMap';

interface ChapterSheetProps {
  chapter: ChapterMastery;
  onClose: () => void;
}

export function ChapterSheet({ chapter, onClose }: ChapterSheetProps): ReactElement {
  const { t } = useTranslation();
  const practiseTopic = usePractiseTopic();

  function startSession(topicId?: string): void {
    onClose();
    practiseTopic({ chapterId: chapter.id, topicId });
  }

  return (
    <Sheet
      visible
      title={chapter.name}
      onClose={onClose}
      footer={
        <Row wrap>
          <ChapterLinks chapterId={chapter.id} onNavigate={onClose} />
          <Button grow label={t('practice.topic.practise')} onPress={() => startSession()} />
        </Row>
      }
    >
      {chapter.topics.map(topic => {
        const stat = chapter.topicStats.find(({ topicId }) => topicId === topic.id);
        const counts = { attempted: stat?.attempted ?? 0, correct: stat?.correct ?? 0 };
        return (
          <ListRow
            key={topic.id}
            title={topic.name}
            subtitle={counts.attempted > 0 ? t('practice.topic.rightOf', counts) : undefined}
            badge={
              <Badge tone={BAND_TONES[getMasteryBand(counts)]} label={describeMastery(counts)} />
            }
            onPress={() => startSession(topic.id)}
          />
        );
      })}
    </Sheet>
  );
}
