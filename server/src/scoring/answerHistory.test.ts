import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { test } from '@ankpath/dev/testing/attemptFixtures';
import {
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';
import { refreshStudentAttempts } from './scoreDueAttempts';

function readVisibleHistory(server, student) {
  return server.context.db
    .selectFrom('answerHistory')
    .selectAll()
    .where('studentId', '=', student.id)
    .where('visibleAt', '<=', server.clock.now())
    .orderBy('answeredAt')
    .orderBy('id')
    .execute();
}

async function listVisibleOutcomes(server, student) {
  await refreshStudentAttempts(server.context, student.id);
  return (await readVisibleHistory(server, student)).map(row => row.outcome);
}

function correctFirstQuestion(college, paper, change) {
  const input = { questionId: paper.questionIds[0], reason: 'The key was wrong.', ...change };
  return college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input,
  });
}

test('the job dates answers at the finish, in paper order', async ({
  server,
  college,
  paper,
  attemptClient,
}) => {
  await attemptClient.submitAnswers([0, { value: 1, timeSec: 12 }]);
  const dates = { answeredAt: server.clock.now(), solutionsAt: new Date(paper.solutionsAt) };
  server.clock.advanceTime(MINUTE_MS);
  await server.runDueJobs();
  expect(await readVisibleHistory(server, college.student)).toMatchObject([
    { ...dates, questionId: paper.questionIds[0], outcome: 'correct', marksLost: 0, difficulty: 2 },
    { ...dates, questionId: paper.questionIds[1], outcome: 'wrong', marksLost: 5, timeSec: 12 },
    { ...dates, questionId: paper.questionIds[2], outcome: 'blank', marksLost: 4, timeSec: 0 },
  ]);
});

test('an abandoned attempt enters the history without a job', async ({
  server,
  college,
  attemptClient,
}) => {
  await attemptClient.saveAnswers([1]);
  server.clock.setTime(attemptClient.attempt.deadline);
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['wrong', 'blank', 'blank']);
});

test('concurrent writers record each answer once', async ({ server, college, attemptClient }) => {
  await attemptClient.submitAnswers([1, 1, 1]);
  const listOutcomes = () => listVisibleOutcomes(server, college.student);
  const [outcomes] = await Promise.all([listOutcomes(), listOutcomes(), server.runDueJobs()]);
  expect(outcomes).toEqual(['wrong', 'wrong', 'wrong']);
});

test('a submit from a fast clock is visible at once', async ({
  server,
  college,
  attemptClient,
}) => {
  await attemptClient.submitAnswers([], getStamp(server, 30 * MINUTE_MS));
  expect(await listVisibleOutcomes(server, college.student)).toHaveLength(3);
});

test('a topic with two questions waits for the solutions', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college, { questions: 2 });
  await completeTestAttempt(server, college.student, paper, [0, 1]);
  expect(await listVisibleOutcomes(server, college.student)).toEqual([]);
  server.clock.setTime(paper.solutionsAt);
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['correct', 'wrong']);
});

test('a topic with one answer waits for the solutions', async ({ server, college }) => {
  const { topics } = (await createTestSyllabus(server)).physics.chapters[0];
  const questions = topics.flatMap(topic => Array(3).fill({ topicId: topic.id }));
  const paper = await publishTestPaper(server, college, { questions });
  await completeTestAttempt(server, college.student, paper, [1, 1, 1, 0]);
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['wrong', 'wrong', 'wrong']);
  server.clock.setTime(paper.solutionsAt);
  expect(await listVisibleOutcomes(server, college.student)).toContain('correct');
});

test('the history follows each correction', async ({ server, college, paper, attemptClient }) => {
  await attemptClient.submitAnswers([1, 1]);
  await releaseSolutions(server, paper);
  await correctFirstQuestion(college, paper, { dropped: true });
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['wrong', 'blank']);
  await correctFirstQuestion(college, paper, { accepted: [1] });
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['correct', 'wrong', 'blank']);
});

test('held answers enter only when accepted', async ({ server, college, paper, attemptClient }) => {
  await attemptClient.submitAnswers();
  await attemptClient.submitAnswers([0]);
  await releaseSolutions(server, paper);
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['blank', 'blank', 'blank']);

  const args = { params: { id: paper.id }, input: { decision: 'accept' } };
  await college.teacher.call(attemptRoutes.decideHeldAnswers, args);
  expect(await listVisibleOutcomes(server, college.student)).toEqual(['correct', 'blank', 'blank']);
});
