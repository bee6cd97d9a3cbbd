import { practiceRoutes } from '@ankpath/core/contract/practice';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  answerPracticeQuestions,
  createPracticeTopic,
  repeatResult,
  startPractice,
} from '@ankpath/dev/testing/practice';
import { expect } from 'vitest';

async function completeSession(server, student, scope, results, timeSec?) {
  server.clock.advanceTime(MINUTE_MS);
  const session = await startPractice(student, scope);
  await answerPracticeQuestions(server, student, session, results, timeSec);
  return student.call(practiceRoutes.getSessionSummary, { params: { id: session.id } });
}

test('totals the session', async ({ server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, 3);
  const summary = await completeSession(server, college.student, topic, [true, false, false], 40);
  expect(summary).toMatchObject({ attempted: 3, correct: 1, meanTimeSec: 40, level: 1 });
});

test('a used-up topic offers another round and the whole chapter', async ({ server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, 1);
  const { chapterId } = topic;
  await createPracticeTopic(server, college.teacher, [{}, {}, { mode: 'ncert' }], { chapterId });
  const summary = await completeSession(server, college.student, topic, [true]);
  expect(summary).toMatchObject({ roundQuestionCount: 1, otherTopicQuestionCount: 2 });
});

test('suggests another topic in danger', async ({ server, college }) => {
  const otherTopic = await createPracticeTopic(server, college.teacher, 5);
  await completeSession(server, college.student, otherTopic, repeatResult(false, 5));
  const topic = await createPracticeTopic(server, college.teacher, 6);
  const summary = await completeSession(server, college.student, topic, repeatResult(false, 6));
  expect(summary.nextDangerTopic.topicId).toBe(otherTopic.topicId);
});

test("lists the student's earlier drills that have answers, latest first", async ({
  server,
  college,
}) => {
  const topic = await createPracticeTopic(server, college.teacher, 2);
  const drill = { ...topic, mode: 'speed' };
  await completeSession(server, college.student, drill, [false, false], 90);
  await completeSession(server, college.student, drill, [true, false], 70);
  await completeSession(server, college.student, drill, []);
  await completeSession(server, college.student, topic, [true]);
  await completeSession(server, college.other.student, drill, [true]);
  const { earlierDrills } = await completeSession(server, college.student, drill, [true]);
  expect(earlierDrills).toMatchObject([
    { attempted: 2, correct: 1, meanTimeSec: 70 },
    { attempted: 2, correct: 0, meanTimeSec: 90 },
  ]);
});
