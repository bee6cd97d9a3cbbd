import type { ReactElement } from 'react';
import { QueryState } from '../../components/QueryState';
import { QuestionView } from '../../components/QuestionView';
import { useQuestion } from '../../hooks/queries/useQuestions';
import { useTestPreview } from '../../hooks/queries/useStaffTests';

/** A question with its key and solution, as the bank has it now. */
export function BankQuestion({ questionId }: { questionId: string }): ReactElement {
  return (
    <QueryState query={useQuestion(questionId)}>
      {({ id, type, answer, documents, glyphs }) => (
        <QuestionView
          question={{ id, type, stem: documents.stem, options: documents.options }}
          glyphs={glyphs}
          feedback={{ accepted: [answer], solution: documents.solution }}
        />
      )}
    </QueryState>
  );
}

/** A question with its key and solution, as a published test marks it now. */
export function FrozenQuestion({
  testId,
  questionId,
}: {
  testId: string;
  questionId: string;
}): ReactElement {
  return (
    <QueryState query={useTestPreview(testId)}>
      {({ questions, glyphs }) => {
        const question = questions.find(({ id }) => id === questionId);
        return question && <QuestionView question={question} glyphs={glyphs} feedback={question} />;
      }}
    </QueryState>
  );
}
