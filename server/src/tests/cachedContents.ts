import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { getPaperContents, type PaperContent } from './paperContent';

/** About 20 papers of 75 questions. Parsed, they take several times as many bytes. */
const MAX_CACHED_JSON_LENGTH = 8_000_000;

// Reading and parsing the frozen documents is otherwise a third of the work of a review.
const contentsByTest = new LRUCache<string, readonly PaperContent[]>({
  maxSize: MAX_CACHED_JSON_LENGTH,
  sizeCalculation: contents => JSON.stringify(contents).length,
});

/** `testId` must be a published test. The contents hold solutions. */
export async function getCachedContents(
  db: Database,
  testId: string,
): Promise<readonly PaperContent[]> {
  let contents = contentsByTest.get(testId);
  if (!contents) {
    contents = await getPaperContents(db, testId);
    contentsByTest.set(testId, contents);
  }
  return contents;
}
