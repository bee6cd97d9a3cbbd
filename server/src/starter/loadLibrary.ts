import { formulaSchema, noteSchema } from '@ankpath/core/contract/library';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { validateInput } from '../http/validation';
import { prepareFormula } from '../library/formulas';
import { insertMaterial } from '../library/materials';
import { prepareNote } from '../library/notes';
import type { StoredChapter } from './loadSyllabus';
import { getStarterKey } from './readContent';

const NOTE_TITLE = 'Revision notes';

/** Records `starterKeys` as loaded, and returns those that were not yet. `db` is a transaction. */
async function claimStarterKeys(db: Database, starterKeys: string[]): Promise<Set<string>> {
  const rows = await db
    .insertInto('loadedStarterKeys')
    .values(starterKeys.map(starterKey => ({ starterKey })))
    .onConflict(conflict => conflict.doNothing())
    .returning('starterKey')
    .execute();
  return new Set(rows.map(row => row.starterKey));
}

/** Runs `prepareRow`, and names `starterKey` in any error. */
async function prepareItem<Row>(
  starterKey: string,
  prepareRow: () => Promise<Row>,
): Promise<{ starterKey: string; row: Row }> {
  try {
    return { starterKey, row: await prepareRow() };
  } catch (error) {
    throw new Error(`Starter item ${starterKey}: ${(error as Error).message}`, { cause: error });
  }
}

/** Adds the formulas of `chapter` that were never loaded, and returns how many those were. */
export async function loadChapterFormulas(
  context: ServerContext,
  chapter: StoredChapter,
): Promise<number> {
  const formulas = await Promise.all(
    chapter.formulas.map(formula =>
      prepareItem(getStarterKey(chapter, `formulas/${formula.key}`), () =>
        prepareFormula(
          context,
          validateInput(formulaSchema, { ...formula, chapterId: chapter.id }),
        ),
      ),
    ),
  );
  return context.db.transaction().execute(async transaction => {
    const newKeys = await claimStarterKeys(
      transaction,
      formulas.map(formula => formula.starterKey),
    );
    const rows = formulas
      .filter(formula => newKeys.has(formula.starterKey))
      .map(({ row }) => ({ ...row, modelWritten: true }));
    if (rows.length > 0) {
      await transaction.insertInto('formulas').values(rows).execute();
    }
    return rows.length;
  });
}

/** Adds the revision note of `chapter` if it was never loaded, and returns 1 or 0. */
export async function loadChapterNote(
  context: ServerContext,
  chapter: StoredChapter,
): Promise<number> {
  const input = { chapterId: chapter.id, title: NOTE_TITLE, body: chapter.note };
  const { starterKey, row } = await prepareItem(getStarterKey(chapter, 'note'), () =>
    prepareNote(context, validateInput(noteSchema, input)),
  );
  return context.db.transaction().execute(async transaction => {
    const newKeys = await claimStarterKeys(transaction, [starterKey]);
    if (newKeys.has(starterKey)) {
      await insertMaterial(transaction, row);
    }
    return newKeys.size;
  });
}
