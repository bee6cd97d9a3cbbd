import { createApp } from '@ankpath/server/app';
import { createModelClient } from '@ankpath/server/coach/modelClient';
import { exitWithError } from '@ankpath/server/exitWithError';
import { startWorker } from '@ankpath/server/jobs/worker';
import { prepareDatabase } from '@ankpath/server/prepareDatabase';
import { readSettings } from '@ankpath/server/settings';
import { startBrowserApp } from './browserApp';
import { createRunningClock } from './clock';
import { createDevContext } from './context';
import { ensureCurrentTests } from './demo/currentTests';
import { loadDemoCollege } from './demo/loadDemoCollege';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { DEV_FILES_DIRECTORY, openDevDatabase, saveDevDatabase } from './devDatabase';
import { parseStandInMode, startModelStandIn } from './modelStandIn/server';
import { getDatabaseUrl } from './postgres';

const BROWSER_APP_PORT = 5173;

function printInstructions(appUrl: string, apiUrl: string): void {
  console.log(`\nAnkpath is running at ${appUrl}\nIts API is at ${apiUrl}\n`);
  console.log(`  ${'College ID'.padEnd(12)} ${'Password'.padEnd(14)} Who`);
  for (const { collegeId, description } of DEMO_LOGINS) {
    console.log(`  ${collegeId.padEnd(12)} ${DEMO_PASSWORD.padEnd(14)} ${description}`);
  }
}

async function startDevEnvironment(): Promise<void> {
  const database = await openDevDatabase();
  const settings = readSettings({ ...process.env, DATABASE_URL: getDatabaseUrl(database.name) });
  const modelSettings =
    settings.model ??
    (await startModelStandIn(parseStandInMode(process.env.MODEL_STAND_IN))).settings;
  const clock = createRunningClock();
  const context = await createDevContext({
    databaseName: database.name,
    filesDirectory: DEV_FILES_DIRECTORY,
    clock,
    model: createModelClient(modelSettings),
  });
  await prepareDatabase(context);
  if (!database.hasDemoCollege) {
    console.log(`Loading the demo college into ${database.name}. This happens once.`);
    await loadDemoCollege({ ...context, clock });
    await saveDevDatabase({ ...database, hasDemoCollege: true });
  }
  await ensureCurrentTests(context);

  const { http } = await createApp(context);
  const apiUrl = await http.listen({ host: settings.host, port: settings.port });
  await startWorker(context);
  const browserApp = await startBrowserApp({ apiUrl, port: BROWSER_APP_PORT });
  printInstructions(browserApp.url, apiUrl);
}

await startDevEnvironment().catch(exitWithError);
