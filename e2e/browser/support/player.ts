import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page | Locator, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getOption(page: Page, letter: string): Locator {
  const name = `Option ${letter}:`;
  return page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name }));
}

/** `number` counts from 1 within the section. */
export async function expectQuestion(page: Page, number: number): Promise<void> {
  await expect(page.getByRole('heading', { name: `Question ${number} of` })).toBeVisible();
}

/** Goes from the visible card of the test named `title`, through its briefing, into the player. */
export async function startTest(page: Page, title: string): Promise<void> {
  await page.getByRole('group', { name: title }).getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await getButton(page, 'Start test').click();
  await expectQuestion(page, 1);
}

export async function chooseAnswer(page: Page, letter: string): Promise<void> {
  await getOption(page, letter).click();
}

export async function openNextQuestion(page: Page): Promise<void> {
  await getButton(page, 'Next').click();
}

export async function submitTest(page: Page): Promise<void> {
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit test').click();
}
