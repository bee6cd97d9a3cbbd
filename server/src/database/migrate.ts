import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './connection';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const files = await readdir(MIGRATIONS_DIRECTORY);
  for (const file of files.filter(name => name.endsWith('.sql'))) {
    migrations[basename(file, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(join(MIGRATIONS_DIRECTORY, file), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Kysely's lock serialises concurrent callers. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw error;
  }
}
