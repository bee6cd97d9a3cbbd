import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Route } from '@ankpath/core/contract/route';
import { createApp, type AppOptions } from '@ankpath/server/app';
import type { ModelClient } from '@ankpath/server/coach/modelClient';
import type { ServerContext } from '@ankpath/server/context';
import { ALL_JOBS } from '@ankpath/server/jobs/allJobs';
import { migrateAllSchemas } from '@ankpath/server/prepareDatabase';
import { createManualClock, type AdjustableClock } from '../clock';
import { createDevContext } from '../context';
import { createDatabase, dropDatabase, generateDatabaseName } from '../postgres';
import { createApiClient, type ApiClient } from './apiClient';

/** 09:30 in India. */
const DEFAULT_START_TIME = '2027-03-01T04:00:00.000Z';
const MAX_JOB_ROUNDS = 20;

export interface TestServerOptions extends AppOptions {
  /** Defaults to a manual clock. */
  clock?: AdjustableClock;
  model?: ModelClient;
  /** Defaults to the test run's migrated, empty database. */
  templateDatabase?: string;
}

export interface TestServer {
  url: string;
  databaseName: string;
  filesDirectory: string;
  context: ServerContext;
  clock: AdjustableClock;
  routes: Route[];
  anonymous: ApiClient;
  /** Runs background jobs until none is due. No worker runs unless the test starts one. */
  runDueJobs(): Promise<void>;
  stop(): Promise<void>;
}

async function runDueJobs(context: ServerContext): Promise<void> {
  for (let round = 0; round < MAX_JOB_ROUNDS; round++) {
    let runCount = 0;
    for (const job of ALL_JOBS) {
      for (const recordId of await job.findDueIds(context)) {
        await job.run(context, recordId);
        runCount++;
      }
    }
    if (runCount === 0) {
      return;
    }
  }
  throw new Error(`Jobs were still due after ${MAX_JOB_ROUNDS} rounds`);
}

/** Starts the real API on a loopback port, with a database and a files directory of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const {
    clock = createManualClock(DEFAULT_START_TIME),
    model = null,
    templateDatabase = process.env.TEST_TEMPLATE_DATABASE,
    ...appOptions
  } = options;
  const databaseName = generateDatabaseName('test');
  await createDatabase(databaseName, templateDatabase);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'ankpath-files-'));
  const context = await createDevContext({ databaseName, filesDirectory, clock, model });
  await migrateAllSchemas(context);
  const { http, routes } = await createApp(context, appOptions);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    databaseName,
    filesDirectory,
    context,
    clock,
    routes,
    anonymous: createApiClient(url),
    runDueJobs: () => runDueJobs(context),
    async stop() {
      http.server.closeAllConnections();
      await http.close();
      await context.pool.end();
      await dropDatabase(databaseName);
      await rm(filesDirectory, { recursive: true });
    },
  };
}
