import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import { userRoutes } from '@ankpath/core/contract/users';
import { generateSuffix, TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';

const updateUser = (caller, { id }, input) =>
  caller.call(userRoutes.updateUser, { params: { id }, input });
const getUpdateError = (caller, { id }, input) =>
  caller.callExpectingError(userRoutes.updateUser, { params: { id }, input });
const getSessionStatus = async user => (await user.sendRequest(authRoutes.getCurrentUser)).status;
const getLoginStatus = async (server, { collegeId }, password) =>
  (await server.anonymous.sendRequest(authRoutes.login, { input: { collegeId, password } })).status;

async function listNames(caller, input) {
  const { items } = await caller.call(userRoutes.listUsers, { input });
  return items.map(user => user.name);
}

describe('user list', () => {
  test("holds only a campus admin's own campus, by name", async ({ college }) => {
    expect(await listNames(college.admin, {})).toEqual([
      'Asha Patil',
      'Farah Khan',
      'Ravi Kulkarni',
    ]);
  });

  test('is empty when a campus admin filters by another campus', async ({ college }) => {
    expect(await listNames(college.admin, { campusId: college.other.campus.id })).toEqual([]);
  });

  test.for([
    ['words in any order and case', 'PATIL ash', ['Asha Patil']],
    ['Devanagari', 'जोशी', ['सई जोशी']],
    ['a literal percent sign', '%', []],
  ])('searches for %s', async ([, search, expected], { college }) => {
    await college.addStudent({ name: 'सई जोशी' });
    expect(await listNames(college.admin, { search })).toEqual(expected);
  });

  test('puts names that start with the search first', async ({ college }) => {
    await college.addStudent({ name: 'Shalini Rao' });
    expect(await listNames(college.admin, { search: 'sha' })).toEqual([
      'Shalini Rao',
      'Asha Patil',
    ]);
  });

  test('searches by college ID', async ({ college }) => {
    const search = college.teacher.collegeId;
    expect(await listNames(college.headOffice, { search })).toEqual(['Ravi Kulkarni']);
  });

  test('combines filters', async ({ college }) => {
    await updateUser(college.admin, await college.addStudent({ name: 'Zoya' }), { active: false });
    const filters = { batchId: college.batch.id, role: 'student', active: true };
    expect(await listNames(college.headOffice, filters)).toEqual(['Asha Patil']);
  });
});

describe('user update', () => {
  test('keeps the fields that are not sent', async ({ college }) => {
    const user = await updateUser(college.admin, college.student, { name: 'Asha Rao' });
    expect(user).toMatchObject({ name: 'Asha Rao', stream: 'JEE', batchIds: [college.batch.id] });
  });

  test("leaves the old campus's batches on a campus change", async ({ college }) => {
    const campusId = college.other.campus.id;
    const user = await updateUser(college.headOffice, college.student, { campusId });
    expect(user).toMatchObject({ campusId, batchIds: [] });
  });

  test('rejects a college ID that is in use in another letter case', async ({ college }) => {
    const collegeId = college.teacher.collegeId.toUpperCase();
    const error = await getUpdateError(college.admin, college.student, { collegeId });
    expect(error).toMatchObject({ status: 409, field: 'collegeId' });
  });

  test('lets head office promote an admin explicitly', async ({ college }) => {
    const user = await updateUser(college.headOffice, college.admin, { headOffice: true });
    expect(user).toMatchObject({ headOffice: true, campusId: null });
  });
});

describe('privilege escalation', () => {
  test.for([
    ['headOffice', () => ({ headOffice: true }), 403],
    ['a null campusId', () => ({ campusId: null }), 400],
    ['another campus', ({ other }) => ({ campusId: other.campus.id }), 403],
    ["another campus's batch", ({ other }) => ({ batchIds: [other.batch.id] }), 400],
  ])('a campus admin cannot set %s', async ([, buildChanges, status], { college }) => {
    const changes = buildChanges(college);
    const input = {
      collegeId: `N${generateSuffix()}`,
      name: 'Kabir Shah',
      role: 'admin',
      campusId: college.campus.id,
      password: TEST_PASSWORD,
      ...changes,
    };
    expect(await getUpdateError(college.admin, college.admin, changes)).toMatchObject({ status });
    expect(await college.admin.callExpectingError(userRoutes.createUser, { input })).toMatchObject({
      status,
    });
  });

  test("a campus admin cannot reset head office's password", async ({ college }) => {
    const error = await getUpdateError(college.admin, college.headOffice, {
      password: 'new-password',
    });
    expect(error.status).toBe(404);
  });

  test("a campus admin cannot move another campus's student to their own", async ({ college }) => {
    const error = await getUpdateError(college.admin, college.other.student, {
      campusId: college.campus.id,
    });
    expect(error.status).toBe(404);
  });

  test('a null campusId from head office does not make a head-office admin', async ({
    college,
  }) => {
    const error = await getUpdateError(college.headOffice, college.admin, { campusId: null });
    expect(error.field).toBe('campusId');
  });

  test('PATCH /me changes only the leaderboard preference', async ({ college }) => {
    const input = { showNameOnLeaderboard: true, role: 'admin', name: 'Topper' };
    expect(await college.student.call(userRoutes.updatePreferences, { input })).toMatchObject({
      showNameOnLeaderboard: true,
      role: 'student',
      name: 'Asha Patil',
    });
  });
});

describe('deactivation', () => {
  test('signs the user out at the next request', async ({ college }) => {
    await updateUser(college.admin, college.student, { active: false });
    expect(await getSessionStatus(college.student)).toBe(401);
  });

  test('blocks sign-in until reactivation', async ({ server, college }) => {
    await updateUser(college.admin, college.student, { active: false });
    expect(await getLoginStatus(server, college.student, TEST_PASSWORD)).toBe(401);
    await updateUser(college.admin, college.student, { active: true });
    expect(await getLoginStatus(server, college.student, TEST_PASSWORD)).toBe(200);
  });

  test('reactivation does not restore old sessions', async ({ college }) => {
    await updateUser(college.admin, college.student, { active: false });
    await updateUser(college.admin, college.student, { active: true });
    expect(await getSessionStatus(college.student)).toBe(401);
  });
});

describe('password reset', () => {
  const resetPassword = ({ admin, student }) =>
    admin.call(userRoutes.resetPassword, { params: { id: student.id } });

  test('ends every session', async ({ college }) => {
    await resetPassword(college);
    expect(await getSessionStatus(college.student)).toBe(401);
  });

  test('invalidates the old password', async ({ server, college }) => {
    await resetPassword(college);
    expect(await getLoginStatus(server, college.student, TEST_PASSWORD)).toBe(401);
  });

  test('lets a throttled student sign in at once', async ({ server, college }) => {
    for (let index = 0; index < 5; index++) {
      await getLoginStatus(server, college.student, 'wrong-password');
    }
    const { password } = await resetPassword(college);
    expect(await getLoginStatus(server, college.student, password)).toBe(200);
  });
});

describe('batch assignment', () => {
  test.for([
    ['add', ['JEE 2027 A', 'JEE 2027 B']],
    ['replace', ['JEE 2027 B']],
  ])('%s applies to every selected user', async ([action, expected], { college }) => {
    const { admin, student, teacher, batch } = college;
    const { id } = await admin.call(campusRoutes.createBatch, {
      input: { ...batch, name: 'JEE 2027 B' },
    });
    await admin.call(userRoutes.assignBatches, {
      input: { userIds: [student.id, teacher.id], batchIds: [id], action },
    });
    const { items } = await admin.call(userRoutes.listUsers, { input: { batchId: id } });
    expect(items.map(user => user.batchNames)).toEqual([expected, expected]);
  });

  test('remove affects only the selected users', async ({ college }) => {
    const { admin, student, batch } = college;
    await admin.call(userRoutes.assignBatches, {
      input: { userIds: [student.id], batchIds: [batch.id], action: 'remove' },
    });
    expect(await listNames(admin, { batchId: batch.id })).toEqual(['Ravi Kulkarni']);
  });

  test('rejects users of several campuses', async ({ college }) => {
    const userIds = [college.student.id, college.other.student.id];
    const error = await college.headOffice.callExpectingError(userRoutes.assignBatches, {
      input: { userIds, batchIds: [college.batch.id], action: 'add' },
    });
    expect(error.message).toBe('Choose people of one campus.');
  });
});
