import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '@ankpath/dev/postgres';
import { QUESTION_HEADER, USER_HEADER } from '@ankpath/dev/testing/imports';
import { runCreateAdmin, startServerProcess } from '@ankpath/dev/testing/serverProcess';
import { toIndiaDate } from '@ankpath/core/rules/time';
import {
  checkOption,
  chooseOption,
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openTab,
  signIn,
  signOut,
  test as baseTest,
} from './support';
import { pickQuestions, publishDraft } from './support/builder';
import { chooseCsvFile, downloadPasswordSheet } from './support/imports';
import { chooseAnswer, startTest, submitTest } from './support/player';

const ADMIN = { collegeId: 'HEAD01', name: 'Meera Iyer' };
const TEACHER = { collegeId: 'PNT001', name: 'Ravi Kulkarni', password: 'first-password' };
const BATCH_NAME = 'JEE 2027 A';
const STEM = 'What is the SI unit of force?';
const TEST_TITLE = 'First quiz';

/** The production entry point on an empty database, after `create-admin`. */
const test = baseTest.extend({
  installation: async ({}, use, testInfo) => {
    const databaseName = generateDatabaseName('test');
    await createDatabase(databaseName);
    const settings = {
      DATABASE_URL: getDatabaseUrl(databaseName),
      FILES_DIR: testInfo.outputPath('files'),
    };
    const { url, stop } = await startServerProcess(settings);
    try {
      await use({ url, adminPassword: await runCreateAdmin(ADMIN, settings) });
    } finally {
      await stop();
      await dropDatabase(databaseName);
    }
  },
  baseURL: ({ installation }, use) => use(installation.url),
});

async function addCampusAndBatch(page) {
  await expect(getVisibleText(page, 'Start with a campus')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Set up campuses');
  await clickButton(page, 'Add campus');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pune');
  await confirmDialog(page, 'Save');
  await clickButton(page, 'Add batch to Pune');
  await page.getByRole('textbox', { name: 'Name' }).fill(BATCH_NAME);
  await page.getByRole('radio', { name: 'JEE' }).click();
  await page.getByLabel('Exam year').fill('2027');
  await confirmDialog(page, 'Save');
  await page.goBack();
}

async function addTeacher(page) {
  await clickButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'Name' }).fill(TEACHER.name);
  await page.getByRole('textbox', { name: 'College ID' }).fill(TEACHER.collegeId);
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await chooseOption(page, 'Campus', 'Pune');
  await checkOption(page, 'Batches', BATCH_NAME);
  await page.getByLabel('First password').fill(TEACHER.password);
  await expectAccessible(page);
  await clickButton(page, 'Save');
}

async function importStudent(page) {
  await clickButton(page, 'Import');
  await chooseCsvFile(page, USER_HEADER, `00123,Asha Patil,Student,JEE,Pune,${BATCH_NAME}`);
  await clickButton(page, 'Add 1 person');
  const [student] = await downloadPasswordSheet(page);
  await page.goBack();
  return student;
}

async function importQuestion(page) {
  await openTab(page, 'Questions');
  await page.getByRole('button', { name: 'Import' }).click();
  await chooseCsvFile(
    page,
    QUESTION_HEADER,
    `Physics,Laws of Motion,Newton's laws and connected bodies,Single,${STEM},Joule,Newton,Watt,Pascal,B,,1,`,
  );
  await clickButton(page, 'Add 1 question');
  await expect(getVisibleText(page, '1 added')).toBeVisible();
  await page.goBack();
}

async function publishTest(page) {
  await openTab(page, 'Tests');
  await clickButton(page, 'New test');
  await page.getByLabel('Title').fill(TEST_TITLE);
  await checkOption(page, 'Batches', BATCH_NAME);
  await page.getByLabel('Opens').fill(`${toIndiaDate(new Date())}T00:00`);
  await pickQuestions(page, [{ stem: STEM }]);
  await publishDraft(page);
}

test('from an empty database, the first admin gets to a student sitting a test', async ({
  page,
  installation,
}) => {
  test.slow();
  await page.goto('/app/');
  await signIn(page, ADMIN, installation.adminPassword);
  await addCampusAndBatch(page);
  await addTeacher(page);
  const student = await importStudent(page);
  await signOut(page);

  await signIn(page, TEACHER, TEACHER.password);
  await importQuestion(page);
  await publishTest(page);
  await signOut(page);

  await signIn(page, student, student.password);
  await openTab(page, 'Tests');
  await expect(page.getByRole('tab', { name: 'College' })).toBeVisible();
  await startTest(page, TEST_TITLE);
  await chooseAnswer(page, 'B');
  await submitTest(page);
  await expect(page.getByRole('group', { name: 'Score' })).toContainText('4 / 4');
});
