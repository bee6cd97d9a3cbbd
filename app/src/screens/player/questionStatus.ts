import type { Answer } from '@ankpath/core/contract/attempts';
import { isAnswered } from '@ankpath/core/rules/marking';
import type { AnswerQueue } from '../../services/attemptSync/answerQueue';

/** In the order of the legend. */
export const QUESTION_STATUSES = [
  'answered',
  'skipped',
  'marked',
  'notVisited',
  'answeredAndMarked',
] as const;
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

function getQuestionStatus(answer: Answer | undefined): QuestionStatus {
  if (!answer) {
    return 'notVisited';
  }
  if (isAnswered(answer.value)) {
    return answer.marked ? 'answeredAndMarked' : 'answered';
  }
  return answer.marked ? 'marked' : 'skipped';
}

export function getQuestionStatuses(
  queue: AnswerQueue,
  questions: { id: string }[],
): QuestionStatus[] {
  return questions.map(({ id }) => getQuestionStatus(queue[id]?.answer));
}

export function countStatus(statuses: QuestionStatus[], status: QuestionStatus): number {
  return statuses.filter(candidate => candidate === status).length;
}
