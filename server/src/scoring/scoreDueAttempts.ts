import { groupBy, splitIntoChunks } from '@ankpath/core/rules/collections';
import pLimit from 'p-limit';
import { lockAttempts } from '../attempts/lockAttempts';
import type { AttemptRow } from '../attempts/tables';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
import { NotFoundError } from '../http/errors';
import { getPaperKey } from '../tests/paperKey';
import { writeAnswerHistory } from './answerHistory';
import { findDueAttemptIds, hasDueScoring, isScoringDue } from './dueAttempts';
import { scoreStoredAnswers } from './scoreAttempts';

// Scoring a due attempt auto-submits it, or rescores it against the current key.

const BATCH_SIZE = 500;
const CONNECTION_COUNT = 3;

/** Returns the current rows. Each is checked again under its lock, so none is scored twice. */
function scoreDueBatch(
  context: ServerContext,
  testId: string,
  attemptIds: string[],
): Promise<Map<string, AttemptRow>> {
  return context.db.transaction().execute(async db => {
    const attempts = await lockAttempts(db, attemptIds);
    const key = await getPaperKey(db, testId);
    const now = context.clock.now();
    const dueAttempts = attempts.filter(attempt => isScoringDue(attempt, key.keyRevision, now));
    const scoredAttempts = await scoreStoredAnswers(db, key, dueAttempts);
    return new Map([...attempts, ...scoredAttempts].map(attempt => [attempt.id, attempt]));
  });
}

/** The bulk close, and the rescoring after a correction. */
export async function scoreDueAttempts(context: ServerContext, testId: string): Promise<void> {
  const attemptIds = await findDueAttemptIds(context.db, testId, context.clock.now(), null);
  const limit = pLimit(CONNECTION_COUNT);
  try {
    await limit.map(splitIntoChunks(attemptIds, BATCH_SIZE), async chunkIds => {
      await scoreDueBatch(context, testId, chunkIds);
    });
  } finally {
    limit.clearQueue();
  }
}

/** Scores a test's due attempts if they fit in one batch. A larger backlog is left to the job. */
export async function scoreDueAttemptsInline(
  context: ServerContext,
  testId: string,
): Promise<void> {
  const now = context.clock.now();
  const attemptIds = await findDueAttemptIds(context.db, testId, now, BATCH_SIZE + 1);
  if (attemptIds.length > 0 && attemptIds.length <= BATCH_SIZE) {
    await scoreDueBatch(context, testId, attemptIds);
  }
}

// Batched, because a whole cohort asks for its result when time runs out.
const scoreDueAttempt = defineBatchedOperation<AttemptRow, AttemptRow | undefined>({
  maxBatchSize: BATCH_SIZE,
  maxQueueLength: 5_000,
  async runBatch(context, attempts) {
    const rowsByTest = new Map<string, Map<string, AttemptRow>>();
    for (const [testId, testAttempts] of groupBy(attempts, attempt => attempt.testId)) {
      const attemptIds = testAttempts.map(attempt => attempt.id);
      rowsByTest.set(testId, await scoreDueBatch(context, testId, attemptIds));
    }
    return attempts.map(attempt => rowsByTest.get(attempt.testId)?.get(attempt.id));
  },
});

/** Returns `attempt` itself if nothing is due. `keyRevision` is that of its test. */
export async function scoreAttemptIfDue(
  context: ServerContext,
  attempt: AttemptRow,
  keyRevision: number,
): Promise<AttemptRow> {
  if (!isScoringDue(attempt, keyRevision, context.clock.now())) {
    return attempt;
  }
  const scoredAttempt = await scoreDueAttempt(context, attempt);
  if (!scoredAttempt) {
    throw new NotFoundError('attempt');
  }
  return scoredAttempt;
}

/** Brings one student's scores and answer history up to date, ahead of any job's backlog. */
export async function refreshStudentAttempts(
  context: ServerContext,
  studentId: string,
): Promise<void> {
  const attempts = await context.db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .selectAll('attempts')
    .select('tests.keyRevision as testKeyRevision')
    .where('attempts.studentId', '=', studentId)
    .where(eb => eb.or([eb.ref('attempts.isHistoryStale'), hasDueScoring(context.clock.now())]))
    .execute();
  for (const { testKeyRevision, ...attempt } of attempts) {
    await scoreAttemptIfDue(context, attempt, testKeyRevision);
    await writeAnswerHistory(context, attempt.testId, [attempt.id]);
  }
}
