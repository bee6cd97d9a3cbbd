import type {
  HeldAnswerChange,
  HeldDecisionInput,
  LateSubmit,
  LateSubmitList,
} from '@ankpath/core/contract/attempts';
import type { PageQuery } from '@ankpath/core/contract/common';
import type { Actor } from '@ankpath/core/rules/access';
import { splitIntoChunks } from '@ankpath/core/rules/collections';
import { subtractMarks } from '@ankpath/core/rules/marks';
import { getMarks, markQuestion, type Responses } from '@ankpath/core/rules/scoring';
import { canDecideHeldAnswers, canReadPaper } from '@ankpath/core/rules/tests';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { AnswerChange } from '../attempts/answerChanges';
import { toHeldAnswers } from '../attempts/attemptReply';
import { lockAttempts } from '../attempts/lockAttempts';
import { readPendingChanges, readResponses } from '../attempts/readAnswers';
import type { AttemptRow } from '../attempts/tables';
import { upsertAnswers } from '../attempts/upsertAnswers';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { ForbiddenError } from '../http/errors';
import { getPaperKey, type KeyedQuestion, type PaperKey } from '../tests/paperKey';
import { getVisibleTest, isAttemptVisibleTo } from '../tests/staffAccess';
import type { TestRow } from '../tests/tables';
import { scoreStoredAnswers } from './scoreAttempts';

const DECISION_BATCH_SIZE = 200;

/** Late submits and attempts with held answers, of students whom `actor` may see. */
function selectLateAttempts(
  db: Database,
  actor: Actor,
  test: TestRow,
): SelectQueryBuilder<Tables, 'attempts', object> {
  return db
    .selectFrom('attempts')
    .where('attempts.testId', '=', test.id)
    .where('attempts.isLate', '=', true)
    .where(isAttemptVisibleTo(db, actor, test));
}

function describeChanges(
  key: PaperKey,
  responses: Responses = [],
  changes: AnswerChange[] = [],
): HeldAnswerChange[] {
  return changes.map(({ questionIndex, answer }) => {
    const question = key.questions[questionIndex] as KeyedQuestion;
    const storedValue = responses[questionIndex]?.value ?? null;
    return {
      questionId: question.id,
      questionNumber: questionIndex + 1,
      storedValue,
      heldValue: answer.value,
      marksChange: subtractMarks(
        getMarks(markQuestion(answer.value, question), key),
        getMarks(markQuestion(storedValue, question), key),
      ),
    };
  });
}

/** Attempts that await a decision come first. */
export async function listLateSubmits(
  { db, clock }: ServerContext,
  actor: Actor,
  testId: string,
  page: PageQuery,
): Promise<LateSubmitList> {
  const test = await getVisibleTest(db, actor, testId);
  const lateAttempts = selectLateAttempts(db, actor, test);
  const { pendingCount } = await lateAttempts
    .select(eb => eb.fn.countAll<number>().as('pendingCount'))
    .where('heldStatus', '=', 'pending')
    .executeTakeFirstOrThrow();
  const { items: rows, next } = await fetchPage(
    lateAttempts
      .innerJoin('users', 'users.id', 'attempts.studentId')
      .selectAll('attempts')
      .select(['users.name', 'users.collegeId'])
      .select(sql<Date>`greatest(held_received_at, submit_received_at)`.as('receivedAt'))
      .$narrowType<{ score: NotNull }>()
      .orderBy(sql`held_status is distinct from 'pending'`)
      .orderBy('users.name')
      .orderBy('attempts.id'),
    page,
  );

  // What a held answer would change tells whether it is right.
  const showsMarks = canReadPaper(actor, test, clock.now());
  const key = await getPaperKey(db, testId);
  const responses = await readResponses(db, rows);
  const changes = await readPendingChanges(db, rows);
  const items = rows.map((row): LateSubmit => ({
    attemptId: row.id,
    studentName: row.name,
    collegeId: row.collegeId,
    deadline: row.deadline.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    score: row.score,
    heldAnswers: toHeldAnswers(row),
    scoreIfAccepted: showsMarks ? row.scoreWithHeld : null,
    changes: showsMarks ? describeChanges(key, responses.get(row.id), changes.get(row.id)) : [],
  }));
  return { items, next, pendingCount, canDecide: canDecideHeldAnswers(actor, test) };
}

async function acceptHeldAnswers(db: Database, attempts: AttemptRow[], now: Date): Promise<void> {
  const changes = await readPendingChanges(db, attempts);
  await upsertAnswers(db, [...changes.values()].flat(), now);
  await db
    .deleteFrom('heldAnswers')
    .where('attemptId', '=', anyUuid([...changes.keys()]))
    .where('isDeclined', '=', false)
    .execute();
}

async function declineHeldAnswers(db: Database, attempts: AttemptRow[]): Promise<void> {
  await db
    .updateTable('heldAnswers')
    .set({ isDeclined: true })
    .where('attemptId', '=', anyUuid(attempts.map(attempt => attempt.id)))
    .execute();
}

/** Returns how many of `attemptIds` were still pending. */
function decideBatch(
  context: ServerContext,
  testId: string,
  attemptIds: string[],
  decision: HeldDecisionInput['decision'],
): Promise<number> {
  return context.db.transaction().execute(async db => {
    const lockedAttempts = await lockAttempts(db, attemptIds);
    const attempts = lockedAttempts.filter(attempt => attempt.heldStatus === 'pending');
    if (decision === 'accept') {
      await acceptHeldAnswers(db, attempts, context.clock.now());
    } else {
      await declineHeldAnswers(db, attempts);
    }
    const heldStatus = decision === 'accept' ? 'accepted' : 'declined';
    const decidedAttempts = attempts.map((attempt): AttemptRow => ({ ...attempt, heldStatus }));
    await scoreStoredAnswers(db, await getPaperKey(db, testId), decidedAttempts);
    return attempts.length;
  });
}

export async function decideHeldAnswers(
  context: ServerContext,
  actor: Actor,
  testId: string,
  { decision, attemptIds }: HeldDecisionInput,
): Promise<{ decidedCount: number }> {
  const test = await getVisibleTest(context.db, actor, testId);
  if (!canDecideHeldAnswers(actor, test)) {
    throw new ForbiddenError('Only its author and head office decide this for a nationwide test.');
  }
  const pendingAttempts = await selectLateAttempts(context.db, actor, test)
    .select('id')
    .where('heldStatus', '=', 'pending')
    .execute();
  const pendingIds = pendingAttempts
    .map(attempt => attempt.id)
    .filter(id => attemptIds?.includes(id) ?? true);
  let decidedCount = 0;
  for (const chunkIds of splitIntoChunks(pendingIds, DECISION_BATCH_SIZE)) {
    decidedCount += await decideBatch(context, testId, chunkIds, decision);
  }
  return { decidedCount };
}
