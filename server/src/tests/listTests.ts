import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { StudentTestView, TestFilters, TestSummary } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type RawBuilder } from 'kysely';
import { getAttemptSummaries } from '../attempts/ownAttempt';
import type { ServerContext } from '../context';
import { fetchPage } from '../database/paging';
import { toContainsPattern } from '../database/search';
import { NotFoundError } from '../http/errors';
import { isTestAssignedTo } from './audience';
import { isTestVisibleTo } from './staffAccess';
import { selectTests, toTestSummary, type TestQuery } from './testQueries';

function applyFilters(unfiltered: TestQuery, filters: TestFilters, now: Date): TestQuery {
  let query = unfiltered;
  if (filters.scope) {
    query = query.where('tests.scope', '=', filters.scope);
  }
  if (filters.seriesId) {
    query = query.where('tests.seriesId', '=', filters.seriesId);
  }
  if (filters.search) {
    query = query.where('tests.title', 'ilike', toContainsPattern(filters.search));
  }
  if (filters.status === 'draft') {
    query = query.where('tests.publishedAt', 'is', null);
  } else if (filters.status) {
    query = query
      .where('tests.publishedAt', 'is not', null)
      .where('tests.endAt', filters.status === 'closed' ? '<=' : '>', now);
  }
  return query;
}

function sortLatestFirst(query: TestQuery): TestQuery {
  return query.orderBy('tests.endAt', 'desc').orderBy('tests.id');
}

function sortSoonestFirst(query: TestQuery): TestQuery {
  return query.orderBy('tests.startAt').orderBy('tests.endAt').orderBy('tests.id');
}

/** False only for a test of another stream's series that the student has not started. */
function isRelevantTo(student: Actor): RawBuilder<boolean> {
  return sql`(
    not exists (select from series where id = tests.series_id and stream <> ${student.stream})
    or tests.id in (select test_id from attempts where student_id = ${student.id})
  )`;
}

function isCompletedBy(student: Actor, now: Date): RawBuilder<boolean> {
  return sql`(tests.end_at <= ${now} or tests.id in (
    select test_id from attempts
    where student_id = ${student.id} and (status <> 'inProgress' or deadline <= ${now})
  ))`;
}

function applyStudentView(
  query: TestQuery,
  student: Actor,
  view: StudentTestView | undefined,
  now: Date,
): TestQuery {
  const pending = query.where(eb => eb.not(isCompletedBy(student, now)));
  switch (view) {
    case 'college':
    case 'national':
      return sortSoonestFirst(
        pending.where('tests.scope', '=', view).orderBy(isRelevantTo(student), 'desc'),
      );
    case 'upcoming':
      return sortSoonestFirst(pending.where(isRelevantTo(student)));
    case 'completed':
      return sortLatestFirst(query.where(isCompletedBy(student, now)).where(isRelevantTo(student)));
    case undefined:
      return sortLatestFirst(query);
  }
}

async function listStudentTests(
  context: ServerContext,
  student: Actor,
  filters: TestFilters & PageQuery,
): Promise<List<TestSummary>> {
  const now = context.clock.now();
  const assigned = selectTests(context.db).where(isTestAssignedTo(student.id));
  const query = applyStudentView(applyFilters(assigned, filters, now), student, filters.view, now);
  const { items: rows, next } = await fetchPage(query, filters);
  const attempts = await getAttemptSummaries(context, student.id, rows);
  return { items: rows.map(row => toTestSummary(row, attempts.get(row.id) ?? null, now)), next };
}

async function listStaffTests(
  { db, clock }: ServerContext,
  actor: Actor,
  filters: TestFilters & PageQuery,
): Promise<List<TestSummary>> {
  const now = clock.now();
  const query = applyFilters(selectTests(db).where(isTestVisibleTo(db, actor)), filters, now);
  const { items: rows, next } = await fetchPage(sortLatestFirst(query), filters);
  return { items: rows.map(row => toTestSummary(row, null, now)), next };
}

export function listTests(
  context: ServerContext,
  actor: Actor,
  filters: TestFilters & PageQuery,
): Promise<List<TestSummary>> {
  return actor.role === 'student'
    ? listStudentTests(context, actor, filters)
    : listStaffTests(context, actor, filters);
}

export async function getBriefing(
  context: ServerContext,
  student: Actor,
  testId: string,
): Promise<TestSummary> {
  const row = await selectTests(context.db)
    .where('tests.id', '=', testId)
    .where(isTestAssignedTo(student.id))
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
  const attempts = await getAttemptSummaries(context, student.id, [row]);
  return toTestSummary(row, attempts.get(testId) ?? null, context.clock.now());
}
