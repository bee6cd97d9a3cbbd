import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitForStopSignal } from './signals';

const RESTART_DELAY_MS = 1000;
/** Bounds a shutdown that waits on a stalled upload. Interrupted jobs resume at the next start. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

function signalWorkers(signal: NodeJS.Signals): void {
  Object.values(cluster.workers ?? {}).forEach(worker => worker?.process.kill(signal));
}

function waitUntilListening(worker: Worker): Promise<void> {
  return new Promise((resolve, reject) => {
    worker.once('listening', () => resolve());
    worker.once('exit', () => reject(new Error('The server did not start.')));
  });
}

async function restartUntilStopped(firstWorker: Worker, stopSignal: AbortSignal): Promise<void> {
  await once(firstWorker, 'exit');
  while (!stopSignal.aborted) {
    await sleep(RESTART_DELAY_MS);
    if (!stopSignal.aborted) {
      console.error('A server process exited unexpectedly. Starting a replacement.');
      await once(cluster.fork(), 'exit');
    }
  }
}

/** Keeps `processCount` server processes on one port until a stop signal. */
export async function superviseProcesses(processCount: number): Promise<void> {
  const stopController = new AbortController();
  void waitForStopSignal().then(() => {
    stopController.abort();
    signalWorkers('SIGTERM');
    setTimeout(() => signalWorkers('SIGKILL'), SHUTDOWN_TIMEOUT_MS).unref();
  });

  // The first process migrates alone, and a failure to start is reported once.
  const firstWorker = cluster.fork();
  await waitUntilListening(firstWorker);
  const otherCount = stopController.signal.aborted ? 0 : processCount - 1;
  const workers = [firstWorker, ...Array.from({ length: otherCount }, () => cluster.fork())];
  await Promise.all(workers.map(worker => restartUntilStopped(worker, stopController.signal)));
}
