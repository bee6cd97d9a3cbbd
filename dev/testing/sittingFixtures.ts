import type { Test } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { test as baseTest } from './fixtures';
import { startSitting, type Sitting } from './sitting';
import { publishTestPaper } from './tests';

interface SittingFixtures {
  /** The default paper of `publishTestPaper`. */
  paper: Test;
  /** The student's attempt at `paper`, started a minute ago. */
  sitting: Sitting;
}

export const test = baseTest.extend<SittingFixtures>({
  paper: async ({ server, college }, use) => {
    await use(await publishTestPaper(server, college));
  },
  sitting: async ({ server, college, paper }, use) => {
    const sitting = await startSitting(server, college.student, paper);
    server.clock.advanceTime(MINUTE_MS);
    await use(sitting);
  },
});
