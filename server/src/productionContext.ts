import { createModelClient } from './coach/modelClient';
import { systemClock, type ServerContext } from './context';
import { connectDatabase } from './database/connection';
import { createDiskFileStore } from './files/fileStore';
import { createLogger } from './log';
import type { Settings } from './settings';

export async function createProductionContext(settings: Settings): Promise<ServerContext> {
  const log = createLogger(settings.logLevel);
  const files = await createDiskFileStore(settings.filesDirectory);
  const { db, pool } = connectDatabase(settings.databaseUrl, log, settings.databasePoolSize);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  const model = settings.model && createModelClient(settings.model);
  return { db, pool, files, model, log, clock: systemClock };
}
