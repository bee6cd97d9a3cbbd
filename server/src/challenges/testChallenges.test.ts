import { challengeRoutes, MAX_CHALLENGES_PER_DAY } from '@ankpath/core/contract/challenges';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { deletionRoutes } from '@ankpath/core/contract/deletion';
import { DAY_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestQuestion } from '@ankpath/dev/testing/questions';
import { createChallengedTest, runTestToRelease } from '@ankpath/dev/testing/series';
import {
  publishTestPaper,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const { raiseChallenge, decideGroup } = challengeRoutes;

const buildChallenge = (paper, index = 0, reason = 'B is right.') => ({
  input: { testId: paper.id, questionId: paper.questionIds[index], reason },
});

const buildDecision = (group, status) => ({
  params: { id: group.id },
  input: { status, reason: 'Friction does no work here.' },
});

const listOwnChallenges = async student =>
  (await student.call(challengeRoutes.listOwnChallenges, { input: {} })).items;

const listGroups = async (user, input = {}) =>
  (await user.call(challengeRoutes.listGroups, { input })).items;

describe('raising', () => {
  test('waits until the solutions are out', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    await completeTestAttempt(server, college.student, paper, [1]);
    const error = await college.student.callExpectingError(raiseChallenge, buildChallenge(paper));
    expect(error.code).toBe('solutions_not_out');
  });

  test("follows the student's own submit for homework", async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
    await completeTestAttempt(server, college.student, paper, [1]);
    await college.student.call(raiseChallenge, buildChallenge(paper, 1));
    expect(await listOwnChallenges(college.student)).toEqual([
      {
        id: expect.any(String),
        questionId: paper.questionIds[1],
        excerpt: expect.any(Array),
        test: { id: paper.id, title: paper.title, sections: paper.sections, questionIndex: 1 },
        reason: 'B is right.',
        createdAt: server.clock.now().toISOString(),
        status: 'open',
        decisionReason: null,
      },
    ]);
  });

  test('refuses a question that is not in the test', async ({ server, college }) => {
    const paper = await runTestToRelease(server, college, {}, []);
    const { id } = await createTestQuestion(server, college.teacher);
    const args = buildChallenge({ ...paper, questionIds: [id] });
    expect((await college.student.callExpectingError(raiseChallenge, args)).status).toBe(404);
  });

  test('a second time replaces the reason', async ({ server, college }) => {
    const { paper } = await createChallengedTest(server, college);
    await college.student.call(raiseChallenge, buildChallenge(paper, 0, 'C is right.'));
    expect(await listOwnChallenges(college.student)).toMatchObject([{ reason: 'C is right.' }]);
  });

  test('is limited per day', async ({ server, college }) => {
    const questions = MAX_CHALLENGES_PER_DAY + 1;
    const paper = await runTestToRelease(server, college, { questions }, []);
    for (let index = 1; index < questions; index++) {
      await college.student.call(raiseChallenge, buildChallenge(paper, index));
    }
    const args = buildChallenge(paper);
    const error = await college.student.callExpectingError(raiseChallenge, args);
    expect(error.code).toBe('challenge_limit');
    server.clock.advanceTime(DAY_MS);
    expect((await college.student.sendRequest(raiseChallenge, args)).status).toBe(200);
  });
});

describe('triage', () => {
  test('groups simultaneous challenges by question, largest first', async ({ server, college }) => {
    const { paper } = await createChallengedTest(server, college);
    const classmates = await Promise.all([1, 2, 3].map(() => college.addStudent()));
    await Promise.all(classmates.map(user => user.call(raiseChallenge, buildChallenge(paper, 2))));
    expect(await listGroups(college.teacher)).toMatchObject([
      { test: { questionIndex: 2 }, challengeCount: 3 },
      { test: { questionIndex: 0 }, challengeCount: 1 },
    ]);
    expect(await college.teacher.call(challengeRoutes.countOpenGroups)).toEqual({ openCount: 2 });
  });

  test('shows reasons without their authors', async ({ server, college }) => {
    const { group } = await createChallengedTest(server, college);
    const { items } = await college.teacher.call(challengeRoutes.listGroupReasons, {
      params: { id: group.id },
    });
    expect(items).toEqual([
      { id: expect.any(String), reason: 'B is right.', createdAt: group.openedAt },
    ]);
  });

  test("gives a nationwide test's challenges to its author only", async ({ server, college }) => {
    const author = college.other.admin;
    await createChallengedTest(server, college, { scope: 'national', author });
    expect(await listGroups(author)).toHaveLength(1);
    expect(await listGroups(college.admin)).toEqual([]);
    expect(await listGroups(college.other.teacher)).toEqual([]);
  });
});

describe('deciding', () => {
  test('a key correction accepts the challenges to its question', async ({ server, college }) => {
    const { paper } = await createChallengedTest(server, college);
    server.clock.advanceTime(1000);
    await college.student.call(raiseChallenge, buildChallenge(paper, 1));
    await college.teacher.call(correctionRoutes.createCorrection, {
      params: { id: paper.id },
      input: { questionId: paper.questionIds[0], accepted: [1], reason: 'The key had a typo.' },
    });
    expect(await listOwnChallenges(college.student)).toMatchObject([
      { status: 'open' },
      { status: 'accepted', decisionReason: 'The key had a typo.' },
    ]);
  });

  test('accepting needs a key correction', async ({ server, college }) => {
    const { group } = await createChallengedTest(server, college);
    const args = buildDecision(group, 'accepted');
    expect((await college.teacher.callExpectingError(decideGroup, args)).status).toBe(400);
  });

  test('a rejection tells the student why', async ({ server, college }) => {
    const { group } = await createChallengedTest(server, college);
    await college.teacher.call(decideGroup, buildDecision(group, 'rejected'));
    expect(await listOwnChallenges(college.student)).toMatchObject([
      { status: 'rejected', decisionReason: 'Friction does no work here.' },
    ]);
  });

  test('a decision is hidden while the student sits a test that reuses the question', async ({
    server,
    college,
  }) => {
    const { group } = await createChallengedTest(server, college);
    await college.teacher.call(decideGroup, buildDecision(group, 'rejected'));
    const laterPaper = await publishTestPaper(server, college, { questionIds: [group.questionId] });

    await startTestAttempt(college.student, laterPaper);
    expect(await listOwnChallenges(college.student)).toEqual([]);
    await completeTestAttempt(server, college.student, laterPaper, [0]);
    expect(await listOwnChallenges(college.student)).toHaveLength(1);
  });

  test('a group whose only challenger was erased needs no decision', async ({
    server,
    college,
  }) => {
    await createChallengedTest(server, college);
    const { id } = await college.student.call(deletionRoutes.createRequest);
    await college.admin.call(deletionRoutes.approveRequest, { params: { id } });
    expect(await listGroups(college.teacher)).toEqual([]);
    expect(await college.teacher.call(challengeRoutes.countOpenGroups)).toEqual({ openCount: 0 });
  });

  test('a decision is final for staff and for the student', async ({ server, college }) => {
    const { paper, group } = await createChallengedTest(server, college);
    await college.teacher.call(decideGroup, buildDecision(group, 'rejected'));
    const errors = [
      await college.admin.callExpectingError(decideGroup, buildDecision(group, 'rejected')),
      await college.student.callExpectingError(raiseChallenge, buildChallenge(paper)),
    ];
    expect(errors.map(error => error.code)).toEqual(['already_decided', 'already_decided']);
  });

  test("another student's later challenge opens a new group", async ({ server, college }) => {
    const { paper, group } = await createChallengedTest(server, college);
    await college.teacher.call(decideGroup, buildDecision(group, 'rejected'));
    await (await college.addStudent()).call(raiseChallenge, buildChallenge(paper));
    expect(await listGroups(college.teacher)).toMatchObject([
      { status: 'open', challengeCount: 1 },
    ]);
    expect(await listGroups(college.teacher, { decided: true })).toMatchObject([{ id: group.id }]);
  });
});
