import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import type { RichDocument } from '@ankpath/core/contract/richText';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { attachGlyphs } from '../typesetting/glyphs';
import type { FrozenTest } from './frozenTest';
import type { TestRow } from './tables';

const MAX_CACHED_BYTES = 48 * 1024 * 1024;

export interface PaperContent extends PaperQuestion {
  solution: RichDocument;
}

/** The JSON of a `Paper`. */
export interface EncodedPaper {
  plain: Buffer;
  gzipped: Buffer;
}

const encodedPapers = new LRUCache<string, EncodedPaper, Database>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: paper => paper.plain.length + paper.gzipped.length,
  ignoreFetchAbort: true,
  async fetchMethod(testId, _staleValue, { context: db }) {
    const { gzippedJson } = await db
      .selectFrom('compressedPapers')
      .select('gzippedJson')
      .where('testId', '=', testId)
      .executeTakeFirstOrThrow();
    return { gzipped: gzippedJson, plain: await promisify(gunzip)(gzippedJson) };
  },
});

/** The frozen questions with their solutions, in paper order. Does no access check. */
export function getPaperContents(db: Database, testId: string): Promise<PaperContent[]> {
  return db
    .selectFrom('paperQuestions')
    .select(['questionId as id', 'type', 'subjectId'])
    .select(['stemDocument as stem', 'optionDocuments as options', 'solutionDocument as solution'])
    .where('testId', '=', testId)
    .orderBy('questionIndex')
    .execute();
}

export function getPaperHeader(test: FrozenTest | TestRow): Omit<Paper, 'questions' | 'glyphs'> {
  const { id: testId, title, durationMin, correctMarks, wrongMarks, sections } = test;
  return { testId, title, durationMin, correctMarks, wrongMarks, sections };
}

/** Compresses the students' copy of a test whose `contents` have just been frozen. */
export async function storeCompressedPaper(
  db: Database,
  test: TestRow,
  contents: PaperContent[],
): Promise<void> {
  // Built from named fields, so that nothing added to PaperContent later can reach a student.
  const questions = contents.map(({ id, type, subjectId, stem, options }): PaperQuestion => ({
    id,
    type,
    subjectId,
    stem,
    options,
  }));
  const paper: Paper = await attachGlyphs(db, { ...getPaperHeader(test), questions });
  const gzippedJson = await promisify(gzip)(JSON.stringify(paper), {
    level: constants.Z_BEST_COMPRESSION,
  });
  await db.insertInto('compressedPapers').values({ testId: test.id, gzippedJson }).execute();
}

/** `db` must not be a transaction: concurrent callers share one load. */
export function getEncodedPaper(db: Database, testId: string): Promise<EncodedPaper> {
  return encodedPapers.forceFetch(testId, { context: db });
}
