import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './schema';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  db: Database;
  pool: pg.Pool;
}

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

// Counts and two-decimal marks round-trip through a double. A date stays text, free of time zones.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // Without both listeners, a lost connection (idle or checked out) would crash the process.
  const logLostConnection = (err: Error): void => log.warn({ err }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return pool;
}

export function connectDatabase(
  url: string,
  log: Logger,
  poolSize: number = DEFAULT_POOL_SIZE,
): DatabaseConnection {
  // A table that outgrows its statistics makes PostgreSQL spend longer compiling than running.
  const pool = createPool({ connectionString: url, max: poolSize, options: '-c jit=off' }, log);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
