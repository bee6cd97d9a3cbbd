import { clickButton, expect, openApp, test } from './support';

test('closing the browser tab over an unsaved form asks first', async ({ page, college }) => {
  await openApp(page, college.admin);
  await clickButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'Name' }).fill('Kavya Rao');

  const dialogEvent = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogEvent;
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
});

test('a sheet keeps its typed text until Discard is chosen', async ({ page, college }) => {
  await openApp(page, college.admin);
  await page.getByRole('button', { name: /^Campuses/ }).click();
  await page.getByRole('button', { name: college.campus.name }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Name').fill('JEE 2029 B');

  await clickButton(sheet, 'Close');
  await clickButton(sheet, 'Keep editing');
  await expect(sheet.getByLabel('Name')).toHaveValue('JEE 2029 B');

  await clickButton(sheet, 'Close');
  await clickButton(sheet, 'Discard');
  await expect(sheet).toBeHidden();
});
