import { authRoutes } from '@ankpath/core/contract/auth';
import { userRoutes } from '@ankpath/core/contract/users';
import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';

const input = { currentPassword: TEST_PASSWORD, newPassword: 'my-own-password' };
const wrongInput = { ...input, currentPassword: 'wrong-password' };

const loginUser = (server, { collegeId }, password) =>
  server.anonymous.call(authRoutes.login, { input: { collegeId, password } });

describe('password change', () => {
  test('replaces the issued password', async ({ server, college }) => {
    await college.student.call(userRoutes.changePassword, { input });
    const { user } = await loginUser(server, college.student, input.newPassword);
    expect(user.hasIssuedPassword).toBe(false);
  });

  test('ends the sessions of other devices only', async ({ server, college }) => {
    const { token } = await loginUser(server, college.student, TEST_PASSWORD);
    const otherDevice = createApiClient(server.url, token);
    await college.student.call(userRoutes.changePassword, { input });
    expect((await otherDevice.sendRequest(authRoutes.getCurrentUser)).status).toBe(401);
    expect((await college.student.sendRequest(authRoutes.getCurrentUser)).status).toBe(200);
  });

  test('rejects a wrong current password without signing out', async ({ college }) => {
    const error = await college.student.callExpectingError(userRoutes.changePassword, {
      input: wrongInput,
    });
    expect(error).toMatchObject({ status: 400, code: 'wrong_password', field: 'currentPassword' });
  });

  test('rejects the current password as the new one', async ({ college }) => {
    const error = await college.student.callExpectingError(userRoutes.changePassword, {
      input: { ...input, newPassword: TEST_PASSWORD },
    });
    expect(error.field).toBe('newPassword');
  });

  test('is throttled after five wrong passwords', async ({ college }) => {
    for (let index = 0; index < 5; index++) {
      await college.student.sendRequest(userRoutes.changePassword, { input: wrongInput });
    }
    expect((await college.student.sendRequest(userRoutes.changePassword, { input })).status).toBe(
      429,
    );
  });
});
