import { MAX_RECORDED_VISITS } from '@ankpath/core/contract/attempts';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../database/connection';
import type { AnswerChange } from './answerChanges';

// In every statement here, $1 is the JSON of `serializeChanges` and $2 is the current time.

const FAST_CLOCK_TOLERANCE = `interval '1 minute'`;

const INSERT_CHANGES = `
  insert into attempt_answers as stored (
    attempt_id, question_index, value, changed_at, time_sec, marked, marked_at, visits,
    first_value, first_chosen_at, changed_before
  )
  select change.*, case when change.at > $2::timestamptz + ${FAST_CLOCK_TOLERANCE} then $2 end
  from json_to_recordset($1) as change (
    "attemptId" uuid, index smallint, value json, at timestamptz, "timeSec" integer, marked boolean,
    "markedAt" timestamptz, visits integer[], "firstValue" json, "firstAt" timestamptz
  )`;

const HAS_LATER_STAMP = 'excluded.changed_at > stored.changed_at';

// The stored stamp is from a fast clock, and this choice was really made after that one arrived.
// The row keeps the larger stamp, so that a repeat of the fast clock's save cannot win again.
const OVERRIDES_FAST_CLOCK = `
  excluded.changed_at > stored.changed_before
  and excluded.changed_at <= $2
  and excluded.changed_at < stored.changed_at - ${FAST_CLOCK_TOLERANCE}`;

const HAS_LATER_MARK = `
  case when stored.marked_at is not null then excluded.marked_at > stored.marked_at
  else excluded.marked_at is not null or excluded.changed_at >= stored.changed_at end`;

/** `mergeAnswer` in SQL, so that a save is one statement. A property test holds the two equal. */
const MERGE_ON_CONFLICT = `
  on conflict (attempt_id, question_index) do update set
    value = case when ${HAS_LATER_STAMP} or (${OVERRIDES_FAST_CLOCK})
      then excluded.value else stored.value end,
    changed_at = greatest(stored.changed_at, excluded.changed_at),
    changed_before = case
      when ${HAS_LATER_STAMP} then excluded.changed_before
      when ${OVERRIDES_FAST_CLOCK} then excluded.changed_at
      else stored.changed_before end,
    time_sec = greatest(stored.time_sec, excluded.time_sec),
    marked = case when ${HAS_LATER_MARK} then excluded.marked else stored.marked end,
    marked_at = greatest(stored.marked_at, excluded.marked_at),
    visits = case when excluded.visits is null then stored.visits else array(
      select distinct unnest(stored.visits || excluded.visits) order by 1 limit ${MAX_RECORDED_VISITS}
    ) end,
    first_value = case
      when stored.first_chosen_at is null or excluded.first_chosen_at < stored.first_chosen_at
      then excluded.first_value else stored.first_value end,
    first_chosen_at = least(stored.first_chosen_at, excluded.first_chosen_at)`;

// The lateral subquery locks by primary key in the order of $3, whatever the table statistics say.
const LOCK_AND_UPSERT = `
  with locked as materialized (
    select attempt.id, attempt.status = 'inProgress' as is_open
    from json_array_elements_text($3) as requested (id), lateral (
      select id, status from attempts where id = requested.id::uuid for no key update
    ) attempt
  ), saved as (
    ${INSERT_CHANGES}
    where change."attemptId" in (select id from locked where is_open)
    ${MERGE_ON_CONFLICT}
  )
  select id from locked where is_open`;

function serializeChanges(changes: AnswerChange[]): string {
  return JSON.stringify(
    changes.map(({ attemptId, questionIndex, answer }) => ({
      attemptId,
      index: questionIndex,
      value: answer.value,
      at: answer.at,
      timeSec: answer.timeSec,
      marked: answer.marked,
      markedAt: answer.markedAt,
      visits: answer.visits,
      firstValue: answer.firstChoice?.value,
      firstAt: answer.firstChoice?.at,
    })),
  );
}

/** The transaction `db` must hold the attempts' locks. A question may occur once per attempt. */
export async function upsertAnswers(
  db: Database,
  changes: AnswerChange[],
  now: Date,
): Promise<void> {
  if (changes.length > 0) {
    const parameters = [serializeChanges(changes), now];
    await db.executeQuery(CompiledQuery.raw(INSERT_CHANGES + MERGE_ON_CONFLICT, parameters));
  }
}

/**
 * Locks `attemptIds`, stores the changes of those in progress and commits, in one statement.
 * Returns the IDs of those in progress.
 */
export async function upsertOpenAttemptAnswers(
  pool: Pool,
  attemptIds: string[],
  changes: AnswerChange[],
  now: Date,
): Promise<Set<string>> {
  const { rows } = await pool.query<{ id: string }>({
    name: 'upsert-open-attempt-answers',
    text: LOCK_AND_UPSERT,
    // Every writer locks attempts in ID order, so none can deadlock with another.
    values: [serializeChanges(changes), now, JSON.stringify(attemptIds.toSorted())],
  });
  return new Set(rows.map(row => row.id));
}
