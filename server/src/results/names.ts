import type { RankGroup, ResultTest } from '@ankpath/core/contract/results';
import type { NameLookup } from '@ankpath/core/rules/analysis/questions';
import { sql } from 'kysely';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import type { FrozenTest } from '../tests/frozenTest';
import type { TestRow } from '../tests/tables';

export function toResultTest(test: FrozenTest | TestRow): ResultTest {
  const { id, title, scope, durationMin, correctMarks, wrongMarks, sections } = test;
  const endAt = test.endAt.toISOString();
  return { id, title, scope, endAt, durationMin, correctMarks, wrongMarks, sections };
}

/** Reads the current names of the chapters and topics of `test`. */
export async function loadNameLookup(db: Database, test: FrozenTest): Promise<NameLookup> {
  const chapterIds = test.questions.map(question => question.chapterId);
  const topicIds = test.questions.map(question => question.topicId);
  const rows = await db
    .selectFrom('chapters')
    .select(['id', 'name'])
    .where('id', '=', anyUuid(chapterIds))
    .unionAll(db.selectFrom('topics').select(['id', 'name']).where('id', '=', anyUuid(topicIds)))
    .execute();
  const namesById = new Map(rows.map(row => [row.id, row.name]));
  return id => namesById.get(id) ?? '';
}

/** The batches, then the campuses, among `groupIds`. */
export function getRankGroups(db: Database, groupIds: readonly string[]): Promise<RankGroup[]> {
  const campuses = db
    .selectFrom('campuses')
    .select(['id', 'name', sql<RankGroup['kind']>`'campus'`.as('kind')])
    .where('id', '=', anyUuid(groupIds));
  return db
    .selectFrom('batches')
    .select(['id', 'name', sql<RankGroup['kind']>`'batch'`.as('kind')])
    .where('id', '=', anyUuid(groupIds))
    .unionAll(campuses)
    .orderBy('kind')
    .orderBy('name')
    .execute();
}
