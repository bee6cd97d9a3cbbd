import type { Answer, Marking } from '../../contract/attempts';
import type { Timestamp } from '../../contract/common';
import type { AnswerValue } from '../../contract/questions';
import type { AnswerChange, WorkedQuestion } from '../../contract/results';
import { isSameValue } from '../answers';
import { isAnswered } from '../marking';
import { subtractMarks } from '../marks';
import { getMarks, markQuestion } from '../scoring';
import { wasOpened, type AnalysedQuestion } from './questions';

/** `visits` is optional in the API, so without it the earliest stamp of the value stands in. */
function getFirstVisitMs({ visits, firstChoice, at }: Answer, startedAt: Timestamp): number {
  return visits?.[0] ?? Date.parse(firstChoice?.at ?? at) - Date.parse(startedAt);
}

export function listWorkedQuestions(
  questions: readonly AnalysedQuestion[],
  startedAt: Timestamp,
  areSolutionsOut: boolean,
): WorkedQuestion[] {
  return questions
    .flatMap(({ answer, ...question }) => (wasOpened(answer) ? [{ ...question, answer }] : []))
    .sort(
      (left, right) =>
        getFirstVisitMs(left.answer, startedAt) - getFirstVisitMs(right.answer, startedAt),
    )
    .map(({ id, index, answer, outcome }) => {
      const unmarkedOutcome = isAnswered(answer.value) ? 'answered' : 'blank';
      return {
        questionId: id,
        index,
        timeSec: answer.timeSec,
        visitCount: Math.max(1, answer.visits?.length ?? 0),
        outcome: areSolutionsOut ? outcome : unmarkedOutcome,
      };
    });
}

/** Returns the first choice if the student later changed or cleared it, and null otherwise. */
export function getReplacedChoice(answer: Answer | null): AnswerValue {
  return answer?.firstChoice && !isSameValue(answer.firstChoice.value, answer.value)
    ? answer.firstChoice.value
    : null;
}

export function listAnswerChanges(
  questions: readonly AnalysedQuestion[],
  marking: Marking,
): AnswerChange[] {
  return questions.flatMap(question => {
    const firstValue = getReplacedChoice(question.answer);
    if (firstValue === null) {
      return [];
    }
    const firstMarks = getMarks(markQuestion(firstValue, question), marking);
    const marksChange = subtractMarks(getMarks(question.outcome, marking), firstMarks);
    return [{ questionId: question.id, marksChange }];
  });
}
