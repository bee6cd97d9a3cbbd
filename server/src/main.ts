import cluster from 'node:cluster';
import { exitWithError } from './exitWithError';
import { readSettings } from './settings';
import { superviseProcesses } from './supervise';

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  if (cluster.isPrimary && settings.processCount > 1) {
    await superviseProcesses(settings.processCount);
  } else {
    // Imported here so that the supervising process does not load the whole server.
    const { serveUntilStopped } = await import('./serve');
    await serveUntilStopped(settings);
  }
}

await runServer().catch(exitWithError);
// A worker's channel to the supervising process would keep it alive.
process.exit(0);
