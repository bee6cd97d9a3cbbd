import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { testResultRoutes } from '@ankpath/core/contract/testResults';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  createDraftPaper,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const getOverview = (staff, { id }, input = {}) =>
  staff.call(testResultRoutes.getTestResults, { params: { id }, input });

async function listStudents(staff, { id }, input = {}) {
  return (await staff.call(testResultRoutes.listStudentResults, { params: { id }, input })).items;
}

async function listStudentIds(staff, paper, input = {}) {
  return (await listStudents(staff, paper, input)).map(student => student.studentId);
}

describe('while a test is open', () => {
  test('counts and lists who has submitted, started or not come', async ({ server, college }) => {
    const { teacher, student } = college;
    const [writer, absentee] = [await college.addStudent(), await college.addStudent()];
    const paper = await publishTestPaper(server, college);
    await completeTestAttempt(server, student, paper, [0]);
    await startTestAttempt(writer, paper);

    const participation = { submitted: 1, inProgress: 1, absent: 1 };
    expect(await getOverview(teacher, paper)).toMatchObject({
      participation,
      comparedGroups: [{ id: college.batch.id, participation }],
    });
    expect(await listStudentIds(teacher, paper, { status: 'submitted' })).toEqual([student.id]);
    expect(await listStudentIds(teacher, paper, { status: 'inProgress' })).toEqual([writer.id]);
    expect(await listStudentIds(teacher, paper, { status: 'absent' })).toEqual([absentee.id]);
  });

  test('lists scores without ranks', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    await completeTestAttempt(server, college.student, paper, [0]);

    expect(await listStudents(college.teacher, paper)).toMatchObject([
      { marks: { score: 4, standing: null } },
    ]);
  });
});

describe('absent students', () => {
  test('leave out those who joined after the close', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    await releaseSolutions(server, paper);
    await college.addStudent();

    expect(await listStudentIds(college.teacher, paper, { status: 'absent' })).toEqual([
      college.student.id,
    ]);
  });

  test("leave out other streams for a series' test", async ({ server, college }) => {
    const { id: seriesId } = await server.context.db
      .insertInto('series')
      .values({ name: generateSuffix(), stream: 'NEET' })
      .returning('id')
      .executeTakeFirstOrThrow();
    const neetStudent = await college.addStudent({ stream: 'NEET' });
    const paper = await publishTestPaper(server, college, { scope: 'national', seriesId });

    expect(await listStudentIds(college.admin, paper, { status: 'absent' })).toEqual([
      neetStudent.id,
    ]);
  });
});

describe('in a nationwide test', () => {
  async function submitAtBothCampuses(server, college) {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    await completeTestAttempt(server, college.student, paper, [0, 1]);
    await completeTestAttempt(server, college.other.student, paper, [0, 0]);
    return paper;
  }

  test.for(['teacher', 'admin'])(
    'a campus %s sees only the names of their own students',
    async (role, { server, college }) => {
      const paper = await submitAtBothCampuses(server, college);
      const [absentee] = [await college.addStudent(), await college.other.addStudent()];
      const groupId = college.other.campus.id;

      expect(await listStudentIds(college[role], paper)).toEqual([college.student.id]);
      expect(await listStudentIds(college[role], paper, { status: 'absent' })).toEqual([
        absentee.id,
      ]);
      expect(await listStudentIds(college[role], paper, { groupId })).toEqual([]);
      expect(await listStudentIds(college[role], paper, { groupId, status: 'absent' })).toEqual([]);
    },
  );

  test('a batch filter ranks within the batch beside the nationwide rank', async ({
    server,
    college,
  }) => {
    const paper = await submitAtBothCampuses(server, college);
    await releaseSolutions(server, paper);

    const [{ marks }] = await listStudents(college.teacher, paper, { groupId: college.batch.id });

    expect(marks).toMatchObject({
      standing: { rank: 2, rankedCount: 2 },
      groupStanding: { rank: 1, rankedCount: 1 },
    });
  });

  test("a batch filter gives that batch's counts and distribution", async ({ server, college }) => {
    const paper = await submitAtBothCampuses(server, college);

    expect(await getOverview(college.teacher, paper, { groupId: college.batch.id })).toMatchObject({
      participation: { submitted: 1, absent: 0 },
      distribution: { highestScore: 3 },
    });
  });

  test("another teacher's batch is not a valid filter", async ({ server, college }) => {
    const { id } = await submitAtBothCampuses(server, college);
    const request = { params: { id }, input: { groupId: college.other.batch.id } };

    const error = await college.teacher.callExpectingError(
      testResultRoutes.getTestResults,
      request,
    );

    expect(error.status).toBe(404);
  });

  test('other staff get questions and topics only once solutions are out', async ({
    server,
    college,
  }) => {
    const paper = await submitAtBothCampuses(server, college);
    const request = { params: { id: paper.id }, input: {} };
    const getAccess = async () => ({
      status: (await college.admin.sendRequest(testResultRoutes.getQuestionResults, request))
        .status,
      topicCount: (await getOverview(college.admin, paper)).teachAgainTopics.length,
    });

    expect(await getAccess()).toEqual({ status: 403, topicCount: 0 });
    await releaseSolutions(server, paper);
    expect(await getAccess()).toEqual({ status: 200, topicCount: 1 });
  });
});

test('warns of a key that the top scorers contradict, until it is corrected', async ({
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college);
  for (const values of [
    [0, 0, 2],
    [0, 0, 2],
    [1, 1, 0],
  ]) {
    await completeTestAttempt(server, await college.addStudent(), paper, values);
  }
  await releaseSolutions(server, paper);
  const questionId = paper.questionIds[2];

  expect((await getOverview(college.teacher, paper)).suspectKeys).toEqual([
    { questionId, index: 2, value: 2, agreeingCount: 2, topScorerCount: 2 },
  ]);
  await college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId, accepted: [2], reason: 'Misprinted key' },
  });
  expect((await getOverview(college.teacher, paper)).suspectKeys).toEqual([]);
});

test('finds a student by any words of their name', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  const imran = await college.addStudent({ name: 'Imran Shaikh' });
  await completeTestAttempt(server, college.student, paper, [0]);
  await completeTestAttempt(server, imran, paper, [0]);

  expect(await listStudentIds(college.teacher, paper, { search: 'shaikh IM' })).toEqual([imran.id]);
});

test('a draft has no results', async ({ server, college }) => {
  const { id } = await createDraftPaper(server, college);

  const error = await college.teacher.callExpectingError(testResultRoutes.getTestResults, {
    params: { id },
    input: {},
  });

  expect(error).toMatchObject({ status: 409, code: 'test_not_published' });
});
