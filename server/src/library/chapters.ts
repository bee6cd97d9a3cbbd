import type { Library } from '@ankpath/core/contract/library';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { getSyllabus } from '../syllabus/syllabus';

export async function assertChapterExists(db: Database, chapterId: string): Promise<void> {
  await db
    .selectFrom('chapters')
    .select('id')
    .where('id', '=', chapterId)
    .executeTakeFirstOrThrow(() => new NotFoundError('chapter'));
}

async function countByChapter(
  db: Database,
  table: 'formulas' | 'materials',
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom(table)
    .select(eb => ['chapterId', eb.fn.countAll<number>().as('rowCount')])
    .groupBy('chapterId')
    .execute();
  return new Map(rows.map(row => [row.chapterId, row.rowCount]));
}

export async function getLibrary(context: ServerContext, actor: Actor): Promise<Library> {
  const [{ subjects }, formulaCounts, materialCounts] = await Promise.all([
    getSyllabus(context, actor),
    countByChapter(context.db, 'formulas'),
    countByChapter(context.db, 'materials'),
  ]);
  return {
    subjects: subjects.map(subject => ({
      id: subject.id,
      name: subject.name,
      chapters: subject.chapters.map(({ id, name, classLevel }) => ({
        id,
        name,
        classLevel,
        formulaCount: formulaCounts.get(id) ?? 0,
        materialCount: materialCounts.get(id) ?? 0,
      })),
    })),
  };
}
