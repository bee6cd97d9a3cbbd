import type { NextQuestion } from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { readTopicStat } from '../stats/topicStats';
import { attachGlyphs } from '../typesetting/glyphs';
import { findNextQuestionId } from './candidates';
import { findServableQuestion, type ServableQuestion } from './servableQuestion';
import { getOwnSession } from './sessions';
import type { PracticeSessionRow } from './tables';

/** The question that awaits an answer, unless it has left practice. Otherwise a new one. */
async function findQuestionToServe(
  db: Database,
  session: PracticeSessionRow,
  now: Date,
): Promise<ServableQuestion | null> {
  if (session.servedQuestionId) {
    const served = await findServableQuestion(db, session.studentId, session.servedQuestionId, now);
    if (served) {
      return served;
    }
  }
  const questionId = await findNextQuestionId(db, session, now);
  return questionId ? findServableQuestion(db, session.studentId, questionId, now) : null;
}

export function getNextQuestion(
  context: ServerContext,
  student: Actor,
  sessionId: string,
): Promise<WithGlyphs<NextQuestion>> {
  return context.db.transaction().execute(async db => {
    await lockStudent(db, student.id);
    const session = await getOwnSession(db, student.id, sessionId);
    const now = context.clock.now();
    const servable = await findQuestionToServe(db, session, now);
    if (!servable) {
      return { level: session.level, question: null, topicStat: null, glyphs: {} };
    }
    const { question, editedAt } = servable;
    await db
      .updateTable('practiceSessions')
      .set({ servedQuestionId: question.id, servedEditedAt: editedAt })
      .where('id', '=', sessionId)
      .execute();
    const topicStat = await readTopicStat(db, student.id, question.topicId, now);
    return attachGlyphs(db, { level: session.level, question, topicStat });
  });
}
