import type { Test } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { test as baseTest } from './fixtures';
import { startAttemptClient, type AttemptClient } from './attemptClient';
import { publishTestPaper } from './tests';

interface AttemptFixtures {
  /** The default paper of `publishTestPaper`. */
  paper: Test;
  /** The student's attempt at `paper`, started a minute ago. */
  attemptClient: AttemptClient;
}

export const test = baseTest.extend<AttemptFixtures>({
  paper: async ({ server, college }, use) => {
    await use(await publishTestPaper(server, college));
  },
  attemptClient: async ({ server, college, paper }, use) => {
    const attemptClient = await startAttemptClient(server, college.student, paper);
    server.clock.advanceTime(MINUTE_MS);
    await use(attemptClient);
  },
});
