import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type { Result } from 'axe-core';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

/** A control is dimmed for a moment after a click, which axe would report as low contrast. */
async function waitForPressFeedbackToEnd(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role][tabindex]:not([aria-disabled=true])')].every(
      control => getComputedStyle(control).opacity === '1',
    ),
  );
}

async function findViolations(page: Page): Promise<Result[]> {
  // Evaluated, because the app's content security policy refuses an added script tag.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations;
  });
}

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  await waitForPressFeedbackToEnd(page);
  const problems = (await findViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(problems, 'axe violations').toEqual([]);
}
