import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { AnswerCount } from '@ankpath/core/rules/analysis/suspectKeys';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** The answers to one question, by the text of their value. */
export type AnswerCounter = Map<string | null, AnswerCount>;

export function incrementAnswerCount(counter: AnswerCounter, value: AnswerValue): void {
  const valueKey = value === null ? null : String(value);
  const answerCount = counter.get(valueKey);
  if (answerCount) {
    answerCount.count += 1;
  } else {
    counter.set(valueKey, { value, count: 1 });
  }
}

/** `counters` is in paper order. */
export async function replaceAnswerCounts(
  db: Database,
  testId: string,
  counters: AnswerCounter[],
): Promise<void> {
  const rows = counters.map((counter, questionIndex) => ({
    testId,
    questionIndex,
    counts: JSON.stringify([...counter.values()]),
  }));
  await db.deleteFrom('answerCounts').where('testId', '=', testId).execute();
  await db.insertInto('answerCounts').values(rows).execute();
}

/** Reads one answer per attempt, which takes over a second for 100,000. */
async function countAttemptAnswers(
  db: Database,
  testId: string,
  questionIndex: number,
): Promise<AnswerCount[]> {
  const { rows } = await sql<AnswerCount>`
    select value_text::json as value, count(*)
    from (
      select (
        select value::text from attempt_answers
        where attempt_id = attempt.id and question_index = ${questionIndex}
      ) as value_text
      -- In ID order, successive lookups share index pages.
      from (select id from attempts where test_id = ${testId} and score is not null order by id) attempt
    ) answers
    group by value_text`.execute(db);
  return rows;
}

/**
 * How many finished attempts gave each answer to a question, blanks included. The stored counts are
 * used only if no score has changed since they were computed.
 */
export async function getAnswerCounts(
  db: Database,
  testId: string,
  questionIndex: number,
): Promise<AnswerCount[]> {
  const current = await db
    .selectFrom('answerCounts')
    .innerJoin('scoreRevisions', 'scoreRevisions.testId', 'answerCounts.testId')
    .select('counts')
    .where('answerCounts.testId', '=', testId)
    .where('questionIndex', '=', questionIndex)
    .whereRef('statsRevision', '=', 'revision')
    .executeTakeFirst();
  return current?.counts ?? countAttemptAnswers(db, testId, questionIndex);
}
