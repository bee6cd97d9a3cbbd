import type { ServerContext } from './context';
import { migrateDatabase } from './database/migrate';
import { migrateJobQueue } from './jobs/worker';
import { hasSyllabus, loadSyllabus } from './starter/loadSyllabus';

export async function migrateAllSchemas(context: ServerContext): Promise<void> {
  await migrateDatabase(context.db);
  await migrateJobQueue(context);
}

/** Brings an empty or older database to the state that this release serves. Safe to repeat. */
export async function prepareDatabase(context: ServerContext): Promise<void> {
  await migrateAllSchemas(context);
  if (!(await hasSyllabus(context.db))) {
    await loadSyllabus(context);
  }
}
