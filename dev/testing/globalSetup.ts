import { tmpdir } from 'node:os';
import { systemClock } from '@ankpath/server/context';
import { migrateAllSchemas } from '@ankpath/server/prepareDatabase';
import { createDevContext } from '../context';
import { createDatabase, dropDatabase, generateDatabaseName } from '../postgres';

/** Migrates one empty database, which every test server then copies. Returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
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
