import type { Review, ReviewQuestion } from '@ankpath/core/contract/results';
import Bookmark from 'lucide-react-native/icons/bookmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QuestionView } from '../../../components/QuestionView';
import { StatRow, type Stat } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { formatNumber, formatPercent } from '../../../utils/formatNumber';
import { formatAnswerValue, formatQuestionLabel } from '../../../utils/formatResults';
import { formatDateTime, formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { ChallengeButton } from '../../challenges/ChallengeButton';
import { CorrectionNotice } from '../CorrectionNotice';
import { OutcomeBadge } from '../OutcomeBadge';
import { getShownOutcome } from './reviewFilter';

interface ReviewedQuestionProps {
  review: Review;
  question: ReviewQuestion;
  hasAttempt: boolean;
}

function QuestionStats({ review, question, hasAttempt }: ReviewedQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = question;
  const stats: Stat[] = [];
  if (hasAttempt) {
    stats.push({ value: formatDuration(question.timeSec), label: t('results.review.yourTime') });
  }
  if (feedback) {
    stats.push({ value: formatDuration(feedback.parTimeSec), label: t('results.review.parTime') });
  }
  if (feedback && feedback.correctCount !== null) {
    stats.push({
      value: formatPercent((100 * feedback.correctCount) / review.comparedCount),
      label: t('results.review.gotItRight', { total: formatNumber(review.comparedCount) }),
    });
  }
  return (
    <Card>
      <StatRow stats={stats} />
      {feedback && feedback.firstChoice !== null && (
        <IconText icon={Repeat}>
          {t('results.review.firstChoice', { answer: formatAnswerValue(feedback.firstChoice) })}
        </IconText>
      )}
    </Card>
  );
}

export function ReviewedQuestion(props: ReviewedQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { review, question, hasAttempt } = props;
  const { feedback } = question;
  const textScale = usePreferencesStore(state => state.questionTextScale);
  const label = formatQuestionLabel(review.sections, review.questions.indexOf(question));
  const lossName =
    hasAttempt && feedback?.lossClass && t(`results.lossClasses.${feedback.lossClass}`);
  return (
    <>
      <Column gap="none">
        <Row wrap>
          <Text role="heading" variant="subheading" grow>
            {label}
          </Text>
          {question.marked && (
            <Badge tone="marked" icon={Bookmark} label={t('results.review.filters.marked')} />
          )}
          {hasAttempt && (
            <OutcomeBadge outcome={getShownOutcome(question)} marks={feedback?.marks} />
          )}
        </Row>
        {feedback && (
          <Text variant="caption" color="textMuted">
            {joinDetails(feedback.topicName, lossName)}
          </Text>
        )}
      </Column>
      {feedback?.corrections.map(correction => (
        <CorrectionNotice
          key={correction.correctionId}
          correction={correction}
          questionLabel={label}
          showsMarks={hasAttempt}
        />
      ))}
      <QuestionView
        question={question}
        glyphs={review.glyphs}
        value={question.value}
        textScale={textScale}
        feedback={feedback ?? undefined}
      />
      {!feedback && (
        <Notice
          icon={LockKeyhole}
          message={
            review.areSolutionsOut
              ? t('results.review.inActiveTest')
              : t('results.review.solutionsAt', { time: formatDateTime(review.solutionsAt) })
          }
        />
      )}
      <QuestionStats {...props} />
      {feedback && <ChallengeButton questionId={question.id} testId={review.testId} />}
    </>
  );
}
