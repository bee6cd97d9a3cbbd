import type { ServerContext } from '@ankpath/server/context';
import { connectDatabase } from '@ankpath/server/database/connection';
import { createDiskFileStore } from '@ankpath/server/files/fileStore';
import { createLogger } from '@ankpath/server/log';
import { getDatabaseUrl } from './postgres';

interface DevContextOptions extends Pick<ServerContext, 'clock' | 'model'> {
  databaseName: string;
  filesDirectory: string;
}

export async function createDevContext({
  databaseName,
  filesDirectory,
  clock,
  model,
}: DevContextOptions): Promise<ServerContext> {
  const log = createLogger('error');
  return {
    ...connectDatabase(getDatabaseUrl(databaseName), log),
    files: await createDiskFileStore(filesDirectory),
    clock,
    model,
    log,
  };
}
