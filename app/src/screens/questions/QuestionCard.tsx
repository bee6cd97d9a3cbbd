import type { QuestionSummary } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceMark } from '../../components/ChoiceMark';
import { Row } from '../../components/Layout';
import { RichText } from '../../components/RichText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { QuestionBadges } from './QuestionBadges';

interface QuestionCardProps {
  question: WithGlyphs<QuestionSummary>;
  /** When given, the card is a checkbox. */
  selected?: boolean;
  onPress: () => void;
}

export function QuestionCard({ question, selected, onPress }: QuestionCardProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
    >
      <Card>
        <Row>
          <Text variant="caption" color="textMuted" grow>
            {`${question.subjectName} · ${question.chapterName} · ${question.topicName}`}
          </Text>
          {selected !== undefined && <ChoiceMark kind="checkbox" checked={selected} />}
        </Row>
        <RichText document={question.excerpt} glyphs={question.glyphs} size="small" />
        <QuestionBadges question={question} />
      </Card>
    </Touchable>
  );
}
