import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { testRoutes } from '@ankpath/core/contract/tests';
import { mergeAnswer } from '@ankpath/core/rules/answers';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { createVersionsArbitrary } from '@ankpath/dev/testing/answerArbitrary';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import { test } from '@ankpath/dev/testing/attemptFixtures';
import { getStamp, publishTestPaper } from '@ankpath/dev/testing/tests';
import fc from 'fast-check';
import { describe, expect, onTestFinished, vi } from 'vitest';

async function getFirstAnswer(attemptClient) {
  return Object.values((await attemptClient.getAttempt()).answers)[0];
}

test('saves that arrive as 3, 1, 2 with repeats keep the latest', async ({
  server,
  attemptClient,
}) => {
  for (const value of [3, 1, 2, 1, 2]) {
    await attemptClient.saveAnswers([{ value, at: getStamp(server, value * SECOND_MS) }]);
  }
  expect((await getFirstAnswer(attemptClient)).value).toBe(3);
});

test('a stale phone that only looks adds time and keeps the choice', async ({
  server,
  attemptClient,
}) => {
  await attemptClient.saveAnswers([{ value: 2, timeSec: 10, marked: true }]);
  await attemptClient.saveAnswers([
    { value: null, timeSec: 45, at: attemptClient.attempt.startedAt },
  ]);
  expect(await getFirstAnswer(attemptClient)).toEqual({
    value: 2,
    timeSec: 45,
    marked: true,
    at: getStamp(server),
  });
});

test('a question that was only opened keeps the stamp of the start', async ({ attemptClient }) => {
  await attemptClient.saveAnswers([{ value: null, at: attemptClient.attempt.startedAt }]);
  expect((await getFirstAnswer(attemptClient)).at).toBe(attemptClient.attempt.startedAt);
});

test('a cleared answer stays cleared when the older save repeats', async ({
  server,
  attemptClient,
}) => {
  await attemptClient.saveAnswers([{ value: null, at: getStamp(server, 1) }]);
  await attemptClient.saveAnswers([0]);
  expect((await getFirstAnswer(attemptClient)).value).toBeNull();
});

test('the stored entry equals that of mergeAnswer', async ({ server, college }) => {
  const runCount = 30;
  const paper = await publishTestPaper(server, college, { questions: runCount });
  const { params, attempt, getAttempt } = await startAttemptClient(server, college.student, paper);
  const unusedQuestionIds = [...paper.questionIds];
  const property = fc.asyncProperty(createVersionsArbitrary(attempt.startedAt), async history => {
    const questionId = unusedQuestionIds.pop();
    for (const answer of history.deliveries) {
      const input = { answers: { [questionId]: answer } };
      await college.student.call(attemptRoutes.saveAnswers, { params, input });
    }
    const expected = history.deliveries.reduce(mergeAnswer, undefined);
    expect((await getAttempt()).answers[questionId]).toEqual(expected);
  });
  await fc.assert(property, { numRuns: runCount, endOnFailure: true });
});

describe('with a wrong clock', () => {
  test('a choice stamped before the start is kept', async ({ server, attemptClient }) => {
    await attemptClient.saveAnswers([{ value: null, at: attemptClient.attempt.startedAt }]);
    await attemptClient.saveAnswers([{ value: 1, at: getStamp(server, -5 * HOUR_MS) }]);
    expect((await getFirstAnswer(attemptClient)).value).toBe(1);
  });

  test('a change stamped after the deadline is ignored', async ({
    server,
    paper,
    attemptClient,
  }) => {
    await attemptClient.saveAnswers([0]);
    const reply = await attemptClient.saveAnswers([
      { value: 1, at: getStamp(server, 5 * HOUR_MS) },
    ]);
    expect(reply.ignoredQuestionIds).toEqual([paper.questionIds[0]]);
    expect((await getFirstAnswer(attemptClient)).value).toBe(0);
  });

  test('later real choices beat a future stamp and its repeats', async ({
    server,
    attemptClient,
  }) => {
    const futureChange = { value: 0, at: getStamp(server, 40 * MINUTE_MS) };
    await attemptClient.saveAnswers([futureChange]);
    for (const value of [1, null, 2]) {
      server.clock.advanceTime(SECOND_MS);
      await attemptClient.saveAnswers([value]);
      await attemptClient.saveAnswers([futureChange]);
      expect((await getFirstAnswer(attemptClient)).value).toBe(value);
    }
  });

  test('an earlier real choice does not beat a future stamp', async ({ server, attemptClient }) => {
    await attemptClient.saveAnswers([{ value: 0, at: getStamp(server, 40 * MINUTE_MS) }]);
    await attemptClient.saveAnswers([{ value: 1, at: getStamp(server, -SECOND_MS) }]);
    expect((await getFirstAnswer(attemptClient)).value).toBe(0);
  });
});

describe('an unusable entry', () => {
  test.for([
    ['a value of the wrong type', { value: [1] }],
    ['NUL', { value: '2\u00005' }],
    ['a lone surrogate', { value: '2\ud800' }],
    ['a huge number', { value: 1e300 }],
    ['a very long entry', { value: '9'.repeat(50_000) }],
    ['a stamp that is not a time', { value: '1', at: 'yesterday' }],
    ['a stamp in year 0', { value: '1', at: '0000-01-01T00:00:00.000Z' }],
  ])('with %s does not block the others', async ([, entry], { server, college }) => {
    const paper = await publishTestPaper(server, college, { questions: [{ type: 'numeric' }, {}] });
    const attemptClient = await startAttemptClient(server, college.student, paper);
    const reply = await attemptClient.saveAnswers([entry, 0]);
    expect(reply.ignoredQuestionIds).toEqual([paper.questionIds[0]]);
    expect((await attemptClient.submitAnswers([entry])).score).toBe(4);
  });

  test('under an unknown key does not block the others', async ({
    server,
    college,
    paper,
    attemptClient,
  }) => {
    const [usableId, nullId] = paper.questionIds;
    const entry = { value: 0, timeSec: 1, marked: false, at: getStamp(server) };
    const keys = [crypto.randomUUID(), '__proto__', 'constructor', 'a\u0000', '', usableId];
    const answers = { ...Object.fromEntries(keys.map(key => [key, entry])), [nullId]: null };
    const args = { params: attemptClient.params, input: { answers } };
    await college.student.call(attemptRoutes.saveAnswers, args);
    expect((await attemptClient.getAttempt()).answers).toEqual({ [usableId]: entry });
  });
});

test('faults in the other fields of an entry do not lose its value', async ({ attemptClient }) => {
  const faults = {
    timeSec: 1e300,
    marked: 'yes',
    markedAt: 7,
    visits: ['x', 1e99],
    firstChoice: 5,
  };
  await attemptClient.saveAnswers([{ value: 2, ...faults }]);
  expect(await getFirstAnswer(attemptClient)).toMatchObject({
    value: 2,
    timeSec: 36_000,
    marked: false,
  });
});

test('a save is refused from the deadline', async ({ server, attemptClient }) => {
  const change = { value: 0, at: getStamp(server) };
  server.clock.setTime(attemptClient.attempt.deadline);
  await expect(attemptClient.saveAnswers([change])).rejects.toThrow('attempt_ended');
});

test('a save is refused after a submit', async ({ attemptClient }) => {
  await attemptClient.submitAnswers();
  await expect(attemptClient.saveAnswers([0])).rejects.toThrow('attempt_ended');
  expect((await attemptClient.getAttempt()).answers).toEqual({});
});

test('an overloaded server refuses reads and still saves', async ({
  server,
  college,
  attemptClient,
}) => {
  const waitingCount = vi.spyOn(server.context.pool, 'waitingCount', 'get').mockReturnValue(500);
  onTestFinished(() => waitingCount.mockRestore());
  const response = await college.student.sendRequest(testRoutes.listTests, { input: {} });
  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '2']);
  await attemptClient.saveAnswers([0]);
  expect((await attemptClient.submitAnswers()).score).toBe(4);
});
