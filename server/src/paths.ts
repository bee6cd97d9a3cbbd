import { fileURLToPath } from 'node:url';

function resolveFromRepositoryRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolveFromRepositoryRoot('server/migrations');
export const CONTENT_DIRECTORY = resolveFromRepositoryRoot('content');
export const BROWSER_BUILD_DIRECTORY = resolveFromRepositoryRoot('app/dist/browser');
export const DEFAULT_FILES_DIRECTORY = resolveFromRepositoryRoot('.data/files');
