import type { Actor } from '@ankpath/core/rules/access';
import { canManageTest, canReadPaper, getNameScope } from '@ankpath/core/rules/tests';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { selectAccessibleBatchIds } from '../accounts/batches';
import type { Database } from '../database/connection';
import type { Tables } from '../database/schema';
import { ForbiddenError, NotFoundError } from '../http/errors';
import type { TestRow } from './tables';

/** A condition on `tests`: those that `actor` manages, and published ones for their students. */
export function isTestVisibleTo(db: Database, actor: Actor): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'tests'>();
  if (actor.headOffice) {
    return eb.lit(true);
  }
  const batchTestIds = db
    .selectFrom('testBatches')
    .select('testId')
    .where('batchId', 'in', selectAccessibleBatchIds(db, actor));
  const isForOwnStudents = eb('tests.scope', '=', 'national').or('tests.id', 'in', batchTestIds);
  const isOfManagedCampus =
    actor.role === 'admin'
      ? eb('tests.scope', '=', 'college').and('tests.campusId', '=', actor.campusId)
      : eb.lit(false);
  return eb.or([
    eb('tests.authorId', '=', actor.id),
    isOfManagedCampus,
    eb('tests.publishedAt', 'is not', null).and(isForOwnStudents),
  ]);
}

/** A condition on the `attempts` of `test`: those whose student `actor` may see by name. */
export function isAttemptVisibleTo(db: Database, actor: Actor, test: TestRow): Expression<SqlBool> {
  switch (getNameScope(actor, test)) {
    case 'all':
      return sql.lit(true);
    case 'campus':
      return sql`attempts.campus_id = ${actor.campusId}`;
    case 'batches':
      // The batches imply the campus, but only the campus is indexed.
      return sql`(attempts.campus_id = ${actor.campusId}
        and attempts.batch_ids && array${selectAccessibleBatchIds(db, actor)})`;
  }
}

export function getVisibleTest(db: Database, actor: Actor, testId: string): Promise<TestRow> {
  return db
    .selectFrom('tests')
    .selectAll()
    .where('id', '=', testId)
    .where(isTestVisibleTo(db, actor))
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
}

export async function getManagedTest(db: Database, actor: Actor, testId: string): Promise<TestRow> {
  const test = await getVisibleTest(db, actor, testId);
  if (!canManageTest(actor, test)) {
    throw new ForbiddenError(
      test.scope === 'national'
        ? 'Only its author and head office can change a nationwide test.'
        : 'Only its author or an admin over them can change this test.',
    );
  }
  return test;
}

/** Like `getManagedTest`, and holds the row's lock until the transaction `db` ends. */
export async function lockManagedTest(
  db: Database,
  actor: Actor,
  testId: string,
): Promise<TestRow> {
  await db.selectFrom('tests').select('id').where('id', '=', testId).forNoKeyUpdate().execute();
  return getManagedTest(db, actor, testId);
}

/** Returns the test if `actor` may see its questions and keys at `now`. */
export async function getReadableTest(
  db: Database,
  actor: Actor,
  testId: string,
  now: Date,
): Promise<TestRow> {
  const test = await getVisibleTest(db, actor, testId);
  if (!canReadPaper(actor, test, now)) {
    throw new ForbiddenError('This nationwide paper opens to staff when its solutions are out.');
  }
  return test;
}
