import { MINUTE_MS } from '@ankpath/core/rules/time';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { getStamp, publishTestPaper } from '@ankpath/dev/testing/tests';
import { expect, expectAccessible, getVisibleText, openApp, test } from './support';
import {
  advanceClocks,
  chooseAnswer,
  enterNewTest,
  expectQuestion,
  getButton,
  getOption,
  openNextQuestion,
  submitTest,
} from './support/player';

test('acceptance 4: a 1-minute test submits itself and Result opens', async ({
  page,
  server,
  college,
}) => {
  await page.clock.install();
  const { getServerAttempt } = await enterNewTest(page, server, college, { durationMin: 1 });
  await chooseAnswer(page, 'A');
  await expect(getVisibleText(page, 'Saved on server')).toBeVisible();

  await advanceClocks(page, server, MINUTE_MS);

  await expect(getButton(page, 'Review answers')).toBeVisible();
  expect(await getServerAttempt()).toMatchObject({ status: 'autoSubmitted', score: 4 });
});

test('acceptance 5: one correct, one wrong and one blank score 3', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await chooseAnswer(page, 'A');
  await openNextQuestion(page);
  await chooseAnswer(page, 'B');

  await submitTest(page);

  await expect(page.getByRole('group', { name: 'Score' })).toHaveText(/^3 \/ 12/);
});

test('a 50-minute test started 30 minutes before its end shows 30:00', async ({
  page,
  server,
  college,
}) => {
  const { id, endAt } = await publishTestPaper(server, college, {
    durationMin: 50,
    startAt: getStamp(server, -MINUTE_MS),
    endAt: getStamp(server, 30 * MINUTE_MS),
  });
  await openApp(page, college.student, 'TestBriefing', { testId: id });
  await expect(getVisibleText(page, 'Less than the full time')).toBeVisible();
  await expectAccessible(page);

  server.clock.setTime(new Date(Date.parse(endAt) - 30 * MINUTE_MS));
  await getButton(page, 'Start test').click();

  await expectQuestion(page, 1);
  await expect(page.getByRole('timer')).toHaveText(/^(30:00|29:[3-5]\d)$/);
});

test('the palette and the submit summary count the five statuses by subject', async ({
  page,
  server,
  college,
}) => {
  const { chemistry } = await createTestSyllabus(server);
  const questions = [{}, {}, {}, {}, {}, { topicId: chemistry.chapters[0].topics[0].id }];
  await enterNewTest(page, server, college, { questions });
  await chooseAnswer(page, 'A');
  await openNextQuestion(page);
  await getButton(page, 'Mark for review').click();
  await openNextQuestion(page);
  await chooseAnswer(page, 'B');
  await getButton(page, 'Mark for review').click();
  await expectAccessible(page);
  await openNextQuestion(page);
  await chooseAnswer(page, 'C');
  await getButton(page, 'Clear').click();

  await getButton(page, 'Question palette').click();
  const statuses = ['Answered', 'Marked', 'Answered and marked (counts)', 'Skipped', 'Not visited'];
  for (const [index, status] of statuses.entries()) {
    await expect(getButton(page, `Question ${index + 1}: ${status}`)).toBeVisible();
  }
  await expectAccessible(page);
  await getButton(page, 'Submit test').click();

  await expect(page.getByRole('dialog')).toContainText('You have answered 2 of 6.');
  await expect(page.getByLabel('Physics: 1 Answered, 1 Skipped, 1 Marked')).toBeVisible();
  await expect(page.getByLabel('Chemistry: 1 Not visited')).toBeVisible();
  await expectAccessible(page);
});

test('keyboard keys answer each type of question', async ({ page, server, college }) => {
  const questions = [{}, { type: 'multi' }, { type: 'numeric' }, {}];
  const { getServerValues } = await enterNewTest(page, server, college, { questions });

  for (const key of 'b ArrowRight 3 1 ArrowRight - 2 . 5 ArrowRight d Delete'.split(' ')) {
    await page.keyboard.press(key);
  }

  await expect.poll(getServerValues).toEqual([1, [0, 2], '-2.5', null]);
});

test('at a desk, the Tab key never reaches the page behind the palette', async ({
  page,
  server,
  college,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await enterNewTest(page, server, college);
  await getButton(page, 'Question palette').click();

  for (let pressCount = 0; pressCount < 10; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=main] :focus')).toHaveCount(0);
  }
});

test('a swipe across an option opens the next question and chooses nothing', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  const { y } = await getOption(page, 'B').boundingBox();

  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();

  await expectQuestion(page, 2);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('dialog')).toContainText('You have answered 0 of 3.');
});

test('a long question has a button that scrolls to its last option', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college, { questions: [{ stem: 'A long stem. '.repeat(50) }] });
  const scrollButton = getButton(page, 'Show the rest of the question');
  await expect(getOption(page, 'D')).not.toBeInViewport();

  await scrollButton.click();

  await expect(getOption(page, 'D')).toBeInViewport();
  await expect(scrollButton).toBeHidden();
});

test('a double tap on Finish does not submit', async ({ page, server, college }) => {
  const { getServerValues } = await enterNewTest(page, server, college, { questions: 1 });

  await getButton(page, 'Finish').dblclick({ delay: 100 });
  await chooseAnswer(page, 'A');

  await expect.poll(getServerValues).toEqual([0]);
});

test('going back asks first, and the test resumes on the same question', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await openNextQuestion(page);

  await page.goBack();
  await getButton(page, 'Leave test').click();
  await getButton(page, 'Resume test').click();

  await expectQuestion(page, 2);
});

test('Back closes the palette and stays on the question chosen in it', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await getButton(page, 'Question palette').click();
  await getButton(page, 'Question 3: Not visited').click();

  await getButton(page, 'Question palette').click();
  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectQuestion(page, 3);
});

test('warnings show at 10 minutes and at 1 minute', async ({ page, server, college }) => {
  await page.clock.install();
  const { getServerAttempt } = await enterNewTest(page, server, college);
  const deadlineMs = Date.parse((await getServerAttempt()).deadline);
  // A reply in flight during a jump would correct the exam clock back to before it.
  await page.context().setOffline(true);

  for (const [minutes, warning] of [
    [10, '10 minutes left'],
    [1, '1 minute left'],
  ]) {
    await advanceClocks(page, server, deadlineMs - minutes * MINUTE_MS - server.clock.now());
    await expect(page.getByRole('alert')).toHaveText(warning);
  }
});

test('a 10-minute test does not start with a time warning', async ({ page, server, college }) => {
  await enterNewTest(page, server, college, { durationMin: 10 });
  expect(await page.getByText('10 minutes left').count()).toBe(0);
});
