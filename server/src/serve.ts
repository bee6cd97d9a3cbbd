import { readFile } from 'node:fs/promises';
import { createApp } from './app';
import { startWorker } from './jobs/worker';
import { BROWSER_BUILD_DIRECTORY } from './paths';
import { prepareDatabase } from './prepareDatabase';
import { createProductionContext } from './productionContext';
import type { Settings } from './settings';
import { waitForStopSignal } from './signals';

/** Runs the API and a job worker until a stop signal, then finishes the work in progress. */
export async function serveUntilStopped(settings: Settings): Promise<void> {
  const stopSignal = waitForStopSignal();
  const { tlsFiles, trustedProxies, host, port } = settings;
  const tls = tlsFiles
    ? { cert: await readFile(tlsFiles.certificate), key: await readFile(tlsFiles.key) }
    : undefined;
  const context = await createProductionContext(settings);
  await prepareDatabase(context);
  const { http } = await createApp(context, {
    tls,
    trustedProxies,
    browserBuildDirectory: BROWSER_BUILD_DIRECTORY,
  });
  // graphile-worker does not await the query that records a job's outcome, so a lost connection
  // would end the process. Polling queues that job again if it is still due.
  process.on('unhandledRejection', err => context.log.error({ err }, 'Unhandled rejection'));
  const worker = await startWorker(context);
  await http.listen({ host, port });

  await stopSignal;
  await Promise.all([http.close(), worker.stop()]);
  await context.pool.end();
}
