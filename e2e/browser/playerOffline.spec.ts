import { figureRoutes } from '@ankpath/core/contract/figures';
import { HOUR_MS } from '@ankpath/core/rules/time';
import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { createPictureFile } from '@ankpath/dev/testing/figures';
import {
  expect,
  expectAccessible,
  getVisibleText,
  submitSignIn,
  test,
  waitForOfflineSupport,
} from './support';
import {
  chooseAnswer,
  enterNewTest,
  expectQuestion,
  getButton,
  getOption,
  openNextQuestion,
  submitTest,
} from './support/player';

const FIGURE_WIDTH = 320;

async function buildFigureQuestion(teacher) {
  const file = await createPictureFile(FIGURE_WIDTH);
  const figure = await teacher.call(figureRoutes.uploadFigure, { file });
  return { stem: `![A pulley](figure:${figure.id})` };
}

/** Allows for the longest back-off. */
async function expectFigure(page) {
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', FIGURE_WIDTH, {
    timeout: 60_000,
  });
}

test('acceptance 6: answers given offline reach the server on reconnect', async ({
  page,
  context,
  server,
  college,
}) => {
  const { getServerValues } = await enterNewTest(page, server, college);
  await context.setOffline(true);
  await chooseAnswer(page, 'B');
  await openNextQuestion(page);
  await chooseAnswer(page, 'C');
  await expect(getVisibleText(page, '2 saved on phone')).toBeVisible();
  expect(await getServerValues()).toEqual([null, null, null]);

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Saved on server')).toBeVisible();
  expect(await getServerValues()).toEqual([1, 2, null]);
});

test('an offline submit says that it is stored, and Result follows with a receipt', async ({
  page,
  context,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await context.setOffline(true);
  await chooseAnswer(page, 'A');
  await submitTest(page);
  await expect(getVisibleText(page, 'Your test is stored on this phone')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Submitted Weekly test with 1 answer.')).toBeVisible();
  await expect(getButton(page, 'Review answers')).toBeVisible();
});

test('after a 401, signing in returns to the test and sends its queue', async ({
  page,
  server,
  college,
}) => {
  await enterNewTest(page, server, college);
  await server.context.db.deleteFrom('sessions').where('userId', '=', college.student.id).execute();
  await chooseAnswer(page, 'B');

  await submitSignIn(page, college.student.collegeId, TEST_PASSWORD);

  await expect(getOption(page, 'B')).toBeChecked();
  await expect(getVisibleText(page, 'Saved on server')).toBeVisible();
});

test('a figure that fails to download does not block the paper, and appears later', async ({
  page,
  server,
  college,
}) => {
  const questions = [await buildFigureQuestion(college.teacher)];
  await page.route('**/figures/*', route => route.abort());
  await enterNewTest(page, server, college, { questions });
  await expect(getVisibleText(page, '1 figure is not on this phone yet')).toBeVisible();

  await page.unroute('**/figures/*');

  await expectFigure(page);
});

test.describe('on a phone in India whose clock is five hours fast', () => {
  test.use({ serviceWorkers: 'allow', timezoneId: 'Asia/Kolkata' });

  test('opening the app offline returns to the question, its figure and its timer', async ({
    page,
    context,
    server,
    college,
  }) => {
    await context.clock.install({ time: server.clock.now().getTime() + 5 * HOUR_MS });
    const questions = [{}, {}, await buildFigureQuestion(college.teacher)];
    const { getServerValues } = await enterNewTest(page, server, college, { questions });
    await waitForOfflineSupport(page);
    await context.setOffline(true);
    await openNextQuestion(page);
    await chooseAnswer(page, 'D');
    await expect(getVisibleText(page, '1 saved on phone')).toBeVisible();

    await page.close();
    const reopenedPage = await context.newPage();
    await reopenedPage.goto('/app/');

    await expectQuestion(reopenedPage, 2);
    await expect(getOption(reopenedPage, 'D')).toBeChecked();
    await expect(reopenedPage.getByRole('timer')).toHaveText(/^5[89]:\d\d$/);
    await openNextQuestion(reopenedPage);
    await expectFigure(reopenedPage);
    await context.setOffline(false);
    await expect.poll(getServerValues).toEqual([null, 3, null]);
  });
});
