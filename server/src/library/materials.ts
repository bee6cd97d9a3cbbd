import type { Readable } from 'node:stream';
import type { List } from '@ankpath/core/contract/common';
import {
  libraryRoutes,
  MAX_MATERIALS_PER_CHAPTER,
  type Material,
  type NoteFile,
} from '@ankpath/core/contract/library';
import { buildPath } from '@ankpath/core/contract/route';
import type { Insertable, Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { assertChapterExists } from './chapters';
import type { LibraryTables } from './tables';

export const MATERIAL_COLUMNS = [
  'id',
  'chapterId',
  'title',
  'kind',
  'sizeBytes',
  'uploadedBy',
  'revision',
] as const;

export type NewMaterialRow = Insertable<LibraryTables['materials']>;
type MaterialRow = Pick<Selectable<LibraryTables['materials']>, (typeof MATERIAL_COLUMNS)[number]>;

interface MaterialFile {
  mediaType: string;
  sizeBytes: number;
  content: Readable | Buffer;
}

export function getPdfFileKey(materialId: string): string {
  return `material-${materialId}.pdf`;
}

export function toMaterial({ uploadedBy, revision, ...fields }: MaterialRow): Material {
  const path = buildPath(libraryRoutes.getMaterialFile.path, { id: fields.id });
  return { ...fields, fileUrl: `${path}?revision=${revision}`, modelWritten: uploadedBy === null };
}

/** A chapter's list is sent and stored on the phone whole, so its length is bounded. */
export async function assertChapterAcceptsMaterial(db: Database, chapterId: string): Promise<void> {
  await assertChapterExists(db, chapterId);
  const { materialCount } = await db
    .selectFrom('materials')
    .select(eb => eb.fn.countAll<number>().as('materialCount'))
    .where('chapterId', '=', chapterId)
    .executeTakeFirstOrThrow();
  if (materialCount >= MAX_MATERIALS_PER_CHAPTER) {
    throw new ConflictError(
      'chapter_full',
      `A chapter holds at most ${MAX_MATERIALS_PER_CHAPTER} notes and PDFs. Remove one first.`,
    );
  }
}

export async function insertMaterial(db: Database, row: NewMaterialRow): Promise<Material> {
  return toMaterial(
    await db
      .insertInto('materials')
      .values(row)
      .returning(MATERIAL_COLUMNS)
      .executeTakeFirstOrThrow(),
  );
}

export async function listMaterials(
  { db }: ServerContext,
  chapterId: string,
): Promise<List<Material>> {
  const rows = await db
    .selectFrom('materials')
    .select(MATERIAL_COLUMNS)
    .where('chapterId', '=', chapterId)
    .orderBy('sequenceNumber')
    .execute();
  return { items: rows.map(toMaterial), next: null };
}

export async function readMaterialFile(
  { db, files }: ServerContext,
  materialId: string,
): Promise<MaterialFile> {
  const { pdfSizeBytes, document } = await db
    .selectFrom('materials')
    .select(['sizeBytes as pdfSizeBytes', 'document'])
    .where('id', '=', materialId)
    .executeTakeFirstOrThrow(() => new NotFoundError('material'));
  if (pdfSizeBytes !== null) {
    const content = await files.readFile(getPdfFileKey(materialId));
    return { mediaType: 'application/pdf', sizeBytes: pdfSizeBytes, content };
  }
  const note: NoteFile = await attachGlyphs(db, { document });
  const content = Buffer.from(JSON.stringify(note));
  return { mediaType: 'application/json; charset=utf-8', sizeBytes: content.length, content };
}

export async function deleteMaterial(
  { db, files }: ServerContext,
  materialId: string,
): Promise<void> {
  await db.deleteFrom('materials').where('id', '=', materialId).execute();
  await files.deleteFile(getPdfFileKey(materialId));
}
