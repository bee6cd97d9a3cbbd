import { createHash } from 'node:crypto';
import type { GlyphTable, RichDocument, WithGlyphs } from '@ankpath/core/contract/richText';
import { collectGlyphIds } from '@ankpath/core/rules/richText';
import type { Database } from '../database/connection';

const GLYPH_ID_LENGTH = 8;

// An ID is a hash of its path, so entries never go stale. The font bounds their number.
const pathsById = new Map<string, string>();
const storedIdsByDatabase = new WeakMap<Database, Set<string>>();

function getGlyphPath(glyphId: string): string {
  const path = pathsById.get(glyphId);
  if (path === undefined) {
    throw new Error(`Glyph ${glyphId} is missing from the glyphs table`);
  }
  return path;
}

/** Returns the ID of the outline `path`, and keeps the outline in memory for `storeGlyphs`. */
export function registerGlyph(path: string): string {
  const glyphId = createHash('sha256').update(path).digest('base64url').slice(0, GLYPH_ID_LENGTH);
  pathsById.set(glyphId, path);
  return glyphId;
}

/** Makes the glyphs of `document` available to every process. `db` must not be a transaction. */
export async function storeGlyphs(db: Database, document: RichDocument): Promise<void> {
  const storedIds = storedIdsByDatabase.get(db) ?? new Set();
  storedIdsByDatabase.set(db, storedIds);
  // Sorted, so that concurrent inserts lock rows in the same order.
  const newIds = collectGlyphIds(document)
    .filter(id => !storedIds.has(id))
    .sort();
  if (newIds.length > 0) {
    await db
      .insertInto('glyphs')
      .values(newIds.map(id => ({ id, path: getGlyphPath(id) })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    newIds.forEach(id => storedIds.add(id));
  }
}

/** Adds one glyph table for the documents anywhere inside `reply`. */
export async function attachGlyphs<Reply extends object>(
  db: Database,
  reply: Reply,
): Promise<WithGlyphs<Reply>> {
  const glyphIds = collectGlyphIds(reply);
  const unknownIds = glyphIds.filter(id => !pathsById.has(id));
  if (unknownIds.length > 0) {
    const rows = await db.selectFrom('glyphs').selectAll().where('id', 'in', unknownIds).execute();
    rows.forEach(row => pathsById.set(row.id, row.path));
  }
  const glyphs: GlyphTable = Object.fromEntries(glyphIds.map(id => [id, getGlyphPath(id)]));
  return { ...reply, glyphs };
}
