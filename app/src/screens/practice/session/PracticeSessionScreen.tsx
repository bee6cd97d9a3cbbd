import type { PracticeSession } from '@ankpath/core/contract/practice';
import { DRILL_QUESTION_COUNT } from '@ankpath/core/rules/practice';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingPage } from '../../../components/PendingPage';
import { useNewSession, useSessionQuestion } from '../../../hooks/queries/usePractice';
import type { ScreenProps } from '../../../types/navigation';
import { QuestionPage } from './QuestionPage';
import { SummaryPage } from './SummaryPage';

interface PendingSessionProps {
  title: string;
  query: UseQueryResult;
}

function PendingSession({ title, query }: PendingSessionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PendingPage
      title={title}
      navigationButton="close"
      background="plain"
      query={query}
      offlineMessage={t('practice.offline')}
    />
  );
}

function ActiveSession({ session }: { session: PracticeSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [correctCount, setCorrectCount] = useState(0);
  const [hasAnswered, setHasAnswered] = useState(false);
  const [hasFinished, setHasFinished] = useState(false);
  const query = useSessionQuestion(session.id, questionIndex);
  const title = session.title ?? t('practice.mistakes.title');

  if (!query.data) {
    return <PendingSession title={title} query={query} />;
  }
  const { question, ...served } = query.data;
  if (hasFinished || !question) {
    return <SummaryPage session={session} title={title} isExhausted={!question} />;
  }
  return (
    <QuestionPage
      {...served}
      key={questionIndex}
      session={session}
      title={title}
      question={question}
      questionIndex={questionIndex}
      correctCount={correctCount}
      isLast={session.mode === 'speed' && questionIndex + 1 >= DRILL_QUESTION_COUNT}
      onFeedback={feedback => {
        setHasAnswered(true);
        setCorrectCount(count => count + Number(feedback.correct));
      }}
      onNext={() => setQuestionIndex(questionIndex + 1)}
      onFinish={hasAnswered ? () => setHasFinished(true) : navigation.goBack}
    />
  );
}

export function PracticeSessionScreen({ route }: ScreenProps<'PracticeSession'>): ReactElement {
  const { t } = useTranslation();
  const query = useNewSession(route.key, route.params);
  return query.data ? (
    <ActiveSession key={query.data.id} session={query.data} />
  ) : (
    <PendingSession title={t('common.tabs.practice')} query={query} />
  );
}
