import { expect, type Page } from '@playwright/test';
import { getButton } from './player';

/** Picks the bank questions with these stems, in this order, starting from either builder pane. */
export async function pickQuestions(page: Page, questions: { stem: string }[]): Promise<void> {
  await page.getByRole('tab', { name: 'Questions' }).click();
  await getButton(page, 'Pick questions').click();
  for (const { stem } of questions) {
    await page.getByRole('checkbox', { name: stem }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function publishDraft(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish test').click();
  await expect(page.getByText('Test published.')).toBeVisible();
}
