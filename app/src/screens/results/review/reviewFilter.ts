import type { ReviewQuestion } from '@ankpath/core/contract/results';
import { isAnswered } from '@ankpath/core/rules/marking';
import type { QuestionSelection } from '../../../types/routes/results';
import type { ShownOutcome } from '../outcomes';

export const ANSWER_FILTERS = ['wrong', 'skipped', 'marked'] as const;
type AnswerFilter = (typeof ANSWER_FILTERS)[number];

export interface ReviewFilter {
  answer?: AnswerFilter;
  subjectId?: string;
  selection?: QuestionSelection;
}

const ANSWER_PREDICATES: Record<AnswerFilter, (question: ReviewQuestion) => boolean> = {
  wrong: question => question.feedback?.outcome === 'wrong',
  skipped: question => !isAnswered(question.value),
  marked: question => question.marked,
};

export function filterQuestions(
  questions: readonly ReviewQuestion[],
  { answer, subjectId, selection }: ReviewFilter,
): ReviewQuestion[] {
  return questions.filter(
    question =>
      (!answer || ANSWER_PREDICATES[answer](question)) &&
      (!subjectId || question.subjectId === subjectId) &&
      (!selection || selection.questionIds.includes(question.id)),
  );
}

export function getShownOutcome({ feedback, value }: ReviewQuestion): ShownOutcome {
  return feedback?.outcome ?? (isAnswered(value) ? 'answered' : 'blank');
}
