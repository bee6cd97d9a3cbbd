import { attemptRoutes, type Attempt } from '@ankpath/core/contract/attempts';
import type { Test } from '@ankpath/core/contract/tests';
import { SECOND_MS } from '@ankpath/core/rules/time';
import type { ApiClient } from './apiClient';
import {
  buildAnswers,
  getStamp,
  releaseSolutions,
  startTestAttempt,
  type AnswerSpecs,
} from './tests';
import type { TestServer } from './testServer';

/** Answers offline and reconnects once solutions are out, so that the answers are held. */
export async function submitAfterRelease(
  server: TestServer,
  student: ApiClient,
  test: Test,
  specs: AnswerSpecs,
): Promise<Attempt> {
  const { id } = await startTestAttempt(student, test);
  server.clock.advanceTime(SECOND_MS);
  const input = { answers: buildAnswers(server, test, specs), submittedAt: getStamp(server) };
  await releaseSolutions(server, test);
  return student.call(attemptRoutes.submitAttempt, { params: { id }, input });
}
