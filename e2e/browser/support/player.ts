import { testRoutes } from '@ankpath/core/contract/tests';
import type { TestCollege } from '@ankpath/dev/testing/accounts';
import {
  getTestAttempt,
  publishTestPaper,
  type TestPaperOptions,
} from '@ankpath/dev/testing/tests';
import type { TestServer } from '@ankpath/dev/testing/testServer';
import { expect, type Locator, type Page } from '@playwright/test';
import { openApp } from './session';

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

/** Publishes a test and starts it as `college.student`. Returns readers of the server's copy. */
export async function enterNewTest(
  page: Page,
  server: TestServer,
  college: TestCollege,
  options?: TestPaperOptions,
) {
  const paper = await publishTestPaper(server, college, options);
  await openApp(page, college.student, 'TestsTab');
  await startTest(page, paper.title);
  const { attempt } = await college.student.call(testRoutes.getBriefing, {
    params: { id: paper.id },
  });
  const getServerAttempt = () => getTestAttempt(college.student, attempt);
  return {
    getServerAttempt,
    async getServerValues() {
      const { answers } = await getServerAttempt();
      return paper.questionIds.map(questionId => answers[questionId]?.value ?? null);
    },
  };
}

/** Lets time pass on the server and in the page. Needs `page.clock.install()` before loading. */
export async function advanceClocks(
  page: Page,
  server: TestServer,
  durationMs: number,
): Promise<void> {
  server.clock.advanceTime(durationMs);
  await page.clock.fastForward(durationMs);
}
