import { userRoutes } from '@ankpath/core/contract/users';
import { createTestUser, deactivateOtherHeadOfficeAdmins } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';

describe('the last head-office admin', () => {
  test.for([
    ['deactivated', () => ({ active: false })],
    ['moved to a campus', ({ campus }) => ({ headOffice: false, campusId: campus.id })],
  ])('cannot be %s', async ([, buildChanges], { server, college }) => {
    const { headOffice } = college;
    await deactivateOtherHeadOfficeAdmins(server, headOffice);
    const error = await headOffice.callExpectingError(userRoutes.updateUser, {
      params: { id: headOffice.id },
      input: buildChanges(college),
    });
    expect(error.code).toBe('last_head_office_admin');
  });

  test('remains when all deactivate themselves concurrently', async ({ server, college }) => {
    await deactivateOtherHeadOfficeAdmins(server, college.headOffice);
    const otherAdmins = await Promise.all(
      Array.from({ length: 7 }, () => createTestUser(server, { role: 'admin', headOffice: true })),
    );
    const responses = await Promise.all(
      [college.headOffice, ...otherAdmins].map(admin =>
        admin.sendRequest(userRoutes.updateUser, {
          params: { id: admin.id },
          input: { active: false },
        }),
      ),
    );
    expect(responses.filter(response => !response.ok).map(({ status }) => status)).toEqual([409]);
  });
});
