import { splitIntoChunks } from '@ankpath/core/rules/collections';
import type { ServerContext } from '@ankpath/server/context';

const CONNECTION_COUNT = 3;

const INSERT_ATTEMPTS = `
  insert into attempts (test_id, student_id, campus_id, batch_ids, started_at, deadline, solutions_at)
  select tests.id, users.id, users.campus_id, member.batch_ids,
    tests.start_at, tests.end_at, tests.end_at + interval '5 minutes'
  from tests, users, lateral (
    select coalesce(array_agg(batch_id), '{}') as batch_ids from batch_members where user_id = users.id
  ) member
  where tests.id = $1 and users.role = 'student' and users.active and (
    tests.scope = 'national'
    or member.batch_ids && array(select batch_id from test_batches where test_id = $1)
  )
  order by users.college_id
  limit $2
  on conflict do nothing
  returning id, student_id as "studentId"`;

// Each attempt gets an ability from its ID. A tenth of the answers are blank.
const INSERT_ANSWERS = `
  with question as materialized (
    select question_index,
      (case type when 'numeric' then answer -> 0 -> 'min' else answer end)::json as correct_value,
      (case type
        when 'numeric' then '"-987.6"'
        when 'multi' then '[1]'
        else to_jsonb((answer::integer + 1) % option_count)
      end)::json as wrong_value
    from paper_questions where test_id = $1 order by question_index
  )
  insert into attempt_answers (attempt_id, question_index, changed_at, time_sec, value)
  select attempts.id, answer.*
  from attempts, lateral (
    select question_index, started_at + interval '1 millisecond', 10 + floor(random() * 200),
      case
        when random() < 0.1 then null
        when random() < get_byte(uuid_send(attempts.id), 15) / 255.0::float then correct_value
        else wrong_value
      end
    from question
  ) answer
  where attempts.id = any($2)`;

export interface CohortAttempt {
  id: string;
  studentId: string;
}

/**
 * Gives the students in a test's audience an attempt that is open until the test ends, in bulk.
 * Unless `answered` is false, each has an entry for every question.
 */
export async function insertOpenAttempts(
  { pool }: ServerContext,
  testId: string,
  { answered = true, maxCount }: { answered?: boolean; maxCount?: number } = {},
): Promise<CohortAttempt[]> {
  const { rows } = await pool.query<CohortAttempt>(INSERT_ATTEMPTS, [testId, maxCount]);
  await pool.query('analyze attempts');
  if (answered && rows.length > 0) {
    const attemptIds = rows.map(row => row.id);
    const chunks = splitIntoChunks(attemptIds, Math.ceil(rows.length / CONNECTION_COUNT));
    await Promise.all(chunks.map(chunkIds => pool.query(INSERT_ANSWERS, [testId, chunkIds])));
  }
  return rows;
}

/**
 * Moves the end of a test and of its open attempts, for servers that run on the real clock. A
 * process that has served the test keeps the old end in its cache of frozen tests.
 */
export async function moveTestEnd(
  { pool }: ServerContext,
  testId: string,
  endAt: Date,
): Promise<void> {
  await pool.query(
    `with moved_test as (update tests set end_at = $2 where id = $1)
     update attempts set deadline = $2, solutions_at = $2::timestamptz + interval '5 minutes'
     where test_id = $1 and status = 'inProgress'`,
    [testId, endAt],
  );
}
