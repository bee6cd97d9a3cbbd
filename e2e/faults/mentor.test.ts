import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { getDatabaseUrl } from '@ankpath/dev/postgres';
import { createTestCollege } from '@ankpath/dev/testing/accounts';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { buildMessage } from '@ankpath/dev/testing/coach';
import { test } from '@ankpath/dev/testing/coachFixtures';
import { startServerProcess } from '@ankpath/dev/testing/serverProcess';
import { MESSAGE_LEASE_MS } from '@ankpath/server/coach/sendMessage';
import { expect } from 'vitest';

test('a message whose process is killed fails and is not counted', async ({
  server,
  model,
  onTestFinished,
}) => {
  // The server process reads the system clock.
  server.clock.setTime(new Date());
  const { student } = await createTestCollege(server);
  const serverProcess = await startServerProcess({
    DATABASE_URL: getDatabaseUrl(server.databaseName),
    FILES_DIR: server.filesDirectory,
    MODEL_URL: model.settings.url,
    MODEL_NAME: model.settings.name,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  model.mode = 'timeout';
  const request = createApiClient(serverProcess.url, student.token).sendRequest(
    mentorRoutes.sendMessage,
    { input: buildMessage() },
  );
  await expect.poll(() => model.requests, { timeout: 60_000 }).toHaveLength(1);

  await Promise.allSettled([request, serverProcess.stop('SIGKILL')]);
  expect((await student.call(mentorRoutes.getStatus)).remainingCount).toBe(29);
  server.clock.setTime(new Date(Date.now() + MESSAGE_LEASE_MS));

  expect((await student.call(mentorRoutes.listMessages)).items).toMatchObject([
    { status: 'failed' },
  ]);
  expect((await student.call(mentorRoutes.getStatus)).remainingCount).toBe(30);
});
