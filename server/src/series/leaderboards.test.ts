import { seriesRoutes } from '@ankpath/core/contract/series';
import { userRoutes } from '@ankpath/core/contract/users';
import { createTestCollege } from '@ankpath/dev/testing/accounts';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createTestSeries, runTestToRelease } from '@ankpath/dev/testing/series';
import { publishTestPaper, completeTestAttempt } from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const STUDENT_COUNT = 112;
const QUESTION_COUNT = 8;

const getTestLeaderboard = (student, paper) =>
  student.call(seriesRoutes.getTestLeaderboard, { params: { id: paper.id } });

const getSeriesLeaderboard = (student, paper) =>
  student.call(seriesRoutes.getSeriesLeaderboard, { params: { id: paper.seriesId } });

const showName = student =>
  student.call(userRoutes.updatePreferences, { input: { showNameOnLeaderboard: true } });

async function runSeriesTest(server, college, submissions, questions = 3) {
  const { id: seriesId } = await createTestSeries(server);
  return runTestToRelease(server, college, { scope: 'national', seriesId, questions }, submissions);
}

const test = baseTest.extend({
  /** Student `index` answers `index % 8` questions correctly, so every score has 14 students. */
  cohort: [
    async ({ server }, use) => {
      const college = await createTestCollege(server);
      const students = await Promise.all(
        Array.from({ length: STUDENT_COUNT }, (_, index) =>
          college.addStudent({ name: `Student ${index}` }),
        ),
      );
      await Promise.all(students.map(showName));
      const submissions = students.map((student, index) => [
        student,
        Array(index % QUESTION_COUNT).fill(0),
      ]);
      const paper = await runSeriesTest(server, college, submissions, QUESTION_COUNT);
      await use({ students, paper });
    },
    { scope: 'file' },
  ],
});

describe.for([
  ['test', getTestLeaderboard],
  ['series', getSeriesLeaderboard],
])('the %s leaderboard', ([, getLeaderboard]) => {
  test('has the top 100 with the ranks of a plain sort', async ({ cohort }) => {
    const scores = cohort.students.map((_, index) => index % QUESTION_COUNT).sort((a, b) => b - a);
    const { top, rankedCount } = await getLeaderboard(cohort.students[0], cohort.paper);
    expect(rankedCount).toBe(STUDENT_COUNT);
    expect(top.map(entry => entry.rank)).toEqual(
      scores.slice(0, 100).map(score => scores.indexOf(score) + 1),
    );
  });

  test('has five entries on each side of the caller, across ties', async ({ cohort }) => {
    const tiedStudents = cohort.students.filter((_, index) => index % QUESTION_COUNT === 4);
    for (const student of tiedStudents) {
      const { top, around } = await getLeaderboard(student, cohort.paper);
      const ownIndex = top.findIndex(entry => entry.isOwn);
      expect(around).toEqual(top.slice(ownIndex - 5, ownIndex + 6));
      expect(around[5].name).toBe(student.name);
    }
  });

  test('has no neighbours for a student who missed the test', async ({ cohort, college }) => {
    expect((await getLeaderboard(college.student, cohort.paper)).around).toEqual([]);
  });

  test('shows a name only once its owner turns that on', async ({ server, college }) => {
    const { student: topScorer, campus } = college.other;
    const paper = await runSeriesTest(server, college, [[topScorer, [0]]]);
    const entry = { rank: 1, score: expect.any(Number), campusName: campus.name, isOwn: false };
    expect((await getLeaderboard(college.student, paper)).top).toEqual([{ ...entry, name: null }]);
    await showName(topScorer);
    expect((await getLeaderboard(college.student, paper)).top).toEqual([
      { ...entry, name: topScorer.name },
    ]);
  });
});

describe('the test leaderboard', () => {
  test("has the caller's marks to each target percentile", async ({ cohort }) => {
    const { own } = await getTestLeaderboard(cohort.students[3], cohort.paper);
    expect(own).toEqual({
      score: 12,
      rank: 57,
      percentile: 50,
      targets: [90, 95, 99].map(percentile => ({ percentile, score: 28, missingMarks: 16 })),
    });
  });

  test('is empty while the test is open', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    await completeTestAttempt(server, college.student, paper, [0]);
    expect(await getTestLeaderboard(college.student, paper)).toMatchObject({
      rankStatus: 'pending',
      top: [],
      around: [],
      own: null,
    });
  });

  test('does not exist for a college test', async ({ server, college }) => {
    const { id } = await runTestToRelease(server, college, {}, [[college.student, [0]]]);
    const error = await college.student.callExpectingError(seriesRoutes.getTestLeaderboard, {
      params: { id },
    });
    expect(error.status).toBe(404);
  });
});
