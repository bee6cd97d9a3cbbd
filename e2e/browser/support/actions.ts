import { expect, type Locator, type Page } from '@playwright/test';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('tab', { name }).click();
}

export function getScreenUrl(name: string, params?: object): string {
  return `/app/?${new URLSearchParams({ screen: name, params: JSON.stringify(params) ?? '' })}`;
}

/** Reloads the app at the route `name`, with the tabs beneath it. */
export async function openScreen(page: Page, name: string): Promise<void> {
  await page.goto(getScreenUrl(name));
}

/** Like `getByText`, but ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(
  page: Page,
  text: string | RegExp,
  options?: { exact: boolean },
): Locator {
  return page.getByText(text, options).filter({ visible: true });
}

/** Chooses `option` in the select field named `label`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).click();
}

/** Waits until the app can reload offline. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForOfflineSupport(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
    .toBe(true);
}

export async function clickButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Clicks the button `name` in the open dialog, and waits until the dialog has closed. */
export async function confirmDialog(page: Page, name: string): Promise<void> {
  await clickButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Checks `option` in the multi-select field named `label`. */
export async function checkOption(
  page: Page,
  label: string,
  option: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  await dialog.getByRole('checkbox', { name: option }).click();
  await clickButton(dialog, 'Done');
}

/** Opens Profile from any tab. */
export async function openProfile(page: Page): Promise<void> {
  await clickButton(page, 'Menu');
  await page.getByRole('button', { name: /^Profile .+/ }).click();
}
