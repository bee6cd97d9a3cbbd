import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createDatabase, dropDatabase, generateDatabaseName, hasDatabase } from './postgres';

const DATA_DIRECTORY = fileURLToPath(new URL('../.data/dev', import.meta.url));
const STATE_PATH = join(DATA_DIRECTORY, 'database.json');

/** The figures and PDFs of this checkout's database. */
export const DEV_FILES_DIRECTORY = join(DATA_DIRECTORY, 'files');

export interface DevDatabase {
  name: string;
  hasDemoCollege: boolean;
}

export async function saveDevDatabase(database: DevDatabase): Promise<void> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(STATE_PATH, JSON.stringify(database));
}

/** Returns this checkout's database, or a new one if it is missing or its load was interrupted. */
export async function openDevDatabase(): Promise<DevDatabase> {
  if (existsSync(STATE_PATH)) {
    const saved = JSON.parse(await readFile(STATE_PATH, 'utf8')) as DevDatabase;
    if (saved.hasDemoCollege && (await hasDatabase(saved.name))) {
      return saved;
    }
    await dropDatabase(saved.name);
  }
  const database = { name: generateDatabaseName('dev'), hasDemoCollege: false };
  await createDatabase(database.name);
  await saveDevDatabase(database);
  return database;
}
