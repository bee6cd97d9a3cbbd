import type { Answer } from '@ankpath/core/contract/attempts';
import type { Actor } from '@ankpath/core/rules/access';
import {
  markQuestion,
  scorePaper,
  type PaperScore,
  type QuestionOutcome,
} from '@ankpath/core/rules/scoring';
import type { ServerContext } from '../context';
import { ConflictError } from '../http/errors';
import type { KeyedQuestion } from '../tests/paperKey';
import { getOwnAttempt, type OwnAttempt } from './ownAttempt';

export interface MarkedQuestion extends KeyedQuestion {
  /** Null if the question was never opened. */
  answer: Answer | null;
  outcome: QuestionOutcome;
}

/** It always holds keys and outcomes. Send none per question unless `areSolutionsOut`. */
export interface MarkedAttempt extends OwnAttempt {
  totals: PaperScore;
  questions: MarkedQuestion[];
}

/** A student's own finished paper. It includes pending held answers once solutions are out. */
export async function getMarkedAttempt(
  context: ServerContext,
  student: Actor,
  attemptId: string,
): Promise<MarkedAttempt> {
  const ownAttempt = await getOwnAttempt(context, student, attemptId);
  const { attempt, key } = ownAttempt;
  if (attempt.status === 'inProgress') {
    throw new ConflictError('attempt_in_progress', 'Submit the test first.');
  }
  const responses = key.questions.map(question => attempt.answers[question.id]);
  const questions = key.questions.map((question): MarkedQuestion => {
    const answer = responses[question.index] ?? null;
    const outcome = markQuestion(answer?.value ?? null, question);
    return { ...question, answer, outcome };
  });
  return { ...ownAttempt, totals: scorePaper(key, responses), questions };
}
