import type { FileCache } from '../src/types/adapters';
import { downloadBlob } from './download';

const CACHE_NAME = 'ankpath-files';

/** One object URL per file: each keeps its blob in memory until it is revoked. */
const objectUrls = new Map<string, string>();

function getObjectUrl(key: string, blob: Blob): string {
  const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(blob);
  objectUrls.set(key, objectUrl);
  return objectUrl;
}

export const fileCache: FileCache = {
  async findFile(key) {
    const response = await window.caches.match(key, { cacheName: CACHE_NAME });
    return response ? getObjectUrl(key, await response.blob()) : null;
  },
  async downloadFile(key, download) {
    const blob = await downloadBlob(download);
    const cache = await window.caches.open(CACHE_NAME);
    await cache.put(key, new Response(blob));
    return getObjectUrl(key, blob);
  },
  async readText(key) {
    const response = await window.caches.match(key, { cacheName: CACHE_NAME });
    if (!response) {
      throw new Error(`No cached file has the key ${key}`);
    }
    return response.text();
  },
  async removeFile(key) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
    const cache = await window.caches.open(CACHE_NAME);
    await cache.delete(key);
  },
  async clearFiles() {
    objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
    await window.caches.delete(CACHE_NAME);
  },
};
