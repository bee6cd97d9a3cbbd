import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import {
  checkOption,
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  test,
} from './support';

test.beforeEach(({ page, college }) => openApp(page, college.admin));

test('the list shows an edit of a person who was found by search', async ({ page, college }) => {
  await page.getByRole('searchbox').fill(college.student.collegeId);
  await expect(page.getByRole('button', { name: 'Ravi Kulkarni' })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Asha Patil' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: `Asha Rao ${college.student.collegeId}` }),
  ).toBeVisible();
});

test('a college ID that is in use is reported, and the form is kept', async ({ page, college }) => {
  await clickButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'Name' }).fill('Kabir Shah');
  await page.getByRole('textbox', { name: 'College ID' }).fill(college.student.collegeId);
  await page.getByRole('radio', { name: 'NEET' }).click();
  await page.getByLabel('First password').fill('first-password');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'This college ID is already in use.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Kabir Shah');
  await expectAccessible(page);
});

test('a reset shows a password that signs in', async ({ page, server, college }) => {
  await page.getByRole('button', { name: 'Asha Patil' }).click();
  await clickButton(page, 'Reset password');
  await confirmDialog(page, 'Reset password');
  const input = {
    collegeId: college.student.collegeId,
    password: await page.getByTestId('new-password').innerText(),
  };
  await expectAccessible(page);
  expect((await server.anonymous.sendRequest(authRoutes.login, { input })).status).toBe(200);
});

test('a deactivated person can be reactivated', async ({ page }) => {
  const notice = getVisibleText(page, 'This account is deactivated');
  await page.getByRole('button', { name: 'Asha Patil' }).click();
  await clickButton(page, 'Deactivate');
  await confirmDialog(page, 'Deactivate');
  await expect(notice).toBeVisible();
  await clickButton(page, 'Reactivate');
  await expect(notice).toBeHidden();
});

test('all filtered people are moved to a batch at once', async ({ page, college }) => {
  await college.addStudent({ name: 'Kabir Shah' });
  await college.admin.call(campusRoutes.createBatch, {
    input: { ...college.batch, name: 'Toppers' },
  });
  await clickButton(page, 'Role');
  await page.getByRole('radio', { name: 'Student' }).click();
  await clickButton(page, 'Select people');
  await clickButton(page, 'Select all');
  await expect(getVisibleText(page, '2 selected')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Assign batches');
  await page.getByRole('radio', { name: 'Move to' }).click();
  await checkOption(page, 'Batches', 'Toppers');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Student · Toppers')).toHaveCount(2);
});

test('a renamed batch shows in the list of people', async ({ page }) => {
  await clickButton(page, 'Campuses and batches');
  await page.getByRole('button', { name: 'JEE 2027 A JEE · 2027 · 1 student' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Achievers');
  await expectAccessible(page);
  await confirmDialog(page, 'Save');
  await expectAccessible(page);
  await page.goBack();
  await expect(getVisibleText(page, 'Student · Achievers')).toBeVisible();
});
