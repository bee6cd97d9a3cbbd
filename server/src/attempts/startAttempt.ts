import { randomUUID } from 'node:crypto';
import { ATTEMPT_ERROR_CODES, type Attempt } from '@ankpath/core/contract/attempts';
import type { Actor } from '@ankpath/core/rules/access';
import { getAttemptSolutionsAt } from '@ankpath/core/rules/release';
import { getDeadline } from '@ankpath/core/rules/submit';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
import { ConflictError, NotFoundError } from '../http/errors';
import { isTestAssignedTo } from '../tests/audience';
import { getFrozenTest, type FrozenTest } from '../tests/frozenTest';
import { cacheAttemptHeader } from './attemptHeader';
import { toAttempt, toAttemptSummary } from './attemptReply';
import { getOwnAttempt } from './ownAttempt';
import type { AttemptRow } from './tables';

type NewAttempt = Pick<
  AttemptRow,
  'id' | 'testId' | 'studentId' | 'startedAt' | 'deadline' | 'solutionsAt'
>;

const UNFINISHED_COLUMNS = {
  status: 'inProgress',
  submittedAt: null,
  score: null,
  scoreWithHeld: null,
  heldStatus: null,
  heldCount: 0,
} as const;

// The lock on the student keeps an attempt from appearing after their erasure has begun.
const INSERT_ATTEMPTS = `
  insert into attempts (
    id, test_id, student_id, started_at, deadline, solutions_at, campus_id, batch_ids
  )
  select new_attempt.*, student.campus_id, student.batch_ids
  from json_to_recordset($1) as new_attempt (
    id uuid, "testId" uuid, "studentId" uuid,
    "startedAt" timestamptz, deadline timestamptz, "solutionsAt" timestamptz
  ), lateral (
    select id, scope = 'national' as is_national from tests where id = new_attempt."testId" limit 1
  ) test, lateral (
    select campus_id, array(
      select batch_id from batch_members member
      where user_id = users.id and (test.is_national or exists (
        select from test_batches where test_id = test.id and batch_id = member.batch_id
      ))
    ) as batch_ids
    from users where id = new_attempt."studentId" and active
    for share
  ) student
  where test.is_national or cardinality(student.batch_ids) > 0
  order by new_attempt."studentId", new_attempt."testId"
  on conflict (student_id, test_id) do nothing
  returning id`;

/** Resolves to false if the student has an attempt already or is not in the test's audience. */
const insertAttempt = defineBatchedOperation<NewAttempt, boolean>({
  maxBatchSize: 250,
  maxQueueLength: 5_000,
  async runBatch({ pool }, newAttempts) {
    // Every writer locks users in ID order, so none can deadlock with another.
    const sortedAttempts = newAttempts.toSorted((left, right) =>
      left.studentId < right.studentId ? -1 : 1,
    );
    const { rows } = await pool.query<{ id: string }>({
      name: 'insert-attempts',
      text: INSERT_ATTEMPTS,
      values: [JSON.stringify(sortedAttempts)],
    });
    const insertedIds = new Set(rows.map(row => row.id));
    return newAttempts.map(attempt => insertedIds.has(attempt.id));
  },
});

async function createAttempt(
  context: ServerContext,
  student: Actor,
  test: FrozenTest,
  now: Date,
): Promise<Attempt | null> {
  const deadline = getDeadline(now, test);
  const newAttempt: NewAttempt = {
    id: randomUUID(),
    testId: test.id,
    studentId: student.id,
    startedAt: now,
    deadline,
    solutionsAt: getAttemptSolutionsAt(test, { deadline, submitReceivedAt: null }),
  };
  if (!(await insertAttempt(context, newAttempt))) {
    return null;
  }
  cacheAttemptHeader(newAttempt);
  const row = { ...newAttempt, ...UNFINISHED_COLUMNS };
  return toAttempt(toAttemptSummary(row, test.endAt, undefined, now), test, []);
}

/** Returns the student's attempt if it is in progress, and otherwise throws the reason. */
async function resumeAttempt(
  context: ServerContext,
  student: Actor,
  test: FrozenTest,
  now: Date,
): Promise<Attempt> {
  const { attemptId } = await context.db
    .selectFrom('tests')
    .leftJoin('attempts', join =>
      join.onRef('attempts.testId', '=', 'tests.id').on('attempts.studentId', '=', student.id),
    )
    .select('attempts.id as attemptId')
    .where('tests.id', '=', test.id)
    .where(isTestAssignedTo(student.id))
    .executeTakeFirstOrThrow(() => new NotFoundError('test'));
  if (!attemptId) {
    throw now < test.startAt
      ? new ConflictError(ATTEMPT_ERROR_CODES.testNotOpen, 'This test has not opened yet.')
      : new ConflictError(ATTEMPT_ERROR_CODES.testClosed, 'This test has closed.');
  }
  const { attempt } = await getOwnAttempt(context, student, attemptId);
  if (attempt.status !== 'inProgress') {
    const message = 'You have already taken this test.';
    throw new ConflictError(ATTEMPT_ERROR_CODES.alreadyAttempted, message);
  }
  return attempt;
}

export async function startAttempt(
  context: ServerContext,
  student: Actor,
  testId: string,
): Promise<Attempt> {
  const test = await getFrozenTest(context.db, testId);
  const now = context.clock.now();
  const isWindowOpen = now >= test.startAt && now < test.endAt;
  const newAttempt = isWindowOpen ? await createAttempt(context, student, test, now) : null;
  return newAttempt ?? resumeAttempt(context, student, test, now);
}
