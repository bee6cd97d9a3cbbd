import {
  QUESTION_WITHDRAWN_CODE,
  type NextQuestion,
  type PracticeFeedback,
  type PracticeQuestion,
  type PracticeSession,
} from '@ankpath/core/contract/practice';
import { MAX_DIFFICULTY, type AnswerValue } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { isAnswered } from '@ankpath/core/rules/marking';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { QuestionView } from '../../../components/QuestionView';
import { Text } from '../../../components/Text';
import { useSessionQuestion } from '../../../hooks/queries/usePractice';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { hasErrorCode } from '../../../services/api/apiError';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { ChallengeButton } from '../../challenges/ChallengeButton';
import { AnswerFooter } from './AnswerFooter';
import { ClearedSheet } from './ClearedSheet';
import { ClearingProgress } from './ClearingProgress';
import { FailureFooter } from './FailureFooter';
import { FeedbackFooter } from './FeedbackFooter';
import { useAnswerSubmission } from './useAnswerSubmission';

interface QuestionPageProps extends WithGlyphs<NextQuestion> {
  session: PracticeSession;
  title: string;
  question: PracticeQuestion;
  questionIndex: number;
  correctCount: number;
  /** The session ends after this question, even if more are left. */
  isLast: boolean;
  onFeedback: (feedback: PracticeFeedback) => void;
  onNext: () => void;
  onFinish: () => void;
}

export function QuestionPage(props: QuestionPageProps): ReactElement {
  const { session, question, questionIndex, level, isLast, onNext, onFinish } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textScale = usePreferencesStore(state => state.questionTextScale);
  const [value, setValue] = useState<AnswerValue>(null);
  const submission = useAnswerSubmission(session.id, question.id, props.onFeedback);
  const { feedback, error, isSubmitted } = submission;
  // Fetched while the student reads the solution, so that Next shows it at once.
  const nextQuery = useSessionQuestion(session.id, questionIndex + 1, !!feedback && !isLast);
  const glyphs = useMemo(
    () => ({ ...props.glyphs, ...feedback?.glyphs }),
    [props.glyphs, feedback?.glyphs],
  );
  useKeepAwake();

  const isAdaptive = session.mode !== 'mistakes';
  const isUnsent = isSubmitted && !feedback && !hasErrorCode(error, QUESTION_WITHDRAWN_CODE);
  const topicStat = feedback?.topicStat ?? props.topicStat;

  function changeValue(newValue: AnswerValue): void {
    setValue(newValue);
    if (question.type === 'single' && isAnswered(newValue)) {
      submission.submitAnswer(newValue);
    }
  }

  function renderFooter(): ReactElement {
    if (feedback) {
      return (
        <FeedbackFooter
          outcome={feedback.outcome}
          levelChange={isAdaptive ? { from: level, to: feedback.level } : null}
          isLast={isLast || nextQuery.data?.question === null}
          ignoresEarlyPress={question.type !== 'single' || !isAnswered(value)}
          onContinue={isLast ? onFinish : onNext}
        />
      );
    }
    return error ? (
      <FailureFooter error={error} onResend={submission.resendAnswer} onNext={onNext} />
    ) : (
      <AnswerFooter
        questionType={question.type}
        value={value}
        timeLimitSec={session.timeLimitSec}
        submission={submission}
      />
    );
  }

  const levelText = t('practice.session.level', {
    level: feedback?.level ?? level,
    maxLevel: MAX_DIFFICULTY,
  });
  return (
    <Page
      title={props.title}
      subtitle={t('practice.session.position', {
        number: questionIndex + 1,
        correct: props.correctCount,
      })}
      navigationButton="close"
      onBack={isUnsent ? navigation.goBack : onFinish}
      background="plain"
      actions={isAdaptive && <Badge tone="info" label={levelText} />}
      toolbar={<ClearingProgress topic={topicStat} showsTopicName={session.topicId === null} />}
      footer={renderFooter()}
    >
      {isAdaptive && question.difficulty !== level && (
        <Text variant="caption" color="textMuted">
          {t('practice.session.nearestLevel', { level, difficulty: question.difficulty })}
        </Text>
      )}
      {question.type === 'multi' && (
        <Row>
          <Badge label={t('questions.types.multi')} />
        </Row>
      )}
      <QuestionView
        question={question}
        glyphs={glyphs}
        value={value}
        textScale={textScale}
        onChange={isSubmitted ? undefined : changeValue}
        feedback={feedback && { accepted: [feedback.answer], solution: feedback.solution }}
      />
      {feedback && <ChallengeButton questionId={question.id} />}
      {feedback?.hasClearedTopic && topicStat && (
        <ClearedSheet topic={topicStat} onFinish={onFinish} />
      )}
    </Page>
  );
}
