import {
  filterNearestLevel,
  getQuestionModes,
  selectQuestion,
  type QuestionCandidate,
} from '@ankpath/core/rules/practice';
import { toIndiaDate } from '@ankpath/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { isQuestionServable } from './availability';
import { selectServableMistakes } from './mistakes';
import type { PracticeSessionRow } from './tables';

type Exposure = NonNullable<QuestionCandidate['exposure']>;

function selectAnsweredIds(sessionId: string): RawBuilder<string> {
  return sql`(select question_id from practice_answers where session_id = ${sessionId})`;
}

/** A condition on `questions`. */
function isQuestionInChapter(chapterId: string): RawBuilder<boolean> {
  return sql`questions.topic_id = any(array(select id from topics where chapter_id = ${chapterId}))`;
}

async function readExposures(
  db: Database,
  studentId: string,
  questionIds: string[],
): Promise<Map<string, Exposure>> {
  // A lookup per question. Given `= any()`, PostgreSQL may scan the student's whole history.
  const { rows } = await sql<Exposure & { questionId: string }>`
    select question.id as question_id, exposure.*
    from unnest(${questionIds}::uuid[]) as question (id), lateral (
      select max(answered_at) as last_seen_at, (
        array_agg(outcome = 'wrong' order by answered_at desc, id desc)
        filter (where outcome <> 'blank')
      )[1] is true as is_last_answer_wrong
      from answer_history
      where student_id = ${studentId} and question_id = question.id
        -- A test question that was never opened is still unseen.
        and not (attempt_id is not null and outcome = 'blank' and time_sec = 0)
      having count(*) > 0
    ) exposure`.execute(db);
  return new Map(rows.map(({ questionId, ...exposure }) => [questionId, exposure]));
}

async function findAdaptiveQuestionId(
  db: Database,
  session: PracticeSessionRow,
  chapterId: string,
  now: Date,
): Promise<string | undefined> {
  const { topicId } = session;
  const servableQuestions = await db
    .selectFrom('questions')
    .select(['id', 'difficulty'])
    .where(eb => (topicId ? eb('topicId', '=', topicId) : isQuestionInChapter(chapterId)))
    .where('mode', 'in', getQuestionModes(session.mode))
    .where(isQuestionServable(session.studentId, now))
    .where('id', 'not in', selectAnsweredIds(session.id))
    // IDs are random, so this order mixes a chapter's topics.
    .orderBy('id')
    .execute();
  const questions = filterNearestLevel(servableQuestions, session.level);
  const questionIds = questions.map(question => question.id);
  const exposures = await readExposures(db, session.studentId, questionIds);
  const candidates = questions.map(question => ({
    ...question,
    exposure: exposures.get(question.id),
  }));
  return selectQuestion(candidates, session.level)?.id;
}

async function findMistakeQuestionId(
  db: Database,
  session: PracticeSessionRow,
  now: Date,
): Promise<string | undefined> {
  const { questionId } = session;
  const mistake = await selectServableMistakes(db, session.studentId, now)
    .select('questionId')
    .where(eb =>
      questionId ? eb('questionId', '=', questionId) : eb('dueDate', '<=', toIndiaDate(now)),
    )
    .where('questionId', 'not in', selectAnsweredIds(session.id))
    .limit(1)
    .executeTakeFirst();
  return mistake?.questionId;
}

/** Returns undefined if the session has no question left. */
export function findNextQuestionId(
  db: Database,
  session: PracticeSessionRow,
  now: Date,
): Promise<string | undefined> {
  return session.chapterId
    ? findAdaptiveQuestionId(db, session, session.chapterId, now)
    : findMistakeQuestionId(db, session, now);
}
