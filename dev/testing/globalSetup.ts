import { execSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { systemClock } from '@ankpath/server/context';
import { migrateAllSchemas } from '@ankpath/server/prepareDatabase';
import { createDevContext } from '../context';
import { createDatabase, dropDatabase, generateDatabaseName } from '../postgres';

/** Builds the server, and migrates the database that test servers copy. Returns the teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  execSync('npm run --silent build', { cwd: new URL('../../server', import.meta.url) });
  const databaseName = generateDatabaseName('template');
  await createDatabase(databaseName);
  const context = await createDevContext({
    databaseName,
    filesDirectory: tmpdir(),
    clock: systemClock,
    model: null,
  });
  await migrateAllSchemas(context);
  await context.pool.end();
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return () => dropDatabase(databaseName);
}
