import type { GroupFilter } from '@ankpath/core/contract/testResults';
import type { Actor } from '@ankpath/core/rules/access';
import type { ScoreTotals } from '@ankpath/core/rules/scoring';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { CsvRow } from '../http/csv';
import { ConflictError } from '../http/errors';
import { getStaffScope, type StaffScope } from './staffScope';
import {
  loadStandingIndex,
  selectNamedAttempts,
  type NamedAttempt,
  type StandingIndex,
} from './studentResults';

const DEFAULT_BATCH_SIZE = 2_000;

type FinishedAttempt = NamedAttempt & { score: number };

interface Column {
  title: string;
  getValue: (attempt: FinishedAttempt) => string | number | undefined;
}

export interface RankListExport {
  header: string[];
  rowBatches: AsyncGenerator<CsvRow[]>;
}

function sumSubjects(attempt: FinishedAttempt, field: Exclude<keyof ScoreTotals, 'score'>): number {
  return attempt.subjectScores.reduce((total, subject) => total + subject[field], 0);
}

function buildColumns(
  { test, group, rankStatus }: StaffScope,
  standings: StandingIndex,
  batchNames: Map<string, string>,
): Column[] {
  const groupRank: Column = {
    title: `Rank in ${group?.kind}`,
    getValue: ({ score }) => standings.group.get(score)?.rank,
  };
  return [
    {
      title: rankStatus === 'final' ? 'Rank' : `Rank (${rankStatus})`,
      getValue: ({ score }) => standings.test.get(score)?.rank,
    },
    { title: 'Out of', getValue: ({ score }) => standings.test.get(score)?.rankedCount },
    { title: 'Percentile', getValue: ({ score }) => standings.test.get(score)?.percentile },
    ...(group ? [groupRank] : []),
    { title: 'Name', getValue: attempt => attempt.name },
    { title: 'College ID', getValue: attempt => attempt.collegeId },
    { title: 'Campus', getValue: attempt => attempt.campusName },
    {
      title: 'Batch',
      getValue: ({ batchIds }) => batchIds.map(id => batchNames.get(id)).join('; '),
    },
    { title: 'Score', getValue: attempt => attempt.score },
    ...test.sections.map(({ name }, index): Column => ({
      title: name,
      getValue: attempt => attempt.subjectScores[index]?.score,
    })),
    { title: 'Right', getValue: attempt => sumSubjects(attempt, 'correctCount') },
    { title: 'Wrong', getValue: attempt => sumSubjects(attempt, 'wrongCount') },
    { title: 'Blank', getValue: attempt => sumSubjects(attempt, 'blankCount') },
    { title: 'Minutes', getValue: attempt => Math.round(sumSubjects(attempt, 'timeSec') / 60) },
    {
      title: 'Submitted',
      getValue: ({ status }) => (status === 'submitted' ? 'By the student' : 'Automatically'),
    },
  ];
}

function readAttemptsAfter(
  db: Database,
  scope: StaffScope,
  previous: FinishedAttempt | undefined,
  batchSize: number,
): Promise<FinishedAttempt[]> {
  let query = selectNamedAttempts(db, scope).where('score', 'is not', null);
  if (previous) {
    query = query
      .where('score', '<=', previous.score)
      .where(eb => eb('score', '<', previous.score).or('attempts.id', '>', previous.id));
  }
  return query
    .orderBy('score', 'desc')
    .orderBy('attempts.id')
    .limit(batchSize)
    .$narrowType<{ score: NotNull }>()
    .execute();
}

/**
 * The export holds no transaction, so that a slow download ties up no connection. It fails instead
 * of mixing two states of the ranks. Without ranks, only a rescoring can disorder the rows.
 */
async function assertScoresUnchanged(db: Database, scope: StaffScope): Promise<void> {
  const { test, revision, rankStatus } = scope;
  const staleAttempts = db
    .selectFrom('attempts')
    .select('attempts.id')
    .where('attempts.testId', '=', test.id)
    .where(eb => eb.between('attempts.keyRevision', 1, test.keyRevision - 1));
  const current = await db
    .selectFrom('tests')
    .innerJoin('scoreRevisions', 'scoreRevisions.testId', 'tests.id')
    .select(eb => ['keyRevision', 'revision', eb.exists(staleAttempts).as('isRescoring')])
    .where('tests.id', '=', test.id)
    .executeTakeFirstOrThrow();
  const haveRanksChanged = rankStatus !== 'pending' && current.revision !== revision;
  if (current.isRescoring || current.keyRevision !== test.keyRevision || haveRanksChanged) {
    throw new ConflictError('scores_changing', 'Scores are being updated. Try again in a moment.');
  }
}

export async function exportRankList(
  context: ServerContext,
  actor: Actor,
  testId: string,
  filter: GroupFilter,
  batchSize: number = DEFAULT_BATCH_SIZE,
): Promise<RankListExport> {
  const { db } = context;
  const scope = await getStaffScope(context, actor, testId, filter);
  const batches = await db.selectFrom('batches').select(['id', 'name']).execute();
  const batchNames = new Map(batches.map(batch => [batch.id, batch.name]));
  const columns = buildColumns(scope, await loadStandingIndex(db, scope), batchNames);
  await assertScoresUnchanged(db, scope);

  async function* generateRowBatches(): AsyncGenerator<CsvRow[]> {
    let attempts: FinishedAttempt[] = [];
    do {
      attempts = await readAttemptsAfter(db, scope, attempts.at(-1), batchSize);
      await assertScoresUnchanged(db, scope);
      yield attempts.map(attempt => columns.map(column => column.getValue(attempt) ?? null));
    } while (attempts.length === batchSize);
  }
  return { header: columns.map(column => column.title), rowBatches: generateRowBatches() };
}
