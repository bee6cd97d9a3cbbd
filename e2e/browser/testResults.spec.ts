import { readFile } from 'node:fs/promises';
import { attemptRoutes } from '@ankpath/core/contract/attempts';
import {
  buildAnswers,
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import {
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  test,
} from './support';

const getCard = (page, name) => page.getByRole('group', { name, exact: true });

async function openTestResults(page, staff, paper) {
  await openApp(page, staff, 'TestResults', { testId: paper.id });
}

test('an admin watches the counts of each campus rise', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college, {
    scope: 'national',
    title: 'Live counts',
  });
  await page.clock.install();
  await openTestResults(page, college.admin, paper);
  const cells = page.getByRole('row', { name: college.other.campus.name }).getByRole('cell');
  await expect(cells).toHaveText(['0', '0', '1']);

  await startTestAttempt(college.other.student, paper);
  await page.clock.fastForward('00:05');

  await expect(cells).toHaveText(['0', '1', '0']);
  await expectAccessible(page);
  // An open nationwide test would show on the screens of later tests.
  await releaseSolutions(server, paper);
});

test('a teacher reads the rank list and exports it', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  await college.addStudent({ name: 'Imran Shaikh' });
  await completeTestAttempt(server, college.student, paper, [0, 1]);
  await releaseSolutions(server, paper);
  await openTestResults(page, college.teacher, paper);
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(getCard(page, 'Asha Patil')).toContainText('3Rank 1 of 1');
  await expectAccessible(page);

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Export');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Weekly test rank list.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('1,1,100,Asha Patil');

  await page.getByRole('radio', { name: 'Absent' }).click();
  await expect(getCard(page, 'Imran Shaikh')).toBeVisible();
});

test('without WebGL a chart lists its values', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [0, 1]);
  await releaseSolutions(server, paper);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openTestResults(page, college.teacher, paper);
  await page.getByRole('tab', { name: 'Questions' }).click();

  await expect(page.getByRole('listitem')).toHaveText([
    /Question 1.*100%/,
    /Question 2.*0%/,
    /Question 3.*0%/,
  ]);
});

test('a suspect key leads to its statistics and its correction', async ({
  page,
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college);
  await completeTestAttempt(server, college.student, paper, [0, 0, 2]);
  await completeTestAttempt(server, await college.addStudent(), paper, [0, 0, 2]);
  await releaseSolutions(server, paper);
  await openTestResults(page, college.teacher, paper);

  await clickButton(page, 'Check now');
  await expect(getCard(page, 'Question 3')).toContainText('2 of the 2 top scorers answered C.');
  await expectAccessible(page);

  await clickButton(page, 'Correct the key');
  await expect(page.getByRole('dialog').getByLabel('Reason')).toBeVisible();
});

test('a teacher decides on held answers, one and then all', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  const students = await Promise.all(
    ['Imran', 'Kavya', 'Rohan'].map(name => college.addStudent({ name })),
  );
  const attempts = await Promise.all(students.map(student => startTestAttempt(student, paper)));
  const input = { answers: buildAnswers(server, paper, [0, 1]), submittedAt: getStamp(server) };
  await releaseSolutions(server, paper);
  for (const [index, { id }] of attempts.entries()) {
    await students[index].call(attemptRoutes.submitAttempt, { params: { id }, input });
  }
  await openTestResults(page, college.teacher, paper);
  await clickButton(page, 'See held answers');
  await expect(getCard(page, 'Imran')).toContainText('Score 0 now, 3 if accepted.');
  await expectAccessible(page);

  await clickButton(getCard(page, 'Imran'), 'Decline');
  await confirmDialog(page, 'Decline');
  await expect(getVisibleText(page, '2 students have held answers')).toBeVisible();
  await clickButton(page, 'Accept all');
  await confirmDialog(page, 'Accept all');

  await expect(getCard(page, 'Imran')).toContainText(/Declined.*Score 0\./);
  await expect(getCard(page, 'Kavya')).toContainText(/Accepted.*Score 3\./);
});
