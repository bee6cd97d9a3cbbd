import { authRoutes } from '@ankpath/core/contract/auth';
import { TEST_PASSWORD, type TestUser } from '@ankpath/dev/testing/accounts';
import { expect, type Page } from '@playwright/test';
import { clickButton, getScreenUrl, openProfile } from './actions';

/** Runs in the page, before the app. Creates the app's database with `sessionJson` in it. */
function createSessionDatabase(sessionJson: string): void {
  const request = indexedDB.open('ankpath', 1);
  // Fires only for a new database, so a reload does not restore a session that has ended.
  request.onupgradeneeded = () => {
    request.result.createObjectStore('entries').put(sessionJson, 'session');
  };
}

/**
 * Loads the app with a stored session of `user`, at the route `screenName` or else the first tab.
 * It must be the context's first load. A later change of user goes through `signIn`.
 */
export async function openApp(
  page: Page,
  user: TestUser,
  screenName = 'Tabs',
  params?: object,
): Promise<void> {
  const session = { token: user.token, user: await user.call(authRoutes.getCurrentUser) };
  await page.addInitScript(createSessionDatabase, JSON.stringify(session));
  // The first response sets the app's clock to the server's, as that of a sign-in would.
  await Promise.all([
    page.waitForResponse(authRoutes.getCurrentUser.path),
    page.goto(getScreenUrl(screenName, params)),
  ]);
}

export async function submitSignIn(page: Page, collegeId: string, password: string): Promise<void> {
  await page.getByLabel('College ID').fill(collegeId);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in through the form on screen, and waits for the user's first screen. */
export async function signIn(
  page: Page,
  user: { collegeId: string },
  password = TEST_PASSWORD,
): Promise<void> {
  await submitSignIn(page, user.collegeId, password);
  await expect(page.getByRole('navigation', { includeHidden: true })).toBeAttached();
}

/** Signs out from any tab. */
export async function signOut(page: Page): Promise<void> {
  await openProfile(page);
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}
