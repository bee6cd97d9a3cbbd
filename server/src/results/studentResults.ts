import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { StudentResult, StudentResultFilters } from '@ankpath/core/contract/testResults';
import type { Actor } from '@ankpath/core/rules/access';
import type { Standing } from '@ankpath/core/rules/ranks';
import { listScoreStandings } from '@ankpath/core/rules/series';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectAccessibleBatchIds } from '../accounts/batches';
import { matchesUserSearch } from '../accounts/userQueries';
import type { AttemptRow } from '../attempts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { getGroupScoreCounts } from '../scoring/scoreCounts';
import { isAttemptVisibleTo } from '../tests/staffAccess';
import { isAbsentFrom } from './participation';
import { getStaffScope, type StaffScope } from './staffScope';

const STUDENT_COLUMNS = [
  'users.id as studentId',
  'users.name',
  'users.collegeId',
  'campuses.name as campusName',
] as const;

export type NamedAttempt = Pick<StudentResult, 'studentId' | 'name' | 'collegeId' | 'campusName'> &
  Pick<AttemptRow, 'id' | 'status' | 'startedAt' | 'score' | 'subjectScores' | 'batchIds'>;

/** Standings by score. Both maps are empty while ranks are pending. */
export interface StandingIndex {
  test: Map<number, Standing>;
  group: Map<number, Standing>;
}

export async function loadStandingIndex(
  db: Database,
  { test, group, rankStatus }: StaffScope,
): Promise<StandingIndex> {
  async function indexGroup(groupId: string | undefined): Promise<Map<number, Standing>> {
    if (groupId === undefined || rankStatus === 'pending') {
      return new Map();
    }
    const scoreCounts = await getGroupScoreCounts(db, test.id, groupId);
    return new Map(
      listScoreStandings(scoreCounts).map(({ score, ...standing }) => [score, standing]),
    );
  }
  return { test: await indexGroup(test.id), group: await indexGroup(group?.id) };
}

/** The attempts in `scope` whose students the caller may see by name. */
export function selectNamedAttempts(
  db: Database,
  { actor, test, group }: StaffScope,
): SelectQueryBuilder<Tables, 'attempts' | 'users' | 'campuses', NamedAttempt> {
  const query = db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.studentId')
    .innerJoin('campuses', 'campuses.id', 'attempts.campusId')
    .select(STUDENT_COLUMNS)
    .select(['attempts.id', 'status', 'startedAt', 'score', 'subjectScores', 'batchIds'])
    .where('testId', '=', test.id)
    .where(isAttemptVisibleTo(db, actor, test));
  if (!group) {
    return query;
  }
  return group.kind === 'campus'
    ? query.where('attempts.campusId', '=', group.id)
    : query.where(sql<boolean>`${group.id} = any(batch_ids)`);
}

async function listAbsentStudents(
  db: Database,
  { actor, test, group, nameScope }: StaffScope,
  filters: StudentResultFilters & PageQuery,
): Promise<List<StudentResult>> {
  const memberIds = db.selectFrom('batchMembers').select('userId');
  let query = db
    .selectFrom('users')
    .innerJoin('campuses', 'campuses.id', 'users.campusId')
    .select(STUDENT_COLUMNS)
    .where(isAbsentFrom(test))
    // True of every active user. It lets PostgreSQL read the partial index in name order.
    .where('erasedAt', 'is', null)
    .where(matchesUserSearch(filters.search))
    .orderBy('searchText', order => order.collate('C'));
  if (nameScope === 'campus') {
    query = query.where('users.campusId', '=', actor.campusId);
  } else if (nameScope === 'batches') {
    const ownBatchIds = selectAccessibleBatchIds(db, actor);
    query = query.where('users.id', 'in', memberIds.where('batchId', 'in', ownBatchIds));
  }
  if (group?.kind === 'campus') {
    query = query.where('users.campusId', '=', group.id);
  } else if (group) {
    query = query.where('users.id', 'in', memberIds.where('batchId', '=', group.id));
  }
  const { items, next } = await fetchPage(query, filters);
  return {
    items: items.map(student => ({ ...student, status: 'absent', startedAt: null, marks: null })),
    next,
  };
}

function toStudentResult(attempt: NamedAttempt, standings: StandingIndex): StudentResult {
  const { studentId, name, collegeId, campusName, status, score } = attempt;
  const startedAt = attempt.startedAt.toISOString();
  const student = { studentId, name, collegeId, campusName, status, startedAt };
  if (score === null) {
    return { ...student, marks: null };
  }
  const marks = {
    score,
    subjectScores: attempt.subjectScores.map(subject => subject.score),
    standing: standings.test.get(score) ?? null,
    groupStanding: standings.group.get(score) ?? null,
  };
  return { ...student, marks };
}

export async function listStudentResults(
  context: ServerContext,
  actor: Actor,
  testId: string,
  filters: StudentResultFilters & PageQuery,
): Promise<List<StudentResult>> {
  const { db } = context;
  const scope = await getStaffScope(context, actor, testId, filters);
  if (filters.status === 'absent') {
    return listAbsentStudents(db, scope, filters);
  }
  const attempts = selectNamedAttempts(db, scope).where(matchesUserSearch(filters.search));
  const query =
    filters.status === 'submitted'
      ? attempts.where('score', 'is not', null).orderBy('score', 'desc').orderBy('attempts.id')
      : attempts
          .where('status', '=', 'inProgress')
          .orderBy('searchText', order => order.collate('C'));
  const [{ items, next }, standings] = await Promise.all([
    fetchPage(query, filters),
    loadStandingIndex(db, scope),
  ]);
  return { items: items.map(attempt => toStudentResult(attempt, standings)), next };
}
