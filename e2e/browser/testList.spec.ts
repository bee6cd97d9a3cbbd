import { HOUR_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import { getStamp, publishTestPaper } from '@ankpath/dev/testing/tests';
import { expect, expectAccessible, openApp, openTab, test } from './support';
import { advanceClocks, chooseAnswer, enterNewTest, getButton, submitTest } from './support/player';

test('acceptance 3: a future test is locked with a countdown until it opens by itself', async ({
  page,
  server,
  college,
}) => {
  await page.clock.install();
  const { title } = await publishTestPaper(server, college, { startAt: getStamp(server, HOUR_MS) });
  await openApp(page, college.student);
  await openTab(page, 'Tests');
  const card = page.getByRole('group', { name: title });
  await expect(card).toContainText(/Locked.*Opens in\s*5\d:\d\d/);
  await expectAccessible(page);

  await card.getByRole('heading').click();
  await expect(page.getByRole('heading', { name: 'Sections' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^5\d:\d\d$/);
  await expect(getButton(page, 'Start test')).toBeHidden();

  await advanceClocks(page, server, HOUR_MS);
  await expect(getButton(page, 'Start test')).toBeVisible();
});

test('a missed test leaves the College tab empty and is listed under Completed', async ({
  page,
  server,
  college,
}) => {
  await publishTestPaper(server, college, {
    title: 'Unit test 1',
    endAt: getStamp(server, MINUTE_MS),
  });
  server.clock.advanceTime(MINUTE_MS);
  await openApp(page, college.student);

  await openTab(page, 'Tests');
  await expect(
    page.getByRole('main').getByText('No tests yet. Your teachers will post them here.'),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Completed' }).click();

  await expect(page.getByRole('group', { name: 'Unit test 1' })).toContainText('Missed');
});

test('a test submitted offline is sent from the list, and moves to Completed', async ({
  page,
  context,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await context.setOffline(true);
  await chooseAnswer(page, 'A');
  await submitTest(page);
  await getButton(page, 'Back').click();
  const card = page.getByRole('group', { name: 'Weekly test' });
  await expect(card).toContainText('Sending');

  await context.setOffline(false);

  await expect(card).toBeHidden();
  await page.getByRole('tab', { name: 'Completed' }).click();
  await expect(card.filter({ hasText: 'Score 4 / 12' })).toBeVisible();
});
