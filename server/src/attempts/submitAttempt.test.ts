import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { HOUR_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import { test } from '@ankpath/dev/testing/attemptFixtures';
import {
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';
import { getScoreCounts } from '../scoring/scoreCounts';

function listLateSubmits(user, paper) {
  return user.call(attemptRoutes.listLateSubmits, { params: { id: paper.id }, input: {} });
}

function decideHeldAnswers(user, paper, input) {
  return user.call(attemptRoutes.decideHeldAnswers, { params: { id: paper.id }, input });
}

test('a submit scores saved and unsent answers, with a receipt', async ({
  server,
  attemptClient,
}) => {
  await attemptClient.saveAnswers([0]);
  expect(await attemptClient.submitAnswers([undefined, 1, null])).toMatchObject({
    status: 'submitted',
    submittedAt: getStamp(server),
    score: 3,
    answeredCount: 2,
    rank: null,
    rankStatus: 'pending',
  });
});

test('every question type is marked', async ({ server, college }) => {
  const questions = [{ type: 'single' }, { type: 'multi' }, { type: 'numeric' }];
  const paper = await publishTestPaper(server, college, { questions });
  expect(
    (await completeTestAttempt(server, college.student, paper, [0, [2, 0], '2.50'])).score,
  ).toBe(12);
});

test('a repeated submit returns the same result', async ({ server, attemptClient }) => {
  const stamp = getStamp(server);
  const first = await attemptClient.submitAnswers([{ value: 0, at: stamp }], stamp);
  server.clock.advanceTime(MINUTE_MS);
  expect(await attemptClient.submitAnswers([{ value: 0, at: stamp }], stamp)).toEqual(first);
});

test('a time-out that arrives before the deadline only saves', async ({ attemptClient }) => {
  expect(await attemptClient.submitAnswers([0], attemptClient.attempt.deadline)).toMatchObject({
    status: 'inProgress',
    score: null,
    answeredCount: 1,
  });
});

test('an attempt reads as auto-submitted at its deadline', async ({ server, attemptClient }) => {
  await attemptClient.saveAnswers([0]);
  server.clock.setTime(attemptClient.attempt.deadline);
  expect(await attemptClient.getAttempt()).toMatchObject({
    status: 'autoSubmitted',
    submittedAt: attemptClient.attempt.deadline,
    score: 4,
  });
});

test('answers given in time are scored when they arrive an hour late', async ({
  server,
  attemptClient,
}) => {
  const inTime = { value: 0, at: getStamp(server) };
  server.clock.setTime(attemptClient.attempt.deadline);
  const afterDeadline = { value: 0, at: getStamp(server, 1) };
  await server.runDueJobs();
  server.clock.advanceTime(HOUR_MS);
  expect(
    await attemptClient.submitAnswers([inTime, afterDeadline], attemptClient.attempt.deadline),
  ).toMatchObject({
    status: 'autoSubmitted',
    score: 4,
    heldAnswers: null,
    rank: 1,
    rankStatus: 'provisional',
  });
});

test('an offline submit completes an auto-submitted attempt', async ({ server, attemptClient }) => {
  const stamp = getStamp(server);
  server.clock.setTime(attemptClient.attempt.deadline);
  await server.runDueJobs();
  expect(await attemptClient.submitAnswers([{ value: 0, at: stamp }], stamp)).toMatchObject({
    status: 'submitted',
    submittedAt: stamp,
    score: 4,
  });
});

test('a stamp after the window plus 5 minutes is refused', async ({
  server,
  paper,
  attemptClient,
}) => {
  server.clock.setTime(paper.solutionsAt);
  await expect(attemptClient.submitAnswers([], getStamp(server, 1))).rejects.toThrow(
    'submit_too_late',
  );
});

test('a save racing two submits is scored if acknowledged', async ({ server, college, paper }) => {
  const students = await Promise.all(Array.from({ length: 30 }, () => college.addStudent()));
  async function raceSaveAndSubmits(student) {
    const attemptClient = await startAttemptClient(server, student, paper);
    const [firstSubmit, save, secondSubmit] = await Promise.allSettled([
      attemptClient.submitAnswers(),
      attemptClient.saveAnswers([0]),
      attemptClient.submitAnswers(),
    ]);
    expect(firstSubmit.value.score).toBe(save.status === 'fulfilled' ? 4 : 0);
    expect(secondSubmit.value).toEqual(firstSubmit.value);
  }
  for (const student of students) {
    await raceSaveAndSubmits(student);
  }
  const counts = (await getScoreCounts(server.context.db, paper.id, [paper.id])).get(paper.id);
  expect(counts.reduce((total, row) => total + row.attemptCount, 0)).toBe(students.length);
});

describe('a further submit', () => {
  test('holds changes stamped before the first', async ({ server, paper, attemptClient }) => {
    const queuedChange = { value: 0, at: getStamp(server, -1) };
    await attemptClient.submitAnswers([0]);
    const heldAnswers = { status: 'pending', count: 1 };
    expect(await attemptClient.submitAnswers([undefined, queuedChange])).toMatchObject({
      score: 4,
      answeredCount: 1,
      heldAnswers,
    });

    await releaseSolutions(server, paper);
    expect(await attemptClient.getAttempt()).toMatchObject({
      score: 8,
      answeredCount: 2,
      heldAnswers,
    });
  });

  test('ignores changes stamped after the first', async ({ server, attemptClient }) => {
    const first = await attemptClient.submitAnswers([1]);
    server.clock.advanceTime(1);
    expect(await attemptClient.submitAnswers([0, 0, 0])).toEqual(first);
  });
});

describe('answers that arrive after solutions', () => {
  /** The student saved one correct answer and sends two more late. A classmate scored 8. */
  async function submitAfterSolutions({ server, college, paper, attemptClient }) {
    await completeTestAttempt(server, await college.addStudent(), paper, [0, 0]);
    const change = { value: 0, at: getStamp(server) };
    await attemptClient.saveAnswers([change]);
    await releaseSolutions(server, paper);
    const sendSubmit = () => attemptClient.submitAnswers([change, change, change], change.at);
    return { attempt: await sendSubmit(), repeatSubmit: sendSubmit };
  }

  const lateTest = test.extend({
    late: async ({ server, college, paper, attemptClient }, use) => {
      await use(await submitAfterSolutions({ server, college, paper, attemptClient }));
    },
  });

  lateTest("count in the student's own score but not in ranks", ({ late }) => {
    const heldAnswers = { status: 'pending', count: 2 };
    expect(late.attempt).toMatchObject({ status: 'submitted', score: 12, rank: 2, heldAnswers });
  });

  lateTest('are listed for staff with what they change', async ({ college, paper, late }) => {
    const change = { storedValue: null, heldValue: 0, marksChange: 4 };
    const changes = [2, 3].map(questionNumber => ({ ...change, questionNumber }));
    expect(await listLateSubmits(college.teacher, paper)).toMatchObject({
      pendingCount: 1,
      items: [{ attemptId: late.attempt.id, score: 4, scoreIfAccepted: 12, changes }],
    });
  });

  lateTest('count in ranks once accepted', async ({ college, paper, late }) => {
    await decideHeldAnswers(college.teacher, paper, { decision: 'accept' });
    const heldAnswers = { status: 'accepted', count: 2 };
    expect(await late.repeatSubmit()).toMatchObject({ score: 12, rank: 1, heldAnswers });
  });

  lateTest('stay dropped once declined', async ({ college, paper, late }) => {
    const input = { decision: 'decline', attemptIds: [late.attempt.id] };
    await decideHeldAnswers(college.teacher, paper, input);
    const heldAnswers = { status: 'declined', count: 2 };
    expect(await late.repeatSubmit()).toMatchObject({ score: 4, answeredCount: 1, heldAnswers });
  });

  lateTest('stay pending when another attempt is decided', async ({ college, paper, late }) => {
    const input = { decision: 'accept', attemptIds: [crypto.randomUUID()] };
    expect(await decideHeldAnswers(college.teacher, paper, input)).toEqual({ decidedCount: 0 });
    expect(await late.repeatSubmit()).toEqual(late.attempt);
  });

  test('cannot replace an answer that was saved with a future stamp', async ({
    server,
    paper,
    attemptClient,
  }) => {
    const forgedStamp = getStamp(server, MINUTE_MS);
    await attemptClient.saveAnswers([{ value: 1, at: getStamp(server, 40 * MINUTE_MS) }]);
    await releaseSolutions(server, paper);
    const attempt = await attemptClient.submitAnswers([{ value: 0, at: forgedStamp }], forgedStamp);
    expect(attempt.score).toBe(-1);
  });

  test('are held for homework 5 minutes after the deadline', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
    const attemptClient = await startAttemptClient(server, college.student, paper);
    const change = { value: 0, at: getStamp(server, 1) };
    server.clock.advanceTime(65 * MINUTE_MS);
    const { heldAnswers } = await attemptClient.submitAnswers([change], change.at);
    expect(heldAnswers).toEqual({ status: 'pending', count: 1 });
  });
});

describe('the list of late submits', () => {
  test.for([
    [0, 0],
    [1, 1],
  ])(
    'has for a submit 5 minutes and %i ms after its deadline %i entries',
    async ([extraMs, expectedCount], { server, college, paper, attemptClient }) => {
      server.clock.setTime(attemptClient.attempt.deadline);
      server.clock.advanceTime(5 * MINUTE_MS + extraMs);
      await attemptClient.submitAnswers([], attemptClient.attempt.deadline);
      expect((await listLateSubmits(college.teacher, paper)).items).toHaveLength(expectedCount);
    },
  );

  async function holdNationwideAnswer(server, college) {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    const attemptClient = await startAttemptClient(server, college.student, paper);
    await attemptClient.submitAnswers();
    await attemptClient.submitAnswers([0]);
    return paper;
  }

  test("leaves out another campus's students", async ({ server, college }) => {
    const paper = await holdNationwideAnswer(server, college);
    expect((await listLateSubmits(college.other.admin, paper)).items).toEqual([]);
    expect((await listLateSubmits(college.other.teacher, paper)).items).toEqual([]);
  });

  test('hides what answers to an unreleased paper would change', async ({ server, college }) => {
    const paper = await holdNationwideAnswer(server, college);
    const { items } = await listLateSubmits(college.teacher, paper);
    expect(items).toMatchObject([{ scoreIfAccepted: null, changes: [] }]);
  });
});
