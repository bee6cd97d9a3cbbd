import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { QuestionHeading } from '../../components/QuestionHeading';
import { QuestionView } from '../../components/QuestionView';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { usePreferencesStore } from '../../store/preferencesStore';

interface AttemptQuestionProps {
  attempt: LocalAttempt;
  paper: Paper;
  question: PaperQuestion;
}

export const AttemptQuestion = memo(function AttemptQuestionContent({
  attempt,
  paper,
  question,
}: AttemptQuestionProps): ReactElement {
  const textScale = usePreferencesStore(state => state.questionTextScale);
  const value = useStore(attempt.store, state => state.queue[question.id]?.answer.value ?? null);
  return (
    <>
      <QuestionHeading paper={paper} question={question} />
      <QuestionView
        question={question}
        glyphs={paper.glyphs}
        value={value}
        textScale={textScale}
        onChange={newValue => attempt.setValue(question, newValue)}
      />
    </>
  );
});
