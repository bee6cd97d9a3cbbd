import type { ServerContext } from './context';
import { exitWithError } from './exitWithError';
import { prepareDatabase } from './prepareDatabase';
import { createProductionContext } from './productionContext';
import { readSettings } from './settings';

/** Runs `command` against the configured database, which it first brings up to date. */
export async function runCommand(
  command: (context: ServerContext) => Promise<void>,
): Promise<void> {
  try {
    const context = await createProductionContext(readSettings(process.env));
    await prepareDatabase(context);
    await command(context);
    await context.pool.end();
  } catch (error) {
    exitWithError(error as Error);
  }
}
