import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runMigrations, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { deleteExpiredLoginFailures } from '../accounts/loginThrottle';
import { deleteExpiredSessions } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { createPool } from '../database/connection';
import { ALL_JOBS } from './allJobs';
import { enqueueJob, getJobKey, type JobPayload } from './job';

const POLL_INTERVAL_MS = 1000;
const JOB_CONCURRENCY = 3;
/** One lock connection per running job, one for LISTEN and one for the queue's own queries. */
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 2;

export interface Worker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

function getQueueOptions({ log }: ServerContext, pgPool: Pool): RunnerOptions {
  return {
    pgPool,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message),
    ),
    noHandleSignals: true,
    useNodeTime: true,
  };
}

export async function migrateJobQueue(context: ServerContext): Promise<void> {
  await runMigrations(getQueueOptions(context, context.pool));
}

/** Runs `runTask` unless another connection holds `lockKey`. A killed process releases its locks. */
async function runUnlessLocked(
  pool: Pool,
  lockKey: string,
  runTask: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  let isLocked = false;
  try {
    const { rowCount } = await client.query(
      'select where pg_try_advisory_lock(hashtextextended($1, 0))',
      [lockKey],
    );
    isLocked = rowCount === 1;
    if (isLocked) {
      await runTask();
    }
  } finally {
    // Closing the connection releases the lock even when the connection is no longer usable.
    client.release(isLocked);
  }
}

function createTaskList(context: ServerContext, lockPool: Pool): TaskList {
  const taskList: TaskList = {
    async deleteExpiredRecords() {
      await deleteExpiredSessions(context);
      await deleteExpiredLoginFailures(context);
    },
  };
  for (const job of ALL_JOBS) {
    taskList[job.name] = async payload => {
      const { recordId } = payload as JobPayload;
      await runUnlessLocked(lockPool, getJobKey(job, recordId), () => job.run(context, recordId));
    };
  }
  return taskList;
}

async function pollDueJobs(context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    for (const job of ALL_JOBS) {
      try {
        for (const recordId of await job.findDueIds(context)) {
          await enqueueJob(context.db, job, recordId);
        }
      } catch (err) {
        context.log.error({ err, job: job.name }, 'Polling for due jobs failed');
      }
    }
    // The only rejection is the abort, which the loop condition handles.
    await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}

export async function startWorker(context: ServerContext): Promise<Worker> {
  // A pool of its own: its long-held connections must not be taken from requests.
  const pool = createPool({ ...context.pool.options, max: WORKER_POOL_SIZE }, context.log);
  const runner = await run({
    ...getQueueOptions(context, pool),
    concurrency: JOB_CONCURRENCY,
    taskList: createTaskList(context, pool),
    // 21:30 UTC is 03:00 in India.
    crontab: '30 21 * * * deleteExpiredRecords',
  });
  const abortController = new AbortController();
  const polling = pollDueJobs(context, abortController.signal);
  return {
    async stop() {
      abortController.abort();
      await polling;
      await runner.stop();
      await pool.end();
    },
  };
}
