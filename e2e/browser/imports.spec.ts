import { authRoutes } from '@ankpath/core/contract/auth';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { USER_HEADER } from '@ankpath/dev/testing/imports';
import {
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  test,
} from './support';
import { chooseCsvFile, downloadPasswordSheet } from './support/imports';

test.beforeEach(async ({ page, college }) => {
  await openApp(page, college.admin);
  await clickButton(page, 'Import');
});

test('a file with problems lists them by row and cannot be applied', async ({ page }) => {
  await expectAccessible(page);
  await chooseCsvFile(
    page,
    USER_HEADER,
    '2.4E+11,Kabir Shah,Student,JEE,,',
    '00123,सई जोशी,Student,NEET,,',
    '00124,Zoya Gill,Student,JEE,,JEE 2027 Z',
  );
  await expect(getVisibleText(page, /^Row \d/)).toHaveText(['Row 2', 'Row 4']);
  await expect(page.getByRole('button', { name: 'Add 1 person' })).toBeHidden();
  await expectAccessible(page);
});

test('a lost password sheet can be replaced by one that signs in', async ({ page, server }) => {
  await chooseCsvFile(
    page,
    USER_HEADER,
    `00${generateSuffix()},सई जोशी,Student,MHT-CET,,JEE 2027 A`,
  );
  await expect(getVisibleText(page, 'सई जोशी')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Add 1 person');
  await downloadPasswordSheet(page);
  await clickButton(page, 'Issue new passwords');
  await confirmDialog(page, 'Issue new passwords');
  await expectAccessible(page);
  const [input] = await downloadPasswordSheet(page);
  expect((await server.anonymous.sendRequest(authRoutes.login, { input })).status).toBe(200);
});
