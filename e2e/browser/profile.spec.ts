import { deletionRoutes } from '@ankpath/core/contract/deletion';
import { userRoutes } from '@ankpath/core/contract/users';
import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { publishTestPaper, completeTestAttempt } from '@ankpath/dev/testing/tests';
import {
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openProfile,
  openTab,
  signIn,
  signOut,
  test,
} from './support';
import { chooseAnswer, enterNewTest } from './support/player';

test('acceptance 11: an approved deletion deactivates the user and removes their attempts', async ({
  page,
  server,
  college,
}) => {
  const { student, admin } = college;
  await completeTestAttempt(server, student, await publishTestPaper(server, college), [0, 1]);
  await openApp(page, student);
  await openProfile(page);
  await clickButton(page, 'Request data deletion');
  await expectAccessible(page);
  await confirmDialog(page, 'Send request');
  await expect(getVisibleText(page, 'Waiting for the college office')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Sign out');

  await signIn(page, admin);
  await openTab(page, 'Requests');
  await clickButton(page, 'Approve: Asha Patil');
  await expectAccessible(page);
  await confirmDialog(page, 'Erase for good');
  await page.getByRole('tab', { name: 'Approved' }).click();
  await expect(getVisibleText(page, 'Erased account')).toBeVisible();
  await expectAccessible(page);

  const { rows } = await server.context.pool.query(
    'select active, (select count(*) from attempts where student_id = $1) as "attemptCount" from users where id = $1',
    [student.id],
  );
  expect(rows).toEqual([{ active: false, attemptCount: 0 }]);
});

test('a denied request shows its reason in Profile', async ({ page, college }) => {
  await college.student.call(deletionRoutes.createRequest);
  await openApp(page, college.admin);
  await openTab(page, 'Requests');
  await clickButton(page, 'Deny: Asha Patil');
  await page.getByLabel('Reason').fill('A parent must agree first.');
  await confirmDialog(page, 'Deny');
  await signOut(page);

  await signIn(page, college.student);
  await openProfile(page);
  await expect(getVisibleText(page, 'A parent must agree first.')).toBeVisible();
});

test("Home's reminder goes once the issued password is changed", async ({ page, college }) => {
  const reminder = page.getByRole('button', { name: 'Choose your own password' });
  await openApp(page, college.student);
  await reminder.click();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByLabel('New password').fill('my-own-password');
  await page.getByLabel('Type it again').fill('my-own-password');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('a deactivated user is signed out at their next request', async ({ page, college }) => {
  await openApp(page, college.student);
  await college.admin.call(userRoutes.updateUser, {
    params: { id: college.student.id },
    input: { active: false },
  });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('Sign out warns of an answer that the server lacks', async ({ page, server, college }) => {
  await enterNewTest(page, server, college);
  await page.context().setOffline(true);
  await chooseAnswer(page, 'B');
  await page.goBack();
  await confirmDialog(page, 'Leave test');
  await openProfile(page);
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 answer is only on this device');
});
