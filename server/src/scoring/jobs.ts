import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { releaseQuestionsJob } from '../tests/release';
import { writeAnswerHistory } from './answerHistory';
import { selectDueTestIds } from './dueAttempts';
import { refreshQuestionStats } from './refreshQuestionStats';
import { scoreDueAttempts } from './settle';

const HISTORY_BATCH_SIZE = 50;
/** Bounds one run to some seconds, so that it never delays a shutdown. The next poll continues. */
const HISTORY_ATTEMPTS_PER_RUN = 3_000;

async function fetchIds(db: Database, query: RawBuilder<{ id: string }>): Promise<string[]> {
  const { rows } = await query.execute(db);
  return rows.map(row => row.id);
}

const scoreAttemptsJob: Job = {
  name: 'scoreAttempts',
  findDueIds: ({ db, clock }) => fetchIds(db, selectDueTestIds(clock.now())),
  run: scoreDueAttempts,
};

// Scores and ranks come first: the two jobs below skip a test that still has attempts to score.

const refreshQuestionStatsJob: Job = {
  name: 'refreshQuestionStats',
  findDueIds: ({ db, clock }) =>
    fetchIds(
      db,
      sql`
        select test_id as id from score_revisions
        where stats_revision < revision and coalesce(stats_not_before <= ${clock.now()}, true)
        except (${selectDueTestIds(clock.now())})`,
    ),
  run: refreshQuestionStats,
};

const writeAnswerHistoryJob: Job = {
  name: 'writeAnswerHistory',
  findDueIds: ({ db, clock }) =>
    fetchIds(
      db,
      sql`
        select test_id as id from attempts where is_history_stale
        except (${selectDueTestIds(clock.now())})`,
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
