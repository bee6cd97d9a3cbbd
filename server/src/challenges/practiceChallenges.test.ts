import { challengeRoutes } from '@ankpath/core/contract/challenges';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createPracticeTopic, runPracticeSession } from '@ankpath/dev/testing/practice';
import { publishTestPaper, releaseSolutions } from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';

const listOwnChallenges = async student =>
  (await student.call(challengeRoutes.listOwnChallenges, { input: {} })).items;

const listGroups = async user => (await user.call(challengeRoutes.listGroups, { input: {} })).items;

async function acceptChallenges(teacher) {
  const [{ id }] = await listGroups(teacher);
  const input = { status: 'accepted', reason: 'The answer is B.' };
  await teacher.call(challengeRoutes.decideGroup, { params: { id }, input });
}

const getQuestion = (teacher, { id }) =>
  teacher.call(questionRoutes.getQuestion, { params: { id } });

const test = baseTest.extend({
  /** The teacher's question, which the student has answered in practice and challenged. */
  async question({ server, college }, use) {
    const topic = await createPracticeTopic(server, college.teacher, 1);
    await runPracticeSession(server, college.student, topic, [false]);
    const [question] = topic.questions;
    const input = { questionId: question.id, reason: 'B is right.' };
    await college.student.call(challengeRoutes.raiseChallenge, { input });
    await use(question);
  },
});

test('a student cannot challenge a question that they never answered', async ({
  college,
  question,
}) => {
  const input = { questionId: question.id, reason: 'B is right.' };
  const error = await college.other.student.callExpectingError(challengeRoutes.raiseChallenge, {
    input,
  });
  expect(error.status).toBe(404);
});

test('a challenge goes to those who can edit the question', async ({ college, question }) => {
  const expectedGroups = [{ questionId: question.id, test: null }];
  expect(await listGroups(college.teacher)).toMatchObject(expectedGroups);
  expect(await listGroups(college.admin)).toMatchObject(expectedGroups);
  expect(await listGroups(college.other.admin)).toEqual([]);
});

test('accepting takes an unedited question out of practice', async ({ college, question }) => {
  await acceptChallenges(college.teacher);
  expect((await getQuestion(college.teacher, question)).needsEdit).toBe(true);
});

test('accepting leaves an edited question in practice', async ({ college, question }) => {
  const { id, ...fields } = question;
  const input = { ...fields, answer: 1 };
  await college.teacher.call(questionRoutes.updateQuestion, { params: { id }, input });
  await acceptChallenges(college.teacher);
  expect((await getQuestion(college.teacher, question)).needsEdit).toBe(false);
});

test("a decision is hidden while the question is in the student's test", async ({
  server,
  college,
  question,
}) => {
  await acceptChallenges(college.teacher);
  const paper = await publishTestPaper(server, college, { questionIds: [question.id] });
  expect(await listOwnChallenges(college.student)).toEqual([]);
  await releaseSolutions(server, paper);
  expect(await listOwnChallenges(college.student)).toMatchObject([
    { status: 'accepted', decisionReason: 'The answer is B.' },
  ]);
});
