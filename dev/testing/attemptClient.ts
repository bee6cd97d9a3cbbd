import {
  attemptRoutes,
  type Attempt,
  type SaveAnswersReply,
} from '@ankpath/core/contract/attempts';
import type { Test } from '@ankpath/core/contract/tests';
import type { ApiClient } from './apiClient';
import {
  buildAnswers,
  getStamp,
  getTestAttempt,
  startTestAttempt,
  type AnswerSpecs,
} from './tests';
import type { TestServer } from './testServer';

/** One student's attempt, with its calls bound. */
export interface AttemptClient {
  /** As it was at the start. */
  attempt: Attempt;
  params: { id: string };
  saveAnswers(specs: AnswerSpecs): Promise<SaveAnswersReply>;
  /** `submittedAt` defaults to the server's time. */
  submitAnswers(specs?: AnswerSpecs, submittedAt?: string): Promise<Attempt>;
  getAttempt(): Promise<Attempt>;
}

export async function startAttemptClient(
  server: TestServer,
  student: ApiClient,
  test: Test,
): Promise<AttemptClient> {
  const attempt = await startTestAttempt(student, test);
  const params = { id: attempt.id };
  return {
    attempt,
    params,
    saveAnswers(specs) {
      const input = { answers: buildAnswers(server, test, specs) };
      return student.call(attemptRoutes.saveAnswers, { params, input });
    },
    submitAnswers(specs = [], submittedAt = getStamp(server)) {
      const input = { answers: buildAnswers(server, test, specs), submittedAt };
      return student.call(attemptRoutes.submitAttempt, { params, input });
    },
    getAttempt: () => getTestAttempt(student, attempt),
  };
}
