import { challengeRoutes, type ChallengeGroup } from '@ankpath/core/contract/challenges';
import type { Series, SeriesInput } from '@ankpath/core/contract/series';
import type { Test } from '@ankpath/core/contract/tests';
import { createSeries } from '@ankpath/server/series/editSeries';
import { generateSuffix, type TestCollege, type TestUser } from './accounts';
import {
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  type AnswerSpecs,
  type TestPaperOptions,
} from './tests';
import type { TestServer } from './testServer';

export function createTestSeries(
  server: TestServer,
  fields: Partial<SeriesInput> = {},
): Promise<Series> {
  const input: SeriesInput = { name: `All-India ${generateSuffix()}`, stream: 'JEE', ...fields };
  return createSeries(server.context, input);
}

/** Publishes a test, has each student sit it, and moves the clock to when its solutions are out. */
export async function runTestToRelease(
  server: TestServer,
  college: TestCollege,
  options: TestPaperOptions,
  submissions: [student: TestUser, answers: AnswerSpecs][],
): Promise<Test> {
  const test = await publishTestPaper(server, college, options);
  await Promise.all(
    submissions.map(([student, answers]) => completeTestAttempt(server, student, test, answers)),
  );
  await releaseSolutions(server, test);
  return test;
}

/** A released test whose first question `college.student` answered with B and has challenged. */
export async function createChallengedTest(
  server: TestServer,
  college: TestCollege,
  options: TestPaperOptions = {},
): Promise<{ paper: Test; group: ChallengeGroup }> {
  const paper = await runTestToRelease(server, college, options, [[college.student, [1]]]);
  const testId = paper.id;
  await college.student.call(challengeRoutes.raiseChallenge, {
    input: { testId, questionId: paper.questionIds[0] as string, reason: 'B is right.' },
  });
  const { items } = await college.headOffice.call(challengeRoutes.listGroups, {
    input: { testId },
  });
  return { paper, group: items[0] as ChallengeGroup };
}
