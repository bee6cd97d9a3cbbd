import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ModelClient } from './coach/modelClient';
import type { Database } from './database/connection';
import type { FileStore } from './files/fileStore';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What an entry point hands in. Use cases reach the outside world only through it. */
export interface ServerContext {
  db: Database;
  /** The pool under `db`, for prepared statements on hot paths. */
  pool: Pool;
  clock: Clock;
  files: FileStore;
  /** Null when no language model is configured. */
  model: ModelClient | null;
  log: Logger;
}
