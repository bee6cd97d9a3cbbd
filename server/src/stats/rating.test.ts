import { statRoutes } from '@ankpath/core/contract/stats';
import { addDays, HOUR_MS, toIndiaDate } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  advanceToDayStart,
  createPracticeTopic,
  runPracticeSession,
} from '@ankpath/dev/testing/practice';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import { publishTestPaper } from '@ankpath/dev/testing/tests';
import { practiseNewTopic, completeNewTopicTest } from '@ankpath/dev/testing/topicHistory';
import { describe, expect } from 'vitest';

const getRating = college => college.student.call(statRoutes.getRating);
const getHistory = async college => (await college.student.call(statRoutes.getRatingHistory)).items;

/** A plan with one task, due and ticked today. */
async function insertCompletedPlan(server, college) {
  const { db } = server.context;
  const now = server.clock.now();
  const { chapterId } = await createPracticeTopic(server, college.teacher, 0);
  const { id: planId } = await db
    .insertInto('plans')
    .values({ studentId: college.student.id, kind: 'backlog', dailyHours: 2, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const task = { position: 0, day: 1, dueDate: toIndiaDate(now), text: 'Read the notes' };
  await db
    .insertInto('planTasks')
    .values({ ...task, planId, chapterId, activity: 'notes', minutes: 60, doneAt: now })
    .execute();
}

test('a new student has a rating of 0 and no history', async ({ college }) => {
  expect(await getRating(college)).toEqual({
    rating: 0,
    testPercent: 0,
    averageMastery: 0,
    planPercent: 0,
    weekChange: 0,
  });
  expect(await getHistory(college)).toEqual([]);
});

test('the rating combines tests, mastery and plan tasks', async ({ server, college }) => {
  await completeNewTopicTest(server, college, 'CCCWB');
  await practiseNewTopic(server, college, [true, false, false, false]);
  await insertCompletedPlan(server, college);
  // 0.5 × 55 + 0.3 × (75 + 25) / 2 + 0.2 × 100 = 62.5
  expect(await getRating(college)).toMatchObject({
    testPercent: 55,
    averageMastery: 50,
    planPercent: 100,
    rating: 63,
  });
});

test('an abandoned attempt counts from its deadline, before any job runs', async ({
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college);
  const attemptClient = await startAttemptClient(server, college.student, paper);
  await attemptClient.saveAnswers([0, 0, 0]);
  expect((await getRating(college)).rating).toBe(0);
  server.clock.advanceTime(HOUR_MS);
  expect((await getRating(college)).rating).toBe(80);
});

test('weekChange compares with the day seven days ago', async ({ server, college }) => {
  const topic = await practiseNewTopic(server, college, [true]);
  advanceToDayStart(server, 1);
  await runPracticeSession(server, college.student, topic, [false]);
  advanceToDayStart(server, 6);
  expect(await getRating(college)).toMatchObject({ rating: 15, weekChange: -15 });
  advanceToDayStart(server, 1);
  expect((await getRating(college)).weekChange).toBe(0);
});

describe('the history', () => {
  test('changes day at midnight in India', async ({ server, college }) => {
    const firstDate = toIndiaDate(server.clock.now());
    advanceToDayStart(server, 1);
    server.clock.advanceTime(-1);
    const topic = await practiseNewTopic(server, college, [true]);
    server.clock.advanceTime(1);
    await runPracticeSession(server, college.student, topic, [false]);
    expect(await getHistory(college)).toMatchObject([
      { date: firstDate, rating: 30 },
      { date: addDays(firstDate, 1), rating: 15 },
    ]);
  });

  test('shows the plan part expiring on a day without a visit', async ({ server, college }) => {
    await insertCompletedPlan(server, college);
    advanceToDayStart(server, 16);
    const ratings = (await getHistory(college)).map(day => day.rating);
    expect(ratings).toEqual([...Array(14).fill(20), 0, 0, 0]);
  });

  test('covers 90 days, and still counts older answers', async ({ server, college }) => {
    await practiseNewTopic(server, college, [true]);
    advanceToDayStart(server, 50);
    // Keeps the session token in use.
    await getRating(college);
    advanceToDayStart(server, 50);
    expect((await getHistory(college)).map(day => day.rating)).toEqual(Array(90).fill(30));
  });
});

test('subject accuracy has a seven-day figure for each day with answers', async ({
  server,
  college,
}) => {
  const firstDate = toIndiaDate(server.clock.now());
  const topic = await practiseNewTopic(server, college, [true, true]);
  advanceToDayStart(server, 6);
  await runPracticeSession(server, college.student, topic, [true, false]);
  advanceToDayStart(server, 1);
  await runPracticeSession(server, college.student, topic, [false, false]);
  expect((await college.student.call(statRoutes.getSubjectAccuracy)).items).toMatchObject([
    {
      subjectName: 'Physics',
      attempted: 6,
      accuracy: 50,
      points: [
        { date: firstDate, accuracy: 100 },
        { date: addDays(firstDate, 6), accuracy: 75 },
        { date: addDays(firstDate, 7), accuracy: 25 },
      ],
    },
  ]);
});
