import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { addDays, DAY_MS, HOUR_MS, toIndiaDate } from '@ankpath/core/rules/time';
import { buildMessage, createTestPlan } from '@ankpath/dev/testing/coach';
import { createTestNote } from '@ankpath/dev/testing/library';
import { createPracticeTopic } from '@ankpath/dev/testing/practice';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { publishTestPaper, startTestAttempt } from '@ankpath/dev/testing/tests';
import {
  checkOption,
  chooseOption,
  clickButton,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support';

async function openPlan(page, name) {
  await openTab(page, 'Study');
  await page.getByRole('button', { name }).click();
}

async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

const getReply = page => page.getByRole('group', { name: 'Mentor’s reply' });
const getHelplineButton = page => page.getByRole('button', { name: 'Call 14416' });

test.afterEach(({ model }) => {
  model.mode = 'succeed';
});

test('acceptance 9: a backlog plan is ordered, and a tick updates the rating', async ({
  page,
  server,
  college,
}) => {
  await createTestSyllabus(server);
  await openApp(page, college.student);
  await openPlan(page, 'Backlog plan');
  await clickButton(page, 'Create');
  await checkOption(page, 'Pending chapters', /^Optics /);
  await checkOption(page, 'Pending chapters', /^Rotation /);
  await page.getByLabel('Hours a day').fill('2');
  await clickButton(page, 'Create plan');

  const summary = page.getByRole('group', { name: 'Plan summary' });
  const firstDay = page.getByRole('group', { name: 'Day 1 · Today' });
  await expect(firstDay).toContainText('Rotation');
  await expect(page.getByRole('group', { name: 'Day 2 · Tomorrow' })).toContainText('Optics');
  await expect(summary).toContainText(/\D0Study rating/);
  await firstDay.getByRole('checkbox').first().click();
  await expect(summary).toContainText('10Study rating');
  await expectAccessible(page);
});

test('a revision plan for an upcoming test says what will not fit', async ({
  page,
  server,
  college,
}) => {
  const startMs = server.clock.now().getTime() + DAY_MS;
  await publishTestPaper(server, college, {
    title: 'Optics Retest',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + HOUR_MS).toISOString(),
  });
  await openApp(page, college.student);
  await openPlan(page, 'Revision plan');
  await clickButton(page, 'Create');
  await chooseOption(page, 'Upcoming test', 'Optics Retest');
  await checkOption(page, 'Chapters to revise', /^Optics /);
  await page.getByLabel('Hours a day').fill('0.5');
  await expectAccessible(page);
  await clickButton(page, 'Create plan');
  await expect(getVisibleText(page, '0.5 hours of work won’t fit before the exam')).toBeVisible();
});

test("a new revision plan does not start from the last plan's expired date", async ({
  page,
  server,
  college,
}) => {
  const targetDate = addDays(toIndiaDate(server.clock.now()), 1);
  await createTestPlan(server, college.student, { kind: 'revision', targetDate });
  server.clock.advanceTime(2 * DAY_MS);
  await openApp(page, college.student);
  await openPlan(page, 'Revision plan');
  await clickButton(page, 'New plan');
  await expect(page.getByLabel('Exam date')).toHaveValue('');
});

test('a failed plan request keeps the last plan', async ({ page, server, college, model }) => {
  await createTestPlan(server, college.student);
  model.mode = 'rubbish';
  await openApp(page, college.student);
  await openPlan(page, 'Backlog plan');
  await clickButton(page, 'New plan');
  await clickButton(page, 'Create plan');
  await expect(getVisibleText(page, 'Plan service busy, try again')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test("Home's tasks open their notes and their practice", async ({ page, server, college }) => {
  const { chapterId } = await createPracticeTopic(server, college.teacher, 1);
  const note = await createTestNote(college.admin, chapterId);
  await createTestPlan(server, college.student, { chapterIds: [chapterId] });
  await openApp(page, college.student);
  await page.getByRole('button', { name: 'Notes: ' }).click();
  await expect(page.getByRole('button', { name: note.title })).toBeVisible();
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'Practise: ' }).click();
  await expect(page.getByRole('radio', { name: /^Option A/ })).toBeVisible();
});

test('a tick that cannot be saved is reverted', async ({ page, context, server, college }) => {
  await createTestPlan(server, college.student);
  await openApp(page, college.student);
  await openTab(page, 'Study');
  await expect(getVisibleText(page, '0 of 4 tasks done')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await page.getByRole('checkbox').first().click();
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
});

test('acceptance 10: a failed mentor message offers Retry', async ({ page, college, model }) => {
  model.mode = 'error';
  await openApp(page, college.student);
  await clickButton(page, 'Mentor');
  await sendText(page, 'What should I study?');
  await expect(getVisibleText(page, 'Message failed')).toBeVisible();
  await expect(getHelplineButton(page)).toBeVisible();
  await expectAccessible(page);

  model.mode = 'succeed';
  await clickButton(page, 'Retry');
  await expect(getReply(page)).toContainText('stand-in');
  await expect(getVisibleText(page, '29 messages left today')).toBeVisible();
});

test('a message typed offline is kept for Retry', async ({ page, context, college }) => {
  await openApp(page, college.student);
  await clickButton(page, 'Mentor');
  await context.setOffline(true);
  await sendText(page, 'What should I study?');
  await expect(getVisibleText(page, 'Message failed')).toBeVisible();
  await context.setOffline(false);
  await clickButton(page, 'Retry');
  await expect(getReply(page)).toBeVisible();
});

test('the helpline is offered at the daily limit', async ({ page, college: { student } }) => {
  const messages = Array.from({ length: 30 }, () => buildMessage());
  await Promise.all(messages.map(input => student.call(mentorRoutes.sendMessage, { input })));
  await openApp(page, student);
  await clickButton(page, 'Mentor');
  await expect(getVisibleText(page, 'You have used today’s 30 messages')).toBeVisible();
  await expect(getHelplineButton(page)).toBeVisible();
});

test('the mentor is closed during an attempt', async ({ page, server, college }) => {
  await openApp(page, college.student);
  await startTestAttempt(college.student, await publishTestPaper(server, college));
  await clickButton(page, 'Mentor');
  await expect(getVisibleText(page, 'Closed during your test')).toBeVisible();
  await expect(getHelplineButton(page)).toBeVisible();
});
