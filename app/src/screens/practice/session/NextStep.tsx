import type {
  PracticeSession,
  PracticeSessionInput,
  SessionSummary,
} from '@ankpath/core/contract/practice';
import type { TopicStat } from '@ankpath/core/contract/stats';
import { isInDanger } from '@ankpath/core/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../types/navigation';
import { ChapterLinks } from '../ChapterLinks';

interface NextStepProps {
  session: PracticeSession;
  summary: SessionSummary;
  isExhausted: boolean;
}

interface Suggestion {
  label: string;
  input: PracticeSessionInput;
}

function suggestDangerTopic(
  t: TFunction,
  { topicName, chapterId, topicId }: TopicStat,
): Suggestion {
  return {
    label: t('practice.nextStep.dangerTopic', { topicName }),
    input: { mode: 'mixed', chapterId, topicId },
  };
}

/** The most useful session comes first. */
function listSuggestions(t: TFunction, { session, summary }: NextStepProps): Suggestion[] {
  const { mode } = session;
  const chapterId = session.chapterId ?? undefined;
  const suggestions: Suggestion[] = [];
  if (summary.roundQuestionCount > 0) {
    suggestions.push({
      label: t(mode === 'mistakes' ? 'practice.mistakes.review' : 'practice.nextStep.anotherRound'),
      input: { mode, chapterId, topicId: session.topicId ?? undefined },
    });
  }
  if (summary.otherTopicQuestionCount > 0) {
    suggestions.push({ label: t('practice.nextStep.wholeChapter'), input: { mode, chapterId } });
  }
  if (!summary.nextDangerTopic) {
    return suggestions;
  }
  const dangerSuggestion = suggestDangerTopic(t, summary.nextDangerTopic);
  const isStillInDanger = summary.topicStat !== null && isInDanger(summary.topicStat);
  return isStillInDanger || mode === 'speed'
    ? [...suggestions, dangerSuggestion]
    : [dangerSuggestion, ...suggestions];
}

export function NextStep(props: NextStepProps): ReactElement {
  const { session, summary, isExhausted } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'PracticeSession'>['navigation']>();
  const suggestions = listSuggestions(t, props);
  return (
    <Card title={t('practice.nextStep.title')}>
      {isExhausted && session.chapterId !== null && summary.roundQuestionCount > 0 && (
        <Text color="textMuted">{t('practice.nextStep.exhausted')}</Text>
      )}
      {suggestions.map(({ label, input }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'gold' : 'outline'}
          label={label}
          onPress={() => navigation.replace('PracticeSession', input)}
        />
      ))}
      {suggestions.length === 0 && (
        <Button
          variant="gold"
          label={t('practice.hub.chooseChapter')}
          onPress={() => navigation.popTo('PracticeSetup')}
        />
      )}
      {session.chapterId !== null && (
        <Row>
          <ChapterLinks chapterId={session.chapterId} grow />
        </Row>
      )}
    </Card>
  );
}
