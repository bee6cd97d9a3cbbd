import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/** Keys are file names that the server generates. They never contain user input. */
export interface FileStore {
  /** Stores all of `content` or nothing. */
  writeFile(key: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
  readFile(key: string): Promise<Readable>;
  deleteFile(key: string): Promise<void>;
}

export async function createDiskFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    async writeFile(key, content) {
      const partialPath = join(directory, `${randomUUID()}.partial`);
      try {
        await writeFile(partialPath, content, { flush: true });
        await rename(partialPath, join(directory, key));
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    async readFile(key) {
      const file = await open(join(directory, key));
      return file.createReadStream();
    },
    deleteFile: key => rm(join(directory, key), { force: true }),
  };
}
