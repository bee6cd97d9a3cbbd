import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { testRoutes } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import { test } from '@ankpath/dev/testing/attemptFixtures';
import {
  closeTest,
  getStamp,
  publishTestPaper,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect, vi } from 'vitest';
import { lockStudent } from '../accounts/lockUser';
import { hasActiveAttempt } from './activeAttempt';
import { startAttempt } from './startAttempt';

function getStartError(student, paper) {
  return student.callExpectingError(attemptRoutes.startAttempt, { input: { testId: paper.id } });
}

test('a test cannot be started before its window', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college, { startAt: getStamp(server, 1) });
  expect((await getStartError(college.student, paper)).code).toBe('test_not_open');
});

test('a test cannot be started at its end', async ({ server, college, paper }) => {
  server.clock.setTime(paper.endAt);
  expect((await getStartError(college.student, paper)).code).toBe('test_closed');
});

test('a deleted test cannot be started from the cache', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college, { startAt: getStamp(server, 1) });
  await getStartError(college.student, paper);
  await college.teacher.call(testRoutes.deleteTest, { params: { id: paper.id } });
  server.clock.setTime(paper.startAt);
  expect((await getStartError(college.student, paper)).status).toBe(404);
});

test('a 50-minute test started 30 minutes before its end lasts 30', async ({ server, college }) => {
  const endAt = getStamp(server, 30 * MINUTE_MS);
  const paper = await publishTestPaper(server, college, { durationMin: 50, endAt });
  expect((await startTestAttempt(college.student, paper)).deadline).toBe(endAt);
});

test('concurrent starts return one attempt', async ({ college, paper }) => {
  const starts = Array.from({ length: 5 }, () => startTestAttempt(college.student, paper));
  const [first, ...others] = await Promise.all(starts);
  expect(others).toEqual([first, first, first, first]);
});

test('starting again resumes with the saved answers', async ({ college, paper, attemptClient }) => {
  await attemptClient.saveAnswers([2]);
  expect(await startTestAttempt(college.student, paper)).toMatchObject({
    id: attemptClient.attempt.id,
    deadline: attemptClient.attempt.deadline,
    answers: { [paper.questionIds[0]]: { value: 2 } },
  });
});

test('a start after a submit is refused', async ({ college, paper, attemptClient }) => {
  await attemptClient.submitAnswers();
  expect((await getStartError(college.student, paper)).code).toBe('already_attempted');
});

test('a start after the deadline is refused', async ({ server, college, paper, attemptClient }) => {
  server.clock.setTime(attemptClient.attempt.deadline);
  expect((await getStartError(college.student, paper)).code).toBe('already_attempted');
});

test('an attempt is active until its deadline', async ({ server, college, attemptClient }) => {
  const isActiveAt = time => hasActiveAttempt(server.context.db, college.student.id, time);
  expect(await isActiveAt(server.clock.now())).toBe(true);
  expect(await isActiveAt(new Date(attemptClient.attempt.deadline))).toBe(false);
});

test('the paper is the same with and without gzip', async ({ server, college, attemptClient }) => {
  const fetchPaper = encoding =>
    fetch(`${server.url}/attempts/${attemptClient.attempt.id}/paper`, {
      headers: { authorization: `Bearer ${college.student.token}`, 'accept-encoding': encoding },
    });
  const [gzipped, plain] = [await fetchPaper('gzip'), await fetchPaper('identity')];
  expect(gzipped.headers.get('content-encoding')).toBe('gzip');
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(await gzipped.json()).toEqual(await plain.json());
});

test("no student's reply holds a key, a solution or a correction", async ({ server, college }) => {
  const { student, teacher } = college;
  const toKey = number => [{ min: number, max: number }];
  const question = { type: 'numeric', answer: toKey('7391.46'), solution: 'SecretSolution' };
  const paper = await publishTestPaper(server, college, { questions: [question] });
  const testParams = { id: paper.id };
  await teacher.call(correctionRoutes.createCorrection, {
    params: testParams,
    input: {
      questionId: paper.questionIds[0],
      accepted: [toKey('7391.47')],
      reason: 'SecretReason',
    },
  });

  const attemptClient = await startAttemptClient(server, student, paper);
  const replies = [
    attemptClient.attempt,
    await attemptClient.saveAnswers(['1']),
    await attemptClient.submitAnswers(),
  ];
  await closeTest(server, paper);
  replies.push(
    await attemptClient.getAttempt(),
    await student.call(attemptRoutes.getPaper, { params: attemptClient.params }),
    await student.call(testRoutes.getBriefing, { params: testParams }),
    await student.call(testRoutes.listTests, { input: {} }),
  );
  expect(JSON.stringify(replies)).not.toMatch(/7391\.4|Secret|"outcome"|"accepted"/);
});

test('an attempt in progress shows no score', async ({ attemptClient }) => {
  await attemptClient.saveAnswers([0]);
  expect(await attemptClient.getAttempt()).toMatchObject({ status: 'inProgress', score: null });
});

test('concurrent starts lock students in ID order, as batch assignments do', async ({
  server,
  college,
  paper,
}) => {
  const { context } = server;
  const students = [college.student, await college.addStudent()];
  const [first, second] = students.sort((left, right) => left.id.localeCompare(right.id));
  async function countBlockedQueries() {
    const { rowCount } = await context.pool.query(`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  }

  const starts = await context.db.transaction().execute(async db => {
    await lockStudent(db, first.id);
    const blockedStarts = [second, first].map(student => startAttempt(context, student, paper.id));
    await vi.waitUntil(countBlockedQueries, { timeout: 30_000 });
    await lockStudent(db, second.id);
    return blockedStarts;
  });

  expect(await Promise.all(starts)).toMatchObject([
    { status: 'inProgress' },
    { status: 'inProgress' },
  ]);
});
