import type { PracticeSession, PracticeSessionInput } from '@ankpath/core/contract/practice';
import type { Actor } from '@ankpath/core/rules/access';
import { getExamPaceSec, INITIAL_LEVEL_STATE } from '@ankpath/core/rules/practice';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { InvalidInputError, NotFoundError } from '../http/errors';
import { refreshMistakes } from './mistakeSchedule';
import type { PracticeSessionRow } from './tables';

/** Also checks that the chapter exists and holds the topic. */
async function getScopeTitle(
  db: Database,
  chapterId: string,
  topicId: string | null,
): Promise<string> {
  const chapter = await db
    .selectFrom('chapters')
    .select('name')
    .where('id', '=', chapterId)
    .executeTakeFirstOrThrow(() => new NotFoundError('chapter'));
  if (!topicId) {
    return chapter.name;
  }
  const topic = await db
    .selectFrom('topics')
    .select('name')
    .where('id', '=', topicId)
    .where('chapterId', '=', chapterId)
    .executeTakeFirstOrThrow(
      () => new InvalidInputError('This topic is not in that chapter.', 'topicId'),
    );
  return topic.name;
}

export async function createPracticeSession(
  context: ServerContext,
  student: Actor,
  { mode, chapterId, topicId = null, questionId }: PracticeSessionInput,
): Promise<PracticeSession> {
  const title = chapterId ? await getScopeTitle(context.db, chapterId, topicId) : null;
  await refreshMistakes(context, student.id);
  const session = await context.db.transaction().execute(async db => {
    await lockStudent(db, student.id);
    return db
      .insertInto('practiceSessions')
      .values({
        studentId: student.id,
        mode,
        chapterId,
        topicId,
        questionId,
        startedAt: context.clock.now(),
        timeLimitSec: mode === 'speed' ? getExamPaceSec(student.stream) : null,
        ...INITIAL_LEVEL_STATE,
      })
      .returning(['id', 'mode', 'chapterId', 'topicId', 'level', 'timeLimitSec'])
      .executeTakeFirstOrThrow();
  });
  return { ...session, title };
}

export function getOwnSession(
  db: Database,
  studentId: string,
  sessionId: string,
): Promise<PracticeSessionRow> {
  return db
    .selectFrom('practiceSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('practice session'));
}
