import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { releaseQuestionsJob } from '../tests/release';
import { writeAnswerHistory } from './answerHistory';
import { selectDueTestIds, selectFirstPerTest } from './dueAttempts';
import { refreshQuestionStats } from './refreshQuestionStats';
import { scoreDueAttempts } from './scoreDueAttempts';

const HISTORY_BATCH_SIZE = 50;
/** Bounds one run to some seconds, so that it never delays a shutdown. The next poll continues. */
const HISTORY_ATTEMPTS_PER_RUN = 3_000;
const MAX_IDLE_OPEN_ATTEMPTS = 500;

async function fetchIds(db: Database, query: RawBuilder<{ id: string }>): Promise<string[]> {
  const { rows } = await query.execute(db);
  return rows.map(row => row.id);
}

const scoreAttemptsJob: Job = {
  name: 'scoreAttempts',
  findDueIds: ({ db, clock }) => fetchIds(db, selectDueTestIds(clock.now())),
  run: scoreDueAttempts,
};

/** Answers, scores and ranks come first: this leaves out tests being scored, or sat by many. */
function fetchIdleTestIds(
  { db, clock }: ServerContext,
  candidates: RawBuilder<{ id: string }>,
): Promise<string[]> {
  return fetchIds(
    db,
    sql`
      with candidate as materialized (${candidates} except (${selectDueTestIds(clock.now())}))
      select id from candidate where not exists (
        select from attempts where test_id = candidate.id and status = 'inProgress'
        order by deadline offset ${MAX_IDLE_OPEN_ATTEMPTS}
      )`,
  );
}

const refreshQuestionStatsJob: Job = {
  name: 'refreshQuestionStats',
  findDueIds: context =>
    fetchIdleTestIds(
      context,
      sql`
        select test_id as id from score_revisions
        where stats_revision < revision and coalesce(stats_not_before <= ${context.clock.now()}, true)`,
    ),
  run: refreshQuestionStats,
};

/** No student waits for this job: `refreshStudentAttempts` writes their history when it is read. */
const writeAnswerHistoryJob: Job = {
  name: 'writeAnswerHistory',
  findDueIds: context =>
    fetchIdleTestIds(
      context,
      sql`select test_id as id from ${selectFirstPerTest(sql`test_id`, sql`is_history_stale`)} as stale`,
    ),
  async run(context, testId) {
    const attemptIds = await fetchIds(
      context.db,
      sql`
        select id from attempts where test_id = ${testId} and is_history_stale
        limit ${HISTORY_ATTEMPTS_PER_RUN}`,
    );
    for (const chunkIds of splitIntoChunks(attemptIds, HISTORY_BATCH_SIZE)) {
      await writeAnswerHistory(context, testId, chunkIds);
    }
  },
};

export const SCORING_JOBS: Job[] = [
  scoreAttemptsJob,
  refreshQuestionStatsJob,
  writeAnswerHistoryJob,
  releaseQuestionsJob,
];
