import { clickButton, expect, getVisibleText, signIn, test } from './support';

const isDataRequest = url => !/^\/(app|auth)\//.test(url.pathname);

test.describe('when none of its requests gets through, Home', () => {
  test.beforeEach(async ({ page, college }) => {
    await page.route(isDataRequest, route => route.abort());
    await page.goto('/app/');
    await signIn(page, college.student);
    await expect(getVisibleText(page, 'What you have opened works offline')).toBeVisible();
  });

  test('loads every section with one Retry', async ({ page }) => {
    await page.unroute(isDataRequest);
    await clickButton(page, 'Retry');
    await expect(page.getByRole('button', { name: 'Study rating: 0 of 100' })).toBeVisible();
    await expect(getVisibleText(page, 'No tests yet.')).toBeVisible();
  });

  test('leads to the study material', async ({ page }) => {
    await page.getByRole('button', { name: 'Study material' }).click();
    await expect(page.getByRole('heading', { name: 'Study material' })).toBeVisible();
  });
});
