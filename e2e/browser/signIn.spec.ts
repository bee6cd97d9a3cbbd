import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { expect, expectAccessible, openApp, signIn, signOut, submitSignIn, test } from './support';

const OFFICE_MESSAGE = 'Check your details or contact your college office.';

test('acceptance 1: a wrong password shows the college-office message, and no sign-up', async ({
  page,
  college,
}) => {
  await page.goto('/');
  await submitSignIn(page, college.student.collegeId, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText(OFFICE_MESSAGE);
  await expect(page.getByText(/sign.?up|register|create.*account/i)).toHaveCount(0);
  await expectAccessible(page);
});

test('a password that is too short shows the college-office message', async ({ page }) => {
  await page.goto('/app/');
  await submitSignIn(page, 'PN26J0142', 'short');

  await expect(page.getByRole('alert')).toHaveText(OFFICE_MESSAGE);
});

test('signing in without a connection says so', async ({ page, context }) => {
  await page.goto('/app/');
  await context.setOffline(true);
  await submitSignIn(page, 'PN26J0142', TEST_PASSWORD);

  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('a session survives a reload', async ({ page, college }) => {
  await page.goto('/app/');
  await signIn(page, college.student);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a sign-out survives a reload', async ({ page, college }) => {
  await openApp(page, college.student);
  await signOut(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
