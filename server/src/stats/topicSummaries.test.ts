import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { statRoutes } from '@ankpath/core/contract/stats';
import { DAY_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { publishTopicTest, runPracticeSession } from '@ankpath/dev/testing/practice';
import { completeTestAttempt, releaseSolutions } from '@ankpath/dev/testing/tests';
import { completeNewTopicTest, practiseNewTopic } from '@ankpath/dev/testing/topicHistory';
import { describe, expect } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../paths';

const getTopicStat = async college =>
  (await college.student.call(statRoutes.getTopicStats)).items[0];

const dropQuestion = (college, paper, questionIndex) =>
  college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[questionIndex], dropped: true, reason: 'Misprint' },
  });

describe('a stored summary', () => {
  test('follows a later test', async ({ server, college }) => {
    const topic = await practiseNewTopic(server, college, [true, true, true]);
    const paper = await publishTopicTest(server, college, topic);
    await completeTestAttempt(server, college.student, paper, [1, 1, 1]);
    await server.runDueJobs();
    expect(await getTopicStat(college)).toMatchObject({ attempted: 6, marksLost: 15 });
  });

  test('follows a key correction', async ({ server, college }) => {
    const { paper } = await completeNewTopicTest(server, college, 'WWC');
    await releaseSolutions(server, paper);
    expect(await getTopicStat(college)).toMatchObject({ attempted: 3, marksLost: 10 });
    await dropQuestion(college, paper, 0);
    expect(await getTopicStat(college)).toMatchObject({ attempted: 2, marksLost: 5 });
  });

  test("is left out once the topic's only question is dropped", async ({ server, college }) => {
    const { paper } = await completeNewTopicTest(server, college, 'W');
    await releaseSolutions(server, paper);
    expect(await getTopicStat(college)).toMatchObject({ attempted: 1 });
    await dropQuestion(college, paper, 0);
    expect(await getTopicStat(college)).toBeUndefined();
  });

  test('is rebuilt after the clock is set back', async ({ server, college }) => {
    await completeNewTopicTest(server, college, 'WWW');
    server.clock.advanceTime(70 * DAY_MS);
    expect(await getTopicStat(college)).toMatchObject({ marksLost: 0 });
    server.clock.advanceTime(-70 * DAY_MS);
    expect(await getTopicStat(college)).toMatchObject({ marksLost: 15 });
  });

  test('loses no change to concurrent answers, reads and a correction', async ({
    server,
    college,
  }) => {
    const { topic, paper } = await completeNewTopicTest(server, college, 'WWWWWW');
    await releaseSolutions(server, paper);
    await dropQuestion(college, paper, 0);
    await Promise.all([
      runPracticeSession(server, college.student, topic, [true, true, true]),
      runPracticeSession(server, college.student, topic, [true, false]),
      server.runDueJobs(),
      getTopicStat(college),
      getTopicStat(college),
    ]);
    expect(await getTopicStat(college)).toMatchObject({ attempted: 10, correct: 4, marksLost: 25 });
  });
});

test('answers from before the migration stay in the figures', async ({ server, college }) => {
  await practiseNewTopic(server, college, [true, false]);
  const { pool } = server.context;
  await pool.query(`
    drop table topic_summaries;
    drop index answer_history_question_index;
    alter table attempts drop column are_topics_stale`);
  const migrationPath = join(MIGRATIONS_DIRECTORY, '20270109T0100-topic-summaries.sql');
  await pool.query(await readFile(migrationPath, 'utf8'));
  expect(await getTopicStat(college)).toMatchObject({ attempted: 2, lastResults: [true, false] });
});
