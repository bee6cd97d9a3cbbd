import { testRoutes } from '@ankpath/core/contract/tests';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { createTestQuestions } from '@ankpath/dev/testing/questions';
import { createTestSeries, runTestToRelease } from '@ankpath/dev/testing/series';
import { releaseSolutions } from '@ankpath/dev/testing/tests';
import { expect, expectAccessible, getVisibleText, openApp, openTab, test } from './support';
import { pickQuestions, publishDraft } from './support/builder';
import { chooseAnswer, getButton, startTest, submitTest } from './support/player';

const getScoreCard = page => page.getByRole('group', { name: 'Score' });
const getLeaderboardRows = page => page.getByTestId('leaderboard-row');

async function openNationwideTests(page) {
  await openTab(page, 'Tests');
  await page.getByRole('tab', { name: 'Nationwide' }).click();
}

test('a nationwide test goes from publishing, through a challenge, to new ranks', async ({
  page: adminPage,
  browser,
  server,
  college,
}) => {
  test.slow();
  const title = `Mock ${generateSuffix()}`;
  const seriesName = `All-India ${generateSuffix()}`;
  const questions = await createTestQuestions(server, college.admin, 1);
  const [punePage, nagpurPage] = [await browser.newPage(), await browser.newPage()];

  const paper = await test.step('an admin publishes it in a new series', async () => {
    await openApp(adminPage, college.admin);
    await openTab(adminPage, 'Nationwide');
    await getButton(adminPage, 'Manage series').click();
    await getButton(adminPage, 'New series').click();
    await adminPage.getByRole('textbox', { name: 'Name' }).fill(seriesName);
    await getButton(adminPage, 'Save').click();
    await getButton(adminPage.getByRole('group', { name: seriesName }), 'Add a test').click();
    await adminPage.getByLabel('Title').fill(title);
    await pickQuestions(adminPage, questions);
    await publishDraft(adminPage);
    await expectAccessible(adminPage);
    return (await college.admin.call(testRoutes.listTests, { input: { search: title } })).items[0];
  });

  await test.step('students of two campuses sit it', async () => {
    async function completePaper(page, student, letter) {
      await openApp(page, student);
      await openNationwideTests(page);
      await startTest(page, title);
      await chooseAnswer(page, letter);
      await submitTest(page);
      await expect(getScoreCard(page)).toContainText('Pending');
    }
    server.clock.setTime(paper.startAt);
    await Promise.all([
      completePaper(punePage, college.student, 'B'),
      completePaper(nagpurPage, college.other.student, 'A'),
    ]);
    await releaseSolutions(server, paper);
  });

  await test.step('the student in second place challenges the key', async () => {
    await punePage.reload();
    await expect(getScoreCard(punePage)).toContainText('2Rank of 2');
    await getButton(punePage, 'Review answers').click();
    await getButton(punePage, 'Challenge this question').click();
    await punePage.getByLabel('Reason').fill('B follows from the definition.');
    await getButton(punePage, 'Send challenge').click();
    await expect(getVisibleText(punePage, 'Challenge sent')).toBeVisible();
  });

  await test.step('the admin previews and applies a correction', async () => {
    await getButton(adminPage, 'Back').click();
    await getButton(adminPage, 'Challenges (1)').click();
    await adminPage.getByRole('button', { name: title }).click();
    await expect(getVisibleText(adminPage, 'B follows from the definition.')).toBeVisible();
    await getButton(adminPage, 'Correct the key').click();
    const sheet = adminPage.getByRole('dialog', { name: 'Correct the key' });
    await sheet.getByRole('checkbox', { name: 'A' }).click();
    await sheet.getByRole('checkbox', { name: 'B' }).click();
    await sheet.getByLabel('Reason').fill('The key had a typo.');
    await getButton(sheet, 'Preview the change').click();
    await expect(sheet).toContainText('2 of 2 scores will change1 up, 1 down.');
    await expectAccessible(adminPage);
    await getButton(sheet, 'Apply correction').click();
    await expect(getVisibleText(adminPage, 'Challenge accepted')).toBeVisible();
    await server.runDueJobs();
  });

  await test.step('both students see the new ranks, and why', async () => {
    await Promise.all([punePage.reload(), nagpurPage.reload()]);
    await expect(getScoreCard(nagpurPage)).toContainText('2Rank of 2');
    await expect(getVisibleText(nagpurPage, 'The key had a typo.')).toBeVisible();
    await expect(getVisibleText(punePage, 'Challenge accepted')).toBeVisible();
    await punePage.goto('/app/');
    await openNationwideTests(punePage);
    await expect(punePage.getByRole('button', { name: seriesName })).toContainText(
      '1Rank of 2100Mean percentile1 of 1Taken',
    );
  });
  await Promise.all([punePage.close(), nagpurPage.close()]);
});

test.describe('after a series test', () => {
  test.beforeEach(async ({ page, server, college }) => {
    const { id: seriesId } = await createTestSeries(server);
    await runTestToRelease(server, college, { scope: 'national', seriesId }, [
      [college.student, [0, 1]],
      [college.other.student, [0, 0]],
    ]);
    await openApp(page, college.student, 'Series', { seriesId });
  });

  test('the calendar names its chapters', async ({ page }) => {
    await getButton(page, '1 chapter').click();
    await expect(getVisibleText(page, 'Rotation', { exact: true })).toBeVisible();
    await expectAccessible(page);
  });

  test('its leaderboard counts the marks to the top percentiles', async ({ page }) => {
    await getButton(page, 'Leaderboard').click();
    await expect(getVisibleText(page, '5 marks more')).toHaveCount(3);
    await expectAccessible(page);
  });

  test('the series leaderboard names a student only by their choice', async ({ page }) => {
    await getButton(page, 'Series leaderboard').click();
    await expect(getLeaderboardRows(page)).toHaveText([/^1StudentNagpur/, /^2YouPune/]);
    await page.getByRole('switch', { name: 'Show my name on leaderboards' }).click();
    await expect(getLeaderboardRows(page)).toHaveText([/^1StudentNagpur/, /^2Asha Patil \(you\)/]);
  });
});
