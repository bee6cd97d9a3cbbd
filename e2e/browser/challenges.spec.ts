import { createPracticeTopic } from '@ankpath/dev/testing/practice';
import { createChallengedTest } from '@ankpath/dev/testing/series';
import { expect, expectAccessible, getVisibleText, openApp, openScreen, test } from './support';
import { chooseAnswer, getButton } from './support/player';

async function openOnlyChallenge(page, teacher) {
  await openApp(page, teacher);
  await getButton(page, 'Challenges (1)').click();
  await page.getByRole('button', { name: '1 challenge' }).click();
}

test('a student reads why their practice challenge was rejected', async ({
  page,
  browser,
  server,
  college,
}) => {
  const { chapterId } = await createPracticeTopic(server, college.teacher, 1);
  await openApp(page, college.student, 'PracticeSession', { mode: 'standard', chapterId });
  await chooseAnswer(page, 'B');
  await getButton(page, 'Challenge this question').click();
  await page.getByLabel('Reason').fill('B is right.');
  await getButton(page, 'Send challenge').click();
  await expect(getVisibleText(page, 'Challenge sent')).toBeVisible();

  const teacherPage = await browser.newPage();
  await openOnlyChallenge(teacherPage, college.teacher);
  await expect(getButton(teacherPage, 'Edit in the bank')).toBeVisible();
  await expectAccessible(teacherPage);
  await getButton(teacherPage, 'Reject').click();
  await teacherPage.getByLabel('Reason').fill('B ignores friction.');
  await getButton(teacherPage, 'Reject challenges').click();
  await expect(getVisibleText(teacherPage, 'Challenge rejected')).toBeVisible();
  await teacherPage.close();

  await openScreen(page, 'MyChallenges');
  await expect(getVisibleText(page, 'B ignores friction.')).toBeVisible();
  await expectAccessible(page);
});

test('a key that is changed after its preview is previewed again', async ({
  page,
  server,
  college,
}) => {
  await createChallengedTest(server, college);
  await openOnlyChallenge(page, college.teacher);
  await getButton(page, 'Correct the key').click();
  const sheet = page.getByRole('dialog', { name: 'Correct the key' });
  await sheet.getByRole('checkbox', { name: 'C' }).click();
  await sheet.getByLabel('Reason').fill('The question is ambiguous.');
  await getButton(sheet, 'Preview the change').click();
  await expect(sheet).toContainText('0 of 1 scores will change');
  await sheet.getByRole('switch', { name: 'Drop the question' }).click();
  await getButton(sheet, 'Preview the change').click();
  await expect(sheet).toContainText('1 of 1 scores will change');
});
