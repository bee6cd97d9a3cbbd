import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { QuestionHeading } from '../../components/QuestionHeading';
import { QuestionView } from '../../components/QuestionView';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useCurrentPosition } from './usePaperPosition';

interface AttemptQuestionProps {
  attempt: LocalAttempt;
  paper: Paper;
  question: PaperQuestion;
}

export function AttemptQuestion({ attempt, paper, question }: AttemptQuestionProps): ReactElement {
  const textScale = usePreferencesStore(state => state.questionTextScale);
  const value = useStore(attempt.store, state => state.queue[question.id]?.answer.value ?? null);
  const isCurrent = useCurrentPosition().question === question;
  const changeValue = useLatestCallback((newValue: AnswerValue) => {
    // A hidden neighbour of the current question receives keyboard keys too.
    if (isCurrent) {
      attempt.setValue(question, newValue);
    }
  });
  return (
    <>
      <QuestionHeading paper={paper} question={question} />
      <QuestionView
        question={question}
        glyphs={paper.glyphs}
        value={value}
        textScale={textScale}
        onChange={changeValue}
      />
    </>
  );
}
