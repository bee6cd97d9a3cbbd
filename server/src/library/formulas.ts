import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { Formula, FormulaFilters, FormulaInput } from '@ankpath/core/contract/library';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import { fetchPage } from '../database/paging';
import { toContainsPattern } from '../database/search';
import { NotFoundError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { typesetText } from '../typesetting/typesetText';
import { assertChapterExists } from './chapters';
import type { LibraryTables } from './tables';

const FORMULA_COLUMNS = [
  'id',
  'name',
  'chapterId',
  'expression',
  'note',
  'expressionDocument',
  'noteDocument',
  'modelWritten',
] as const;

/** A condition on `formulas`. */
function matchesWord(word: string): RawBuilder<boolean> {
  const pattern = toContainsPattern(word);
  return sql`(search_text like lower(${pattern}) or chapter_id in (
    select id from chapters where translate(name, '''’', '') ilike ${pattern}
  ))`;
}

/** In the order added, except that formulas whose name holds the whole search text come first. */
export async function listFormulas(
  { db }: ServerContext,
  { chapterId, search = '', ...page }: FormulaFilters & PageQuery,
): Promise<WithGlyphs<List<Formula>>> {
  // search_text starts with the name, and has no apostrophes either.
  const phrase = search.replace(/['’]/g, '');
  const words = phrase.split(/\s+/).filter(Boolean);
  // Only IDs are sorted: carrying every match's documents through the sort doubles its time.
  const matches = db
    .selectFrom('formulas')
    .select('id')
    .where(eb => eb.and({ chapterId }))
    .where(eb => eb.and(words.map(matchesWord)))
    .orderBy(sql`left(search_text, length(name)) like lower(${toContainsPattern(phrase)})`, 'desc')
    .orderBy('sequenceNumber');
  const { items: idRows, next } = await fetchPage(matches, page);
  const ids = idRows.map(row => row.id);
  const items = await db
    .selectFrom('formulas')
    .select(FORMULA_COLUMNS)
    .where('id', '=', anyUuid(ids))
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
  return attachGlyphs(db, { items, next });
}

export async function getFormula(
  { db }: ServerContext,
  formulaId: string,
): Promise<WithGlyphs<Formula>> {
  const formula = await db
    .selectFrom('formulas')
    .select(FORMULA_COLUMNS)
    .where('id', '=', formulaId)
    .executeTakeFirstOrThrow(() => new NotFoundError('formula'));
  return attachGlyphs(db, formula);
}

/** Typesets `input` into a row. Throws InvalidInputError for TeX that cannot be drawn. */
export async function prepareFormula(
  context: ServerContext,
  input: FormulaInput,
): Promise<Insertable<LibraryTables['formulas']>> {
  await assertChapterExists(context.db, input.chapterId);
  return {
    ...input,
    modelWritten: false,
    expressionDocument: JSON.stringify(await typesetText(context, input.expression, 'expression')),
    noteDocument: JSON.stringify(await typesetText(context, input.note, 'note')),
  };
}

export async function createFormula(
  context: ServerContext,
  input: FormulaInput,
): Promise<WithGlyphs<Formula>> {
  const row = await prepareFormula(context, input);
  const { id } = await context.db
    .insertInto('formulas')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return getFormula(context, id);
}

export async function updateFormula(
  context: ServerContext,
  formulaId: string,
  input: FormulaInput,
): Promise<WithGlyphs<Formula>> {
  const row = await prepareFormula(context, input);
  await context.db.updateTable('formulas').set(row).where('id', '=', formulaId).execute();
  return getFormula(context, formulaId);
}

export async function deleteFormula({ db }: ServerContext, formulaId: string): Promise<void> {
  await db.deleteFrom('formulas').where('id', '=', formulaId).execute();
}
