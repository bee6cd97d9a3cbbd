import { createRunningClock } from '@ankpath/dev/clock';
import { startModelStandIn, type ModelStandIn } from '@ankpath/dev/modelStandIn/server';
import { createTestCollege, type TestCollege } from '@ankpath/dev/testing/accounts';
import { startTestServer, type TestServer } from '@ankpath/dev/testing/testServer';
import { createModelClient } from '@ankpath/server/coach/modelClient';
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
  /** The server's language model. A spec that changes its `mode` restores it afterwards. */
  model: ModelStandIn;
  /** The API with a running, adjustable clock, its job worker and the browser build. */
  server: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  model: [
    async ({}, use) => {
      const standIn = await startModelStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({
        clock: createRunningClock(),
        model: createModelClient(model.settings),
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
