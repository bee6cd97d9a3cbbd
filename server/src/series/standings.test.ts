import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { seriesRoutes } from '@ankpath/core/contract/series';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createTestSeries, runTestToRelease } from '@ankpath/dev/testing/series';
import {
  buildAnswers,
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { eraseStudentAttempts } from '../scoring/erasure';

const test = baseTest.extend({
  async series({ server, college }, use) {
    const { id } = await createTestSeries(server);
    const testOptions = { scope: 'national', seriesId: id };
    const getDetails = student => student.call(seriesRoutes.getSeries, { params: { id } });
    await use({
      id,
      testOptions,
      getDetails,
      getStanding: async student => (await getDetails(student)).standing,
      runTest: (...submissions) => runTestToRelease(server, college, testOptions, submissions),
    });
  },
  asha: ({ college }, use) => use(college.student),
  kabir: ({ college }, use) => use(college.other.student),
});

const acceptSecondOption = (college, paper) =>
  college.headOffice.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[0], accepted: [1], reason: 'B is right.' },
  });

test('ranks by the mean percentile, not by the marks', async ({ series, asha, kabir }) => {
  await series.runTest([asha, [1, 1, 1]], [kabir, [0, 0, 0]]);
  await series.runTest([asha, [0]], [kabir, [0, 1]]);
  await series.runTest([asha, [0]], [kabir, [0, 1]]);
  expect([await series.getStanding(asha), await series.getStanding(kabir)]).toEqual([
    { rank: 1, rankedCount: 2, testCount: 3, meanPercentile: 83.3333333 },
    { rank: 2, rankedCount: 2, testCount: 3, meanPercentile: 66.6666667 },
  ]);
});

test('gives equal means one rank and skips the next', async ({ series, college, asha, kabir }) => {
  await series.runTest([asha, [0]], [kabir, [0]], [await college.addStudent(), [1]]);
  const { top } = await asha.call(seriesRoutes.getSeriesLeaderboard, { params: { id: series.id } });
  expect(top.map(entry => entry.rank)).toEqual([1, 1, 3]);
});

test('ranks only those who sat half of the closed tests', async ({ series, asha, kabir }) => {
  await series.runTest([asha, [0]], [kabir, [1]]);
  await series.runTest([kabir, [1]]);
  expect(await series.getStanding(asha)).toMatchObject({ rank: 1, rankedCount: 2 });
  await series.runTest([kabir, [1]]);
  expect(await series.getStanding(asha)).toMatchObject({ rank: null, meanPercentile: 100 });
  expect(await series.getStanding(kabir)).toMatchObject({ rank: 1, rankedCount: 1 });
});

test('leaves out a test that is still open', async ({ server, college, series, asha }) => {
  await completeTestAttempt(
    server,
    asha,
    await publishTestPaper(server, college, series.testOptions),
    [0],
  );
  await server.runDueJobs();
  expect(await series.getDetails(asha)).toMatchObject({
    takenCount: 1,
    closedTestCount: 0,
    standing: null,
    isUpdating: false,
  });
});

test('follows a key correction', async ({ server, college, series, asha, kabir }) => {
  const paper = await series.runTest([asha, [1]], [kabir, [0]]);
  await acceptSecondOption(college, paper);
  await server.runDueJobs();
  expect((await series.getStanding(asha)).rank).toBe(1);
  expect((await series.getStanding(kabir)).rank).toBe(2);
});

test('is marked as updating until it has followed', async ({ server, college, series, asha }) => {
  await acceptSecondOption(college, await series.runTest([asha, [1]]));
  expect((await series.getDetails(asha)).isUpdating).toBe(true);
  await server.runDueJobs();
  expect((await series.getDetails(asha)).isUpdating).toBe(false);
});

test('counts held answers once accepted', async ({ server, college, series, asha, kabir }) => {
  const paper = await publishTestPaper(server, college, series.testOptions);
  await completeTestAttempt(server, kabir, paper, [0]);
  const { id } = await startTestAttempt(asha, paper);
  server.clock.advanceTime(1000);
  const input = { answers: buildAnswers(server, paper, [0, 0]), submittedAt: getStamp(server) };
  await releaseSolutions(server, paper);
  await asha.call(attemptRoutes.submitAttempt, { params: { id }, input });
  await server.runDueJobs();
  expect((await series.getStanding(asha)).rank).toBe(2);

  await college.headOffice.call(attemptRoutes.decideHeldAnswers, {
    params: { id: paper.id },
    input: { decision: 'accept' },
  });
  await server.runDueJobs();
  expect((await series.getStanding(asha)).rank).toBe(1);
});

test('follows an erasure', async ({ server, series, asha, kabir }) => {
  await series.runTest([asha, [1]], [kabir, [0]]);
  await server.context.db.transaction().execute(db => eraseStudentAttempts(db, kabir.id));
  await server.runDueJobs();
  const board = await asha.call(seriesRoutes.getSeriesLeaderboard, { params: { id: series.id } });
  expect(board).toMatchObject({ rankedCount: 1, top: [{ rank: 1, score: 100, isOwn: true }] });
});
