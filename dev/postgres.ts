import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

/** Names the PostgreSQL server. Its own database is only connected to, never changed. */
const serverUrl = process.env.DATABASE_URL || DEFAULT_SERVER_URL;

export class PostgresUnreachableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(
      `Cannot connect to PostgreSQL at ${new URL(serverUrl).host} (${cause.message || cause.code}).\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role that may create databases.',
    );
  }
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw new PostgresUnreachableError(error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function generateDatabaseName(purpose: string): string {
  return `ankpath_${purpose}_${randomBytes(6).toString('hex')}`;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await queryServer('select from pg_database where datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createDatabase(
  databaseName: string,
  templateName: string = 'template0',
): Promise<void> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await queryServer(`create database ${name} template ${template} encoding 'UTF8'`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // Not `with (force)`, which fails for an ordinary role while autovacuum is connected.
  await queryServer(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and usename = current_user`,
    [databaseName],
  );
  await queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
