import { createRunningClock } from '@ankpath/dev/clock';
import { createTestCollege, type TestCollege } from '@ankpath/dev/testing/accounts';
import { startTestServer, type TestServer } from '@ankpath/dev/testing/testServer';
import type { ModelClient } from '@ankpath/server/coach/modelClient';
import { startWorker } from '@ankpath/server/jobs/worker';
import { BROWSER_BUILD_DIRECTORY } from '@ankpath/server/paths';
import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every refused or offline request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

interface TestFixtures {
  /** New campuses and people for each test. */
  college: TestCollege;
  /** Console errors and uncaught exceptions. The test fails if any remain at its end. */
  browserErrors: string[];
}

interface WorkerFixtures {
  /** The server's language model. None, unless a spec overrides this fixture. */
  model: ModelClient | undefined;
  /** The API with a running, adjustable clock, its job worker and the browser build. */
  server: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  model: [({}, use) => use(undefined), { scope: 'worker' }],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({
        clock: createRunningClock(),
        model,
        browserBuildDirectory: BROWSER_BUILD_DIRECTORY,
      });
      const worker = await startWorker(server.context);
      await use(server);
      await worker.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  college: async ({ server }, use) => use(await createTestCollege(server)),
  browserErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', webError => errors.push(String(webError.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
});
