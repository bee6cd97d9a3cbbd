import type { RankGroup } from '@ankpath/core/contract/results';
import type { GroupFilter, NameScope } from '@ankpath/core/contract/testResults';
import type { Actor } from '@ankpath/core/rules/access';
import { getNameScope } from '@ankpath/core/rules/tests';
import { selectAccessibleBatchIds } from '../accounts/batches';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { getScoringState, type ScoringState } from '../scoring/rankStatus';
import { scoreDueAttemptsInline } from '../scoring/scoreDueAttempts';
import { getVisibleTest } from '../tests/staffAccess';
import type { TestRow } from '../tests/tables';
import { getRankGroups } from './names';

/** The part of one test's results that a member of staff has asked for and may see. */
export interface StaffScope extends ScoringState {
  actor: Actor;
  test: TestRow;
  nameScope: NameScope;
  filterGroups: RankGroup[];
  /** Null for the whole test. */
  group: RankGroup | null;
}

async function getFilterGroups(db: Database, actor: Actor, test: TestRow): Promise<RankGroup[]> {
  const batchIds = selectAccessibleBatchIds(db, actor);
  const testBatchIds = db.selectFrom('testBatches').select('batchId').where('testId', '=', test.id);
  const campusIds = db.selectFrom('campuses').select('id');
  // Head office has every batch of the group, which is too many to choose from.
  const nationalGroupIds = actor.headOffice ? campusIds : campusIds.unionAll(batchIds);
  const rows = await (test.scope === 'national'
    ? nationalGroupIds.execute()
    : batchIds.where('batches.id', 'in', testBatchIds).execute());
  const groupIds = rows.map(row => row.id);
  return getRankGroups(db, groupIds);
}

export async function getStaffScope(
  context: ServerContext,
  actor: Actor,
  testId: string,
  { groupId }: GroupFilter,
): Promise<StaffScope> {
  const { db, clock } = context;
  const test = await getVisibleTest(db, actor, testId);
  if (!test.publishedAt) {
    throw new ConflictError('test_not_published', 'A draft has no results.');
  }
  const filterGroups = await getFilterGroups(db, actor, test);
  const group = groupId ? filterGroups.find(({ id }) => id === groupId) : null;
  if (group === undefined) {
    throw new NotFoundError('campus or batch');
  }
  await scoreDueAttemptsInline(context, testId);
  const scoringState = await getScoringState(db, testId, clock.now());
  return {
    ...scoringState,
    actor,
    test,
    nameScope: getNameScope(actor, test),
    filterGroups,
    group,
  };
}
