import {
  buildPath,
  type FileReply,
  type Route,
  type RouteArguments,
} from '@ankpath/core/contract/route';
import axios from 'axios';
import type { Download } from '../types/adapters';
import { getAdapters } from './adapters';
import { getSessionToken, reportUnauthorized } from './api';
import { ApiError } from './api/apiError';

/** A download has no total timeout. It is aborted after this long without progress. */
export const STALL_TIMEOUT_MS = 30_000;

const pendingLoads = new Map<string, Promise<string>>();

/** Returns the path and query string of a route that replies with a file. */
export function getFilePath<Path extends string, Input>(
  route: Route<Path, Input, FileReply>,
  args?: RouteArguments<Path, NoInfer<Input>>,
): string {
  return axios.getUri({ url: buildPath(route.path, args?.params), params: args?.input });
}

function toCacheKey(path: string): string {
  return path.replace(/[^\w-]/g, '_');
}

async function runDownload<Result>(
  path: string,
  transferFile: (download: Download) => Promise<Result>,
  onProgress?: Download['onProgress'],
): Promise<Result> {
  const token = getSessionToken();
  const abortController = new AbortController();
  const startStallTimer = () => setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    return await transferFile({
      url: getAdapters().settings.apiUrl + path,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      signal: abortController.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    if (token !== null && error instanceof ApiError && error.status === 401) {
      reportUnauthorized(token);
    }
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Returns the local URI of the file at `path` if it is cached, and null otherwise. */
export function findCachedFile(path: string): Promise<string | null> {
  return getAdapters().fileCache.findFile(toCacheKey(path));
}

/** Returns a local URI for the file at `path`, and downloads it first unless it is cached. */
export function loadCachedFile(path: string, onProgress?: Download['onProgress']): Promise<string> {
  const storeFile = (download: Download): Promise<string> =>
    getAdapters().fileCache.downloadFile(toCacheKey(path), download);
  const load =
    pendingLoads.get(path) ??
    findCachedFile(path)
      .then(uri => uri ?? runDownload(path, storeFile, onProgress))
      .finally(() => pendingLoads.delete(path));
  pendingLoads.set(path, load);
  return load;
}

export function readCachedText(path: string): Promise<string> {
  return getAdapters().fileCache.readText(toCacheKey(path));
}

export function removeCachedFile(path: string): Promise<void> {
  return getAdapters().fileCache.removeFile(toCacheKey(path));
}

/** Downloads the file at `path` to a location that the user chooses. False if they cancel. */
export function saveExport(path: string, fileName: string): Promise<boolean> {
  return runDownload(path, download => getAdapters().saveDownload(fileName, download));
}
