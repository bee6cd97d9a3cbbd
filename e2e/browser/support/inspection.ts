import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(problems, 'axe violations').toEqual([]);
}

/** Writes `<pathPrefix>-dark.png` and `<pathPrefix>-light.png`. */
export async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}
