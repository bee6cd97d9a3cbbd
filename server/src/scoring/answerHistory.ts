import { findDeferredTopicIds } from '@ankpath/core/rules/analysis/pooling';
import {
  getMarksLost,
  markQuestion,
  type QuestionOutcome,
  type Responses,
} from '@ankpath/core/rules/scoring';
import { sql } from 'kysely';
import { lockAttempts } from '../attempts/lockAttempts';
import { readResponses } from '../attempts/readAnswers';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { getPaperKey, type PaperKey } from '../tests/paperKey';

interface MarkedAnswer {
  attemptId: string;
  questionIndex: number;
  outcome: QuestionOutcome;
  marksLost: number;
  timeSec: number;
  /** Counts in the topic figures only once solutions are out. */
  isDeferred: boolean;
}

function markResponses(key: PaperKey, attemptId: string, responses: Responses): MarkedAnswer[] {
  const questions = key.questions.map(question => {
    const { value = null, timeSec = 0 } = responses[question.index] ?? {};
    return { topicId: question.topicId, outcome: markQuestion(value, question), timeSec };
  });
  const deferredTopicIds = findDeferredTopicIds(questions);
  return questions.map(({ topicId, outcome, timeSec }, questionIndex) => ({
    attemptId,
    questionIndex,
    outcome,
    marksLost: getMarksLost(outcome, key),
    timeSec,
    isDeferred: deferredTopicIds.has(topicId),
  }));
}

/** Inserts in paper order, which the row IDs then keep. Unchanged rows are not rewritten. */
async function upsertHistory(db: Database, key: PaperKey, answers: MarkedAnswer[]): Promise<void> {
  const attemptIds = [...new Set(answers.map(answer => answer.attemptId))];
  await sql`
    with attempt as materialized (
      -- A stamp from a fast clock must not date answers in the future.
      select id, student_id, solutions_at, least(submitted_at, submit_received_at) as finished_at
      from attempts where id = ${anyUuid(attemptIds)}
    )
    insert into answer_history as stored (
      attempt_id, student_id, question_id, topic_id, difficulty,
      answered_at, solutions_at, visible_at, outcome, marks_lost, time_sec
    )
    select attempt.id, attempt.student_id, question.question_id, question.topic_id,
      question.difficulty, attempt.finished_at, attempt.solutions_at,
      case
        when answer.outcome = 'dropped' then null
        when answer."isDeferred" then attempt.solutions_at
        else attempt.finished_at
      end,
      case when answer.outcome = 'dropped' then 'blank' else answer.outcome end,
      answer."marksLost", answer."timeSec"
    from json_to_recordset(${JSON.stringify(answers)}) as answer (
      "attemptId" uuid, "questionIndex" smallint, outcome text, "marksLost" numeric,
      "timeSec" integer, "isDeferred" boolean
    )
    join attempt on attempt.id = answer."attemptId"
    join paper_questions question
      on question.test_id = ${key.id} and question.question_index = answer."questionIndex"
    order by attempt.id, question.question_index
    on conflict (attempt_id, question_id) where attempt_id is not null do update set
      answered_at = excluded.answered_at, solutions_at = excluded.solutions_at,
      visible_at = excluded.visible_at, outcome = excluded.outcome,
      marks_lost = excluded.marks_lost, time_sec = excluded.time_sec
    where (stored.answered_at, stored.solutions_at, stored.visible_at, stored.outcome, stored.time_sec)
      is distinct from (
        excluded.answered_at, excluded.solutions_at, excluded.visible_at, excluded.outcome,
        excluded.time_sec
      )`.execute(db);
}

/** Makes the history of those of `attemptIds` that are stale follow their stored answers. */
export async function writeAnswerHistory(
  context: ServerContext,
  testId: string,
  attemptIds: string[],
): Promise<void> {
  await context.db.transaction().execute(async db => {
    const attempts = (await lockAttempts(db, attemptIds)).filter(attempt => attempt.isHistoryStale);
    if (attempts.length === 0) {
      return;
    }
    const key = await getPaperKey(db, testId);
    const responses = await readResponses(db, attempts);
    const staleIds = attempts.map(attempt => attempt.id);
    const answers = staleIds.flatMap(id => markResponses(key, id, responses.get(id) ?? []));
    await upsertHistory(db, key, answers);
    await db
      .updateTable('attempts')
      .set({ isHistoryStale: false, areMistakesStale: true, areTopicsStale: true })
      .where('id', '=', anyUuid(staleIds))
      .execute();
  });
}
