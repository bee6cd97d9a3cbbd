import { scorePaper, type Responses } from '@ankpath/core/rules/scoring';
import { sql } from 'kysely';
import type { AnswerChange } from '../attempts/answerChanges';
import {
  readPendingChanges,
  readResponses,
  type ResponsesByAttempt,
} from '../attempts/readAnswers';
import type { AttemptRow } from '../attempts/tables';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import type { PaperKey } from '../tests/paperKey';
import { updateScoreCounts } from './updateScoreCounts';

function scoreWithChanges(key: PaperKey, responses: Responses, changes: AnswerChange[]): number {
  const changedResponses = [...responses];
  for (const { questionIndex, answer } of changes) {
    changedResponses[questionIndex] = answer;
  }
  return scorePaper(key, changedResponses).score;
}

/** Writes every column that can change after the start. */
async function updateAttempts(db: Database, attempts: AttemptRow[]): Promise<void> {
  const listColumn = <Column extends keyof AttemptRow>(column: Column): AttemptRow[Column][] =>
    attempts.map(attempt => attempt[column]);
  await sql`
    update attempts set
      status = next.status, submitted_at = next.submitted_at,
      submit_received_at = next.submit_received_at, solutions_at = next.solutions_at,
      held_status = next.held_status, held_count = next.held_count,
      held_received_at = next.held_received_at, key_revision = next.key_revision,
      score = next.score, score_with_held = next.score_with_held,
      subject_scores = next.subject_scores, is_history_stale = true
    from rows from (
      unnest(${listColumn('id')}::uuid[]),
      unnest(${listColumn('status')}::text[]),
      unnest(${listColumn('submittedAt')}::timestamptz[]),
      unnest(${listColumn('submitReceivedAt')}::timestamptz[]),
      unnest(${listColumn('solutionsAt')}::timestamptz[]),
      unnest(${listColumn('heldStatus')}::text[]),
      unnest(${listColumn('heldCount')}::integer[]),
      unnest(${listColumn('heldReceivedAt')}::timestamptz[]),
      unnest(${listColumn('keyRevision')}::integer[]),
      unnest(${listColumn('score')}::numeric[]),
      unnest(${listColumn('scoreWithHeld')}::numeric[]),
      jsonb_array_elements(${JSON.stringify(listColumn('subjectScores'))})
    ) as next (
      id, status, submitted_at, submit_received_at, solutions_at, held_status, held_count,
      held_received_at, key_revision, score, score_with_held, subject_scores
    )
    -- The second condition keeps the planner from scanning the whole table for the join.
    where attempts.id = next.id and attempts.id = ${anyUuid(listColumn('id'))}`.execute(db);
}

/**
 * The only writer of scores. `attempts` are locked rows of one test in their next, finished state,
 * except that `score` and `subjectScores` are still the stored ones. Returns the rows as stored.
 */
export async function scoreAttempts(
  db: Database,
  key: PaperKey,
  attempts: AttemptRow[],
  responsesByAttempt: ResponsesByAttempt,
): Promise<AttemptRow[]> {
  if (attempts.length === 0) {
    return [];
  }
  const heldChangesByAttempt = await readPendingChanges(db, attempts);
  const scoredAttempts = attempts.map((attempt): AttemptRow => {
    const responses = responsesByAttempt.get(attempt.id) ?? [];
    const heldChanges = heldChangesByAttempt.get(attempt.id);
    const { score, subjects } = scorePaper(key, responses);
    return {
      ...attempt,
      score,
      subjectScores: subjects,
      scoreWithHeld: heldChanges ? scoreWithChanges(key, responses, heldChanges) : null,
      keyRevision: key.keyRevision,
      isHistoryStale: true,
    };
  });
  await updateAttempts(db, scoredAttempts);
  await updateScoreCounts(db, key.id, attempts, scoredAttempts);
  return scoredAttempts;
}

/** Scores locked attempts of one test from their stored answers, auto-submitting open ones. */
export async function scoreStoredAnswers(
  db: Database,
  key: PaperKey,
  attempts: AttemptRow[],
): Promise<AttemptRow[]> {
  const finishedAttempts = attempts.map((attempt): AttemptRow =>
    attempt.status === 'inProgress'
      ? { ...attempt, status: 'autoSubmitted', submittedAt: attempt.deadline }
      : attempt,
  );
  return scoreAttempts(db, key, finishedAttempts, await readResponses(db, attempts));
}
