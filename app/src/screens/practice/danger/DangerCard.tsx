import type { GlyphTable } from '@ankpath/core/contract/richText';
import type { DangerArea } from '@ankpath/core/contract/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Row } from '../../../components/Layout';
import { ChapterLinks } from '../ChapterLinks';
import { LossBadge } from '../LossBadge';
import { formatTopicPath } from '../topicText';
import { usePractiseTopic } from '../usePractiseTopic';
import { LastResults } from './LastResults';
import { Remedy } from './Remedy';
import { TestLosses } from './TestLosses';

interface DangerCardProps {
  area: DangerArea;
  glyphs: GlyphTable;
}

export function DangerCard({ area, glyphs }: DangerCardProps): ReactElement {
  const { t } = useTranslation();
  const practiseTopic = usePractiseTopic();
  return (
    <Card testID="danger-topic">
      <CardHeading
        title={area.topicName}
        subtitle={formatTopicPath(area)}
        badge={<LossBadge topic={area} />}
      />
      <LastResults topic={area} />
      <Remedy area={area} glyphs={glyphs} />
      {area.testLosses.length > 0 && <TestLosses losses={area.testLosses} />}
      <Row wrap>
        <ChapterLinks chapterId={area.chapterId} />
        <Button
          grow
          label={t('practice.topic.practise')}
          accessibilityLabel={`${t('practice.topic.practise')}: ${area.topicName}`}
          onPress={() => practiseTopic(area)}
        />
      </Row>
    </Card>
  );
}
