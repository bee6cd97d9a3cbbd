import type { Answer } from '@ankpath/core/contract/attempts';
import type { Timestamp } from '@ankpath/core/contract/common';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import { groupBy } from '@ankpath/core/rules/collections';
import type { Responses } from '@ankpath/core/rules/scoring';
import { sql, type RawBuilder } from 'kysely';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import type { AnswerChange } from './answerChanges';
import type { AttemptRow } from './tables';

/** An attempt's stored answers, by index in the paper. */
export type AnswerSheet = (Answer | undefined)[];

export interface ResponsesByAttempt {
  get(attemptId: string): Responses | undefined;
}

type AnswerTuple = [
  questionIndex: number,
  value: AnswerValue,
  timeSec: number,
  marked: boolean,
  at: Timestamp,
  markedAt: Timestamp | null,
  visits: number[] | null,
  firstValue: AnswerValue,
  firstChosenAt: Timestamp | null,
];

interface ResponseColumns {
  attemptId: string;
  indexes: number[];
  values: AnswerValue[];
  times: number[];
}

function formatStampColumn(column: string): RawBuilder<Timestamp> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** One row of `aggregates` per attempt that has an answer, each read through the primary key. */
async function aggregateAnswers<Row extends { attemptId: string }>(
  db: Database,
  attempts: readonly { id: string }[],
  aggregates: RawBuilder<unknown>,
): Promise<Row[]> {
  const attemptIds = attempts.map(attempt => attempt.id);
  const { rows } = await sql<Row>`
    select requested.id as attempt_id, answers.*
    from unnest(${attemptIds}::uuid[]) as requested (id), lateral (
      select ${aggregates} from attempt_answers where attempt_id = requested.id having count(*) > 0
    ) answers`.execute(db);
  return rows;
}

function toAnswerSheet(tuples: AnswerTuple[]): AnswerSheet {
  const sheet: AnswerSheet = [];
  for (const tuple of tuples) {
    const [index, value, timeSec, marked, at, markedAt, visits, firstValue, firstAt] = tuple;
    sheet[index] = {
      value,
      timeSec,
      marked,
      at,
      markedAt: markedAt ?? undefined,
      visits: visits ?? undefined,
      firstChoice: firstAt === null ? undefined : { value: firstValue, at: firstAt },
    };
  }
  return sheet;
}

function toResponses({ indexes, values, times }: ResponseColumns): Responses {
  const responses: Responses[number][] = [];
  indexes.forEach((questionIndex, rowIndex) => {
    responses[questionIndex] = { value: values[rowIndex] ?? null, timeSec: times[rowIndex] ?? 0 };
  });
  return responses;
}

/** By attempt ID. An attempt without answers has no entry. */
export async function readAnswerSheets(
  db: Database,
  attempts: readonly { id: string }[],
): Promise<Map<string, AnswerSheet>> {
  const rows = await aggregateAnswers<{ attemptId: string; tuples: AnswerTuple[] }>(
    db,
    attempts,
    sql`json_agg(json_build_array(
      question_index, value, time_sec, marked, ${formatStampColumn('changed_at')},
      ${formatStampColumn('marked_at')}, visits, first_value, ${formatStampColumn('first_chosen_at')}
    )) as tuples`,
  );
  return new Map(rows.map(row => [row.attemptId, toAnswerSheet(row.tuples)]));
}

/** Like `readAnswerSheets`, with only what scoring needs. It is several times faster. */
export async function readResponses(
  db: Database,
  attempts: readonly { id: string }[],
): Promise<ResponsesByAttempt> {
  const rows = await aggregateAnswers<ResponseColumns>(
    db,
    attempts,
    sql`json_agg(question_index) as indexes, json_agg(value) as values, json_agg(time_sec) as times`,
  );
  const rowsByAttempt = new Map(rows.map(row => [row.attemptId, row]));
  return {
    // Built on demand: a whole batch's objects would outlive the young generation and fill the heap.
    get(attemptId) {
      const row = rowsByAttempt.get(attemptId);
      return row && toResponses(row);
    },
  };
}

/** The held answers that await a decision, by attempt ID, in paper order. */
export async function readPendingChanges(
  db: Database,
  attempts: readonly Pick<AttemptRow, 'id' | 'heldStatus'>[],
): Promise<Map<string, AnswerChange[]>> {
  const attemptIds = attempts
    .filter(attempt => attempt.heldStatus === 'pending')
    .map(attempt => attempt.id);
  if (attemptIds.length === 0) {
    return new Map();
  }
  const changes = await db
    .selectFrom('heldAnswers')
    .select(['attemptId', 'questionIndex', 'answer'])
    .where('attemptId', '=', anyUuid(attemptIds))
    .where('isDeclined', '=', false)
    .orderBy('questionIndex')
    .execute();
  return groupBy(changes, change => change.attemptId);
}
