import { authRoutes } from '@ankpath/core/contract/auth';
import { deletionRoutes } from '@ankpath/core/contract/deletion';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { userRoutes } from '@ankpath/core/contract/users';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { deactivateOtherHeadOfficeAdmins } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestQuestion } from '@ankpath/dev/testing/questions';
import { createTestSeries } from '@ankpath/dev/testing/series';
import {
  getTestAttempt,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

async function requestDeletion(user) {
  const { id } = await user.call(deletionRoutes.createRequest);
  return { params: { id } };
}

const deleteUser = async (admin, user) =>
  admin.call(deletionRoutes.approveRequest, await requestDeletion(user));

/** The student ranks first and the other campus's student second. */
async function createRanking(server, college, options) {
  const paper = await publishTestPaper(server, college, { scope: 'national', ...options });
  await completeTestAttempt(server, college.student, paper, [0, 0, 0]);
  const secondAttempt = await completeTestAttempt(server, college.other.student, paper, [0]);
  await releaseSolutions(server, paper);
  return secondAttempt;
}

describe('request', () => {
  test('only one can be pending per user', async ({ college }) => {
    await requestDeletion(college.student);
    expect((await college.student.callExpectingError(deletionRoutes.createRequest)).code).toBe(
      'request_pending',
    );
  });

  test("is listed only for its campus's admins", async ({ college }) => {
    await Promise.all([college.student, college.other.student].map(requestDeletion));
    const { items } = await college.admin.call(deletionRoutes.listRequests, { input: {} });
    expect(items).toMatchObject([{ userId: college.student.id, status: 'pending' }]);
  });
});

describe('denial', () => {
  test('shows its reason to the user', async ({ college }) => {
    const args = await requestDeletion(college.student);
    await college.admin.call(deletionRoutes.denyRequest, {
      ...args,
      input: { reason: 'Fees are due.' },
    });
    const { request } = await college.student.call(deletionRoutes.getOwnRequest);
    expect(request).toMatchObject({ status: 'denied', denialReason: 'Fees are due.' });
  });

  test('allows a new request', async ({ college }) => {
    await college.admin.call(deletionRoutes.denyRequest, await requestDeletion(college.student));
    await requestDeletion(college.student);
    expect((await college.student.call(deletionRoutes.getOwnRequest)).request.status).toBe(
      'pending',
    );
  });

  test('cannot be turned into an approval', async ({ college }) => {
    const args = await requestDeletion(college.student);
    await college.admin.call(deletionRoutes.denyRequest, args);
    expect((await college.admin.callExpectingError(deletionRoutes.approveRequest, args)).code).toBe(
      'request_decided',
    );
  });
});

describe('approval', () => {
  test('signs the user out', async ({ college }) => {
    await deleteUser(college.admin, college.student);
    expect((await college.student.sendRequest(authRoutes.getCurrentUser)).status).toBe(401);
  });

  test('cannot be undone by reactivation', async ({ college }) => {
    await deleteUser(college.admin, college.student);
    const error = await college.admin.callExpectingError(userRoutes.updateUser, {
      params: { id: college.student.id },
      input: { active: true },
    });
    expect(error.status).toBe(404);
  });

  test('frees the college ID', async ({ college }) => {
    const { collegeId } = college.student;
    await deleteUser(college.admin, college.student);
    expect(await college.addStudent({ collegeId })).toMatchObject({ collegeId });
  });

  test('recomputes ranks', async ({ server, college }) => {
    const attempt = await createRanking(server, college);
    await deleteUser(college.admin, college.student);
    expect(await getTestAttempt(college.other.student, attempt)).toMatchObject({
      rank: 1,
      percentile: 100,
    });
  });

  test('recomputes series standings', async ({ server, college }) => {
    const { id: seriesId } = await createTestSeries(server);
    await createRanking(server, college, { seriesId });
    await deleteUser(college.admin, college.student);
    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();
    const standings = await server.context.db
      .selectFrom('seriesStandings')
      .selectAll()
      .where('seriesId', '=', seriesId)
      .execute();
    expect(standings).toMatchObject([{ studentId: college.other.student.id, rank: 1 }]);
  });

  test("keeps a teacher's questions for the college", async ({ server, college }) => {
    const { id, stem } = await createTestQuestion(server, college.teacher);
    await deleteUser(college.admin, college.teacher);
    expect(await college.admin.call(questionRoutes.getQuestion, { params: { id } })).toMatchObject({
      stem,
    });
  });

  test('is refused for the last head-office admin', async ({ server, college }) => {
    const { headOffice } = college;
    await deactivateOtherHeadOfficeAdmins(server, headOffice);
    const error = await headOffice.callExpectingError(
      deletionRoutes.approveRequest,
      await requestDeletion(headOffice),
    );
    expect(error.code).toBe('last_head_office_admin');
  });
});
