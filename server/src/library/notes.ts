import type { Material, NoteInput } from '@ankpath/core/contract/library';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/errors';
import { typesetText } from '../typesetting/typesetText';
import {
  assertChapterAcceptsMaterial,
  insertMaterial,
  MATERIAL_COLUMNS,
  toMaterial,
  type NewMaterialRow,
} from './materials';

/** Typesets `input` into a row. Throws InvalidInputError for TeX that cannot be drawn. */
export async function prepareNote(
  context: ServerContext,
  input: NoteInput,
): Promise<NewMaterialRow> {
  const document = await typesetText(context, input.body, 'body');
  return { ...input, kind: 'note', document: JSON.stringify(document) };
}

export function getNote({ db }: ServerContext, materialId: string): Promise<NoteInput> {
  return db
    .selectFrom('materials')
    .select(['chapterId', 'title', 'body'])
    .where('id', '=', materialId)
    .where('kind', '=', 'note')
    .executeTakeFirstOrThrow(() => new NotFoundError('note'));
}

export async function createNote(
  context: ServerContext,
  admin: Actor,
  input: NoteInput,
): Promise<Material> {
  await assertChapterAcceptsMaterial(context.db, input.chapterId);
  const row = await prepareNote(context, input);
  return insertMaterial(context.db, { ...row, uploadedBy: admin.id });
}

export async function updateNote(
  context: ServerContext,
  admin: Actor,
  materialId: string,
  input: NoteInput,
): Promise<Material> {
  const current = await getNote(context, materialId);
  if (current.chapterId !== input.chapterId) {
    await assertChapterAcceptsMaterial(context.db, input.chapterId);
  }
  const row = await prepareNote(context, input);
  const updated = await context.db
    .updateTable('materials')
    .set(eb => ({ ...row, uploadedBy: admin.id, revision: eb('revision', '+', 1) }))
    .where('id', '=', materialId)
    .returning(MATERIAL_COLUMNS)
    .executeTakeFirstOrThrow(() => new NotFoundError('note'));
  return toMaterial(updated);
}
