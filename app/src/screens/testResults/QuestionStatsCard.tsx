import type { GlyphTable } from '@ankpath/core/contract/richText';
import type { QuestionResult, SuspectKey } from '@ankpath/core/contract/testResults';
import { formatAnswerKey, getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QuestionView } from '../../components/QuestionView';
import { RichText } from '../../components/RichText';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { formatAnswerValue } from '../../utils/formatResults';
import { formatDuration } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { CorrectKeyButton } from '../challenges/CorrectKeyButton';

const LOW_ACCURACY_PERCENT = 30;
const HIGH_ACCURACY_PERCENT = 60;

export interface LabelledQuestion extends QuestionResult {
  label: string;
  axisLabel: string;
  /** Of all finished attempts, blanks included. */
  correctPercent: number;
}

interface QuestionStatsCardProps {
  question: LabelledQuestion;
  glyphs: GlyphTable;
  attemptCount: number;
  suspectKey?: SuspectKey;
  testId: string;
  canCorrectKey: boolean;
}

export function getAccuracyTone(correctPercent: number): Tone {
  if (correctPercent < LOW_ACCURACY_PERCENT) {
    return 'wrong';
  }
  return correctPercent < HIGH_ACCURACY_PERCENT ? 'caution' : 'right';
}

function OptionCounts({ question, attemptCount }: QuestionStatsCardProps): ReactElement {
  const { t } = useTranslation();
  const keyParts = question.accepted.flat();
  return (
    <Row align="flex-end">
      {question.optionCounts.map((count, index) => {
        const letter = getOptionLetter(index);
        const tone = keyParts.includes(index) ? 'right' : 'neutral';
        return (
          <Column key={letter} gap="xs" grow>
            <Text variant="caption" weight="semibold" color={tone}>
              {`${letter}: ${formatNumber(count)}`}
            </Text>
            <ProgressBar
              fraction={count / attemptCount}
              label={t('testResults.questions.optionShare', { letter })}
              color={tone}
            />
          </Column>
        );
      })}
    </Row>
  );
}

export function QuestionStatsCard(props: QuestionStatsCardProps): ReactElement {
  const { t } = useTranslation();
  const { question, glyphs, attemptCount, suspectKey, testId, canCorrectKey } = props;
  const { label, dropped, correctPercent, meanTimeSec } = question;
  const [isOpen, setIsOpen] = useState(false);
  const hasAccuracy = attemptCount > 0 && !dropped;
  const details = joinDetails(
    !dropped &&
      t('testResults.questions.key', {
        key: question.accepted.map(formatAnswerKey).join(t('results.correction.or')),
      }),
    hasAccuracy &&
      t('results.outcomeCounts', {
        correctCount: formatNumber(question.correctCount),
        wrongCount: formatNumber(question.wrongCount),
        blankCount: formatNumber(question.blankCount),
      }),
  );
  const meanTime =
    meanTimeSec !== null &&
    t('testResults.questions.meanTime', { time: formatDuration(meanTimeSec) });
  const droppedBadge = <Badge tone="teal" label={t('results.outcomes.dropped')} />;
  const accuracyBadge = hasAccuracy && (
    <Badge
      tone={getAccuracyTone(correctPercent)}
      label={t('testResults.questions.right', { percent: formatPercent(correctPercent) })}
    />
  );

  return (
    <Card accessibilityLabel={label}>
      <CardHeading
        title={label}
        subtitle={question.topicName}
        badge={dropped ? droppedBadge : accuracyBadge}
      />
      <RichText document={question.stem} glyphs={glyphs} size="small" />
      {attemptCount > 0 && question.optionCounts.length > 0 && <OptionCounts {...props} />}
      <Text variant="caption" color="textMuted">
        {details}
      </Text>
      {meanTime && <IconText icon={Clock}>{meanTime}</IconText>}
      {suspectKey && (
        <Notice
          tone="caution"
          message={t('testResults.suspect.detail', {
            agreeing: formatNumber(suspectKey.agreeingCount),
            total: formatNumber(suspectKey.topScorerCount),
            answer: formatAnswerValue(suspectKey.value),
          })}
        />
      )}
      <Row wrap>
        <Button
          label={t('testResults.questions.open')}
          variant="outline"
          compact
          onPress={() => setIsOpen(true)}
        />
        {canCorrectKey && (
          <CorrectKeyButton
            testId={testId}
            questionId={question.id}
            variant={suspectKey ? 'primary' : 'outline'}
            compact
          />
        )}
      </Row>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <QuestionView question={question} glyphs={glyphs} feedback={question} />
      </Sheet>
    </Card>
  );
}
