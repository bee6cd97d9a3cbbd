import type { SubjectScore } from '@ankpath/core/rules/scoring';
import { sql } from 'kysely';
import type { AttemptRow } from '../attempts/tables';
import type { Database } from '../database/connection';
import type { ScoreCountRow } from './scoreCounts';

interface CountDelta extends ScoreCountRow {
  groupId: string;
}

function computeDeltas(removed: readonly AttemptRow[], added: readonly AttemptRow[]): CountDelta[] {
  const deltas = new Map<string, CountDelta>();

  function addToGroup(
    groupId: string,
    score: number,
    sections: SubjectScore[],
    sign: number,
  ): void {
    const deltaKey = `${groupId}:${score}`;
    let delta = deltas.get(deltaKey);
    if (!delta) {
      delta = { groupId, score, attemptCount: 0, correctCount: 0, wrongCount: 0, timeSec: 0 };
      deltas.set(deltaKey, delta);
    }
    delta.attemptCount += sign;
    for (const section of sections) {
      delta.correctCount += sign * section.correctCount;
      delta.wrongCount += sign * section.wrongCount;
      delta.timeSec += sign * section.timeSec;
    }
  }

  function addAttempt(attempt: AttemptRow, sign: 1 | -1): void {
    if (attempt.score === null) {
      return;
    }
    for (const groupId of [attempt.testId, attempt.campusId, ...attempt.batchIds]) {
      addToGroup(groupId, attempt.score, attempt.subjectScores, sign);
    }
    for (const section of attempt.subjectScores) {
      addToGroup(section.subjectId, section.score, [section], sign);
    }
  }

  removed.forEach(attempt => addAttempt(attempt, -1));
  added.forEach(attempt => addAttempt(attempt, 1));
  return [...deltas.values()].filter(
    delta => delta.attemptCount || delta.correctCount || delta.wrongCount || delta.timeSec,
  );
}

/**
 * Takes the scores of `removed` out of a test's counts and adds those of `added`. Call it in the
 * transaction that changes the attempts, as late as possible: it locks out the test's other writers.
 */
export async function updateScoreCounts(
  db: Database,
  testId: string,
  removed: readonly AttemptRow[],
  added: readonly AttemptRow[],
): Promise<void> {
  const deltasJson = JSON.stringify(computeDeltas(removed, added));
  await db
    .updateTable('scoreRevisions')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .where('testId', '=', testId)
    .execute();
  const { rows: emptyRows } = await sql`
    with updated as (
      insert into score_counts as stored (
        test_id, group_id, score, attempt_count, correct_count, wrong_count, time_sec
      )
      select ${testId}, delta.* from json_to_recordset(${deltasJson}) as delta (
        "groupId" uuid, score numeric, "attemptCount" integer,
        "correctCount" bigint, "wrongCount" bigint, "timeSec" bigint
      )
      on conflict (test_id, group_id, score) do update set
        attempt_count = stored.attempt_count + excluded.attempt_count,
        correct_count = stored.correct_count + excluded.correct_count,
        wrong_count = stored.wrong_count + excluded.wrong_count,
        time_sec = stored.time_sec + excluded.time_sec
      returning group_id, score, attempt_count
    )
    select group_id, score from updated where attempt_count = 0`.execute(db);
  if (emptyRows.length > 0) {
    await sql`
      delete from score_counts
      using json_to_recordset(${JSON.stringify(emptyRows)}) as empty ("groupId" uuid, score numeric)
      where test_id = ${testId} and group_id = empty."groupId" and score_counts.score = empty.score
    `.execute(db);
  }
}
