import { libraryRoutes, type Library, type Material } from '@ankpath/core/contract/library';
import { api } from './api';
import { reportError } from './crashReports';
import { findCachedFile, removeCachedFile } from './files';
import { cacheStorage } from './storage';

const TREE_KEY = 'library/tree';
const CHAPTER_KEY_PREFIX = 'library/chapters/';

async function readStoredValue<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await cacheStorage.getItem(key)) ?? 'null') as Value | null;
}

/** Never throws: a full disk must not hide a reply that has arrived. */
async function storeValue(key: string, value: unknown): Promise<void> {
  await cacheStorage.setItem(key, JSON.stringify(value)).catch(reportError);
}

export function readStoredLibrary(): Promise<Library | null> {
  return readStoredValue(TREE_KEY);
}

export function readStoredMaterials(chapterId: string): Promise<Material[] | null> {
  return readStoredValue(CHAPTER_KEY_PREFIX + chapterId);
}

/** Fetches the chapter tree and stores it for offline use. */
export async function fetchLibrary(signal: AbortSignal): Promise<Library> {
  const library = await api.call(libraryRoutes.getLibrary, { signal });
  await storeValue(TREE_KEY, library);
  return library;
}

/** Fetches and stores a chapter's list, and deletes the cached files that it no longer names. */
export async function fetchMaterials(chapterId: string, signal: AbortSignal): Promise<Material[]> {
  const { items } = await api.call(libraryRoutes.listMaterials, {
    params: { id: chapterId },
    signal,
  });
  const currentUrls = new Set(items.map(material => material.fileUrl));
  for (const { fileUrl } of (await readStoredMaterials(chapterId)) ?? []) {
    if (!currentUrls.has(fileUrl)) {
      await removeCachedFile(fileUrl);
    }
  }
  await storeValue(CHAPTER_KEY_PREFIX + chapterId, items);
  return items;
}

/** The material of every chapter whose file is in the cache. */
export async function listSavedMaterials(): Promise<Material[]> {
  const keys = (await cacheStorage.getAllKeys()).filter(key => key.startsWith(CHAPTER_KEY_PREFIX));
  const lists = await Promise.all(keys.map(key => readStoredValue<Material[]>(key)));
  const materials = lists.flatMap(list => list ?? []);
  const uris = await Promise.all(materials.map(material => findCachedFile(material.fileUrl)));
  return materials.filter((_material, index) => uris[index] !== null);
}
