import { isSameValue } from '@ankpath/core/rules/answers';
import type { Database } from '../database/connection';
import { NO_CHOICE_STAMP, type AnswerChange } from './answerChanges';
import { readAnswerSheets } from './readAnswers';
import type { AttemptRow } from './tables';

async function upsertHeldAnswers(db: Database, changes: AnswerChange[]): Promise<void> {
  await db
    .insertInto('heldAnswers')
    .values(changes.map(change => ({ ...change, answer: JSON.stringify(change.answer) })))
    .onConflict(conflict =>
      conflict
        .columns(['attemptId', 'questionIndex'])
        .doUpdateSet(eb => ({ answer: eb.ref('excluded.answer'), isDeclined: false })),
    )
    .execute();
}

/**
 * Stores beside the locked `attempt` those of `changes` that would alter an answer's value. Returns
 * the attempt's next state for the caller to store, or `attempt` itself if nothing was held.
 */
export async function holdChanges(
  db: Database,
  attempt: AttemptRow,
  changes: AnswerChange[],
  now: Date,
): Promise<AttemptRow> {
  if (changes.length === 0) {
    return attempt;
  }
  const sheet = (await readAnswerSheets(db, [attempt])).get(attempt.id) ?? [];
  const heldRows = await db
    .selectFrom('heldAnswers')
    .selectAll()
    .where('attemptId', '=', attempt.id)
    .execute();
  const heldRowsByIndex = new Map(heldRows.map(row => [row.questionIndex, row]));

  function altersStoredValue({ questionIndex, answer }: AnswerChange): boolean {
    const { value = null, at = NO_CHOICE_STAMP } = sheet[questionIndex] ?? {};
    return answer.at > at && !isSameValue(answer.value, value);
  }

  function mustBeHeld(change: AnswerChange): boolean {
    const heldRow = heldRowsByIndex.get(change.questionIndex);
    if (heldRow && change.answer.at <= heldRow.answer.at) {
      return false;
    }
    const replacesPendingAnswer = heldRow !== undefined && !heldRow.isDeclined;
    return replacesPendingAnswer || altersStoredValue(change);
  }

  const heldChanges = changes.filter(mustBeHeld);
  if (heldChanges.length === 0) {
    return attempt;
  }
  await upsertHeldAnswers(db, heldChanges);
  const pendingChanges = [...heldRows.filter(row => !row.isDeclined), ...heldChanges];
  const heldCount = new Set(pendingChanges.map(change => change.questionIndex)).size;
  return { ...attempt, heldStatus: 'pending', heldCount, heldReceivedAt: now };
}
