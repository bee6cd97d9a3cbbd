import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { submitAfterRelease } from '@ankpath/dev/testing/results';
import {
  closeTest,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import {
  clickButton,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support';

const SOLUTION_TEXT = 'It follows from the definition.';
/** Longer than the longest wait between two refetches. */
const REFETCH_WAIT = '02:01';

const getScoreCard = page => page.getByRole('group', { name: 'Score' });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const openResultTab = (page, name) => page.getByRole('tab', { name }).click();

async function openResult(page, student, attempt) {
  await openApp(page, student, 'Result', { attemptId: attempt.id });
}

test('Result says what is still to come, then fills in by itself', async ({
  page,
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await completeTestAttempt(server, college.student, paper, [0, 1, null]);
  await page.clock.install();
  await openResult(page, college.student, attempt);

  await expect(getScoreCard(page)).toContainText('3 / 12PendingRank');
  await expect(getVisibleText(page, 'The server has 2 of your answers')).toBeVisible();
  await expect(getHeading(page, 'Still to come')).toBeVisible();

  await closeTest(server, paper);
  await page.clock.fastForward(REFETCH_WAIT);
  await expect(getScoreCard(page)).toContainText('Ranks are provisional');

  await releaseSolutions(server, paper);
  await page.clock.fastForward(REFETCH_WAIT);
  await expect(getHeading(page, 'Where 9 marks went')).toBeVisible();
  await expectAccessible(page);
});

test('lost marks lead to their questions and to practice', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await completeTestAttempt(server, college.student, paper, [0, 1, null]);
  await releaseSolutions(server, paper);
  await openResult(page, college.student, attempt);

  await page.getByRole('button', { name: /^Seen and skipped/ }).click();
  await expect(getHeading(page, 'Question 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();

  await clickButton(page, 'Back');
  await clickButton(page, 'Win marks back');
  await clickButton(page, 'Practise the costliest topic');
  await expect(getHeading(page, 'Rolling motion')).toBeVisible();
});

test('Review shows solutions by itself once they are out', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await completeTestAttempt(server, college.student, paper, [1]);
  await page.clock.install();
  await openResult(page, college.student, attempt);
  await clickButton(page, 'Review answers');
  await expect(getVisibleText(page, 'Answers and solutions open')).toBeVisible();

  await releaseSolutions(server, paper);
  await page.clock.fastForward(REFETCH_WAIT);

  await expect(getVisibleText(page, SOLUTION_TEXT)).toBeVisible();
  await expect(getVisibleText(page, 'Wrong −1')).toBeVisible();
  await expectAccessible(page);
});

test('Review finds questions by filter and by palette', async ({ page, server, college }) => {
  const topicId = (await createTestSyllabus(server)).chemistry.chapters[0].topics[0].id;
  const questions = [{}, {}, { topicId }, { topicId }];
  const paper = await publishTestPaper(server, college, { questions, solutions: 'afterSubmit' });
  const attempt = await completeTestAttempt(server, college.student, paper, [
    0,
    1,
    null,
    { value: 1, marked: true },
  ]);
  await openApp(page, college.student, 'Review', { attemptId: attempt.id });

  await page.getByRole('button', { name: 'open the palette' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Chemistry Q2, Wrong');
  await expect(getHeading(page, 'Chemistry Q2')).toBeVisible();

  for (const [filter, expected] of [
    ['Skipped 1', 'Chemistry Q1'],
    ['Marked 1', 'Chemistry Q2'],
    ['Wrong 2', 'Physics Q2'],
  ]) {
    await page.getByRole('checkbox', { name: filter }).click();
    await expect(getHeading(page, expected)).toBeVisible();
  }
  await clickButton(page, 'Subject');
  await page.getByRole('radio', { name: 'Chemistry' }).click();
  await expect(getHeading(page, 'Chemistry Q2')).toBeVisible();
});

test.describe('Review moves to the next question', () => {
  test.beforeEach(async ({ page, server, college }) => {
    const paper = await publishTestPaper(server, college);
    await openResult(
      page,
      college.student,
      await completeTestAttempt(server, college.student, paper, [0]),
    );
    await clickButton(page, 'Review answers');
    await expect(getHeading(page, 'Question 1')).toBeVisible();
  });

  test('on a swipe to the left', async ({ page }) => {
    await page.mouse.move(300, 640);
    await page.mouse.down();
    await page.mouse.move(100, 640, { steps: 8 });
    await page.mouse.up();
    await expect(getHeading(page, 'Question 2')).toBeVisible();
  });

  test('on the right arrow key', async ({ page }) => {
    await page.keyboard.press('ArrowRight');
    await expect(getHeading(page, 'Question 2')).toBeVisible();
  });
});

test('Result explains held answers and a corrected key', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await submitAfterRelease(server, college.student, paper, [1]);
  await college.teacher.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[0], accepted: [1], reason: 'Misprinted key' },
  });
  await openResult(page, college.student, attempt);

  await expect(getScoreCard(page)).toContainText('4 / 12');
  await expect(getVisibleText(page, 'For now you are ranked on a score of 0.')).toBeVisible();
  await expect(getVisibleText(page, 'from A to B. You gained 5 marks.')).toBeVisible();
  await expect(getVisibleText(page, 'Reason: Misprinted key')).toBeVisible();
});

test('Result sums up several corrections, and Review explains each', async ({
  page,
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
  const attempt = await completeTestAttempt(server, college.student, paper, [0, 1]);
  for (const questionId of paper.questionIds.slice(1)) {
    const input = { questionId, dropped: true, reason: 'Ambiguous' };
    await college.teacher.call(correctionRoutes.createCorrection, {
      params: { id: paper.id },
      input,
    });
  }
  await openResult(page, college.student, attempt);
  await expect(getVisibleText(page, 'You gained 9 marks.')).toBeVisible();

  await clickButton(page, 'See the questions');

  await expect(getVisibleText(page, 'Key corrected: Question 2')).toBeVisible();
});

test('a touched bar of the distribution names its score', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await completeTestAttempt(server, college.student, paper, [0]);
  await releaseSolutions(server, paper);
  await openResult(page, college.student, attempt);

  await page.getByRole('img', { name: /^Number of students/ }).click();

  await expect(getVisibleText(page, 'Students who scored 6')).toBeVisible();
});

test('a missed test has its solutions', async ({ page, server, college }) => {
  const paper = await publishTestPaper(server, college);
  await releaseSolutions(server, paper);
  await openApp(page, college.student, 'MissedTestSolutions', { testId: paper.id });

  await expect(getVisibleText(page, SOLUTION_TEXT)).toBeVisible();
});

test('unusual cohorts read well on Progress and on every tab of Result', async ({
  page,
  server,
  college,
}) => {
  const { student } = college;
  const pair = [student, await college.addStudent()];
  const cases = [
    {
      title: 'All blank',
      sitters: pair,
      values: [null, undefined],
      card: '0 / 81Rank of 2100Percentile–Accuracy',
    },
    {
      title: 'Negative',
      sitters: [student],
      values: [1, 1],
      card: '−2 / 81Rank of 1100Percentile0%Accuracy',
    },
    {
      title: 'One question',
      sitters: pair,
      values: [0],
      card: '4 / 41Rank of 2100Percentile100%Accuracy',
    },
  ];
  for (const { title, sitters, values } of cases) {
    const paper = await publishTestPaper(server, college, { title, questions: values.length });
    await Promise.all(sitters.map(sitter => completeTestAttempt(server, sitter, paper, values)));
    await releaseSolutions(server, paper);
  }
  const expectFiniteFigures = async () =>
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/NaN|Infinity|∞|undefined/);
  await openApp(page, student);
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /^Test scores.*Negative: You −25%/ })).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(3);
  await expectFiniteFigures();
  await expectAccessible(page);

  for (const { title, card } of cases) {
    await page.getByRole('button', { name: title }).click();
    await expect(getScoreCard(page)).toHaveText(card);
    await expect(
      page.getByRole('img', { name: /^Number of students/ }).locator('canvas'),
    ).toBeVisible();
    for (const tabName of ['Overview', 'Subjects', 'Chapters', 'Time']) {
      await openResultTab(page, tabName);
      await expectFiniteFigures();
      if (title === 'Negative') {
        await expectAccessible(page);
      }
    }
    await clickButton(page, 'Back');
  }
});
