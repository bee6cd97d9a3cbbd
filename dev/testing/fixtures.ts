import { test as baseTest } from 'vitest';
import { createTestCollege, type TestCollege } from './accounts';
import { startTestServer, type TestServer } from './testServer';

interface Fixtures {
  /** One server, database and clock for the whole test file. */
  server: TestServer;
  /** New campuses and people for each test. */
  college: TestCollege;
}

export const test = baseTest.extend<Fixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  college: async ({ server }, use) => {
    await use(await createTestCollege(server));
  },
});
