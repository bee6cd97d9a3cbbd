import type {
  ChallengeGroup,
  ChallengeGroupFilters,
  ChallengeReason,
} from '@ankpath/core/contract/challenges';
import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { NotFoundError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { CHALLENGED_QUESTION_COLUMNS, toChallengedQuestion } from './challengedQuestions';
import { getDecidableGroup, isGroupDecidableBy } from './groupAccess';

type GroupQuery = SelectQueryBuilder<Tables, 'challengeGroups', object>;

const CHALLENGE_COUNT = sql<number>`(
  select count(*) from challenges where group_id = challenge_groups.id
)`.as('challengeCount');

/** Leaves out a group whose challengers have all been erased. */
function selectGroups({ db, clock }: ServerContext, actor: Actor): GroupQuery {
  return db
    .selectFrom('challengeGroups')
    .where(isGroupDecidableBy(actor, clock.now()))
    .where(sql<boolean>`exists (select from challenges where group_id = challenge_groups.id)`);
}

async function fetchGroups(query: GroupQuery, pageQuery: PageQuery): Promise<List<ChallengeGroup>> {
  const { items: rows, next } = await fetchPage(
    query.select(['id', 'openedAt', CHALLENGE_COUNT, ...CHALLENGED_QUESTION_COLUMNS]),
    pageQuery,
  );
  const items = rows.map(row => ({
    ...toChallengedQuestion(row),
    id: row.id,
    challengeCount: row.challengeCount,
    openedAt: row.openedAt.toISOString(),
  }));
  return { items, next };
}

export async function listGroups(
  context: ServerContext,
  actor: Actor,
  { testId, decided, ...pageQuery }: ChallengeGroupFilters & PageQuery,
): Promise<WithGlyphs<List<ChallengeGroup>>> {
  const groups = selectGroups(context, actor).where(eb => eb.and({ testId }));
  const sortedGroups = decided
    ? groups.where('status', '!=', 'open').orderBy('decidedAt', 'desc')
    : groups.where('status', '=', 'open').orderBy(sql.ref('challengeCount'), 'desc');
  const page = await fetchGroups(sortedGroups.orderBy('openedAt').orderBy('id'), pageQuery);
  return attachGlyphs(context.db, page);
}

export function countOpenGroups(
  context: ServerContext,
  actor: Actor,
): Promise<{ openCount: number }> {
  return selectGroups(context, actor)
    .select(eb => eb.fn.countAll<number>().as('openCount'))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
}

export async function getGroup(
  context: ServerContext,
  actor: Actor,
  groupId: string,
): Promise<WithGlyphs<ChallengeGroup>> {
  const { items } = await fetchGroups(selectGroups(context, actor).where('id', '=', groupId), {});
  const [group] = items;
  if (!group) {
    throw new NotFoundError('challenge');
  }
  return attachGlyphs(context.db, group);
}

export async function listGroupReasons(
  { db, clock }: ServerContext,
  actor: Actor,
  groupId: string,
  pageQuery: PageQuery,
): Promise<List<ChallengeReason>> {
  await getDecidableGroup(db, actor, groupId, clock.now());
  const query = db
    .selectFrom('challenges')
    .select(['id', 'reason', 'createdAt'])
    .where('groupId', '=', groupId)
    .orderBy('createdAt')
    .orderBy('id');
  const { items: rows, next } = await fetchPage(query, pageQuery);
  return { items: rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })), next };
}
