import {
  QUESTION_WITHDRAWN_CODE,
  type PracticeAnswerInput,
  type PracticeFeedback,
} from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { parseAnswerValue } from '@ankpath/core/rules/marking';
import {
  advanceLevel,
  clampAnswerTimeSec,
  markPracticeAnswer,
  toAnswerOutcome,
} from '@ankpath/core/rules/practice';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, InvalidInputError } from '../http/errors';
import { readTopicStat } from '../stats/topicStats';
import { attachGlyphs } from '../typesetting/glyphs';
import { appendHistory } from './appendHistory';
import { rescheduleMistakes } from './mistakeSchedule';
import { findServableQuestion, type ServableQuestion } from './servableQuestion';
import { getOwnSession } from './sessions';
import type { PracticeSessionRow } from './tables';

type AnswerEffects = Pick<PracticeFeedback, 'outcome' | 'level' | 'topicStat' | 'hasClearedTopic'>;

class QuestionWithdrawnError extends ConflictError {
  constructor() {
    // The cause is not named: it would tell the student that the question is in a coming test.
    super(QUESTION_WITHDRAWN_CODE, 'This question has changed, so your answer was not counted.');
  }
}

async function recordAnswer(
  db: Database,
  session: PracticeSessionRow,
  { question, answer, fingerprint, editedAt }: ServableQuestion,
  input: PracticeAnswerInput,
  now: Date,
): Promise<AnswerEffects> {
  if (editedAt?.getTime() !== session.servedEditedAt?.getTime()) {
    throw new QuestionWithdrawnError();
  }
  const { id: sessionId, studentId, timeLimitSec } = session;
  const { id: questionId, topicId, difficulty, type, options } = question;
  const value = parseAnswerValue(input.value, { type, optionCount: options.length });
  if (value === undefined) {
    throw new InvalidInputError('This answer does not fit the question.', 'value');
  }
  const outcome = markPracticeAnswer({ value, timeSec: input.timeSec }, answer, timeLimitSec);
  const timeSec = clampAnswerTimeSec(input.timeSec, timeLimitSec);

  const { historyId, topicStat, hasClearedTopic } = await appendHistory(
    db,
    { studentId, topicId, questionId, difficulty, timeSec, outcome: toAnswerOutcome(outcome) },
    now,
  );
  await db
    .insertInto('practiceAnswers')
    .values({
      sessionId,
      questionId,
      fingerprint,
      historyId,
      value: JSON.stringify(value),
      timeSec,
      outcome,
      hasClearedTopic,
    })
    .execute();
  const { level, correctStreak, wrongStreak } = advanceLevel(session, toAnswerOutcome(outcome));
  await db
    .updateTable('practiceSessions')
    .set({ level, correctStreak, wrongStreak, servedQuestionId: null, servedEditedAt: null })
    .where('id', '=', sessionId)
    .execute();
  await rescheduleMistakes(db, studentId, [questionId], now);
  return { outcome, level, topicStat, hasClearedTopic };
}

export function submitPracticeAnswer(
  context: ServerContext,
  student: Actor,
  input: PracticeAnswerInput,
): Promise<WithGlyphs<PracticeFeedback>> {
  return context.db.transaction().execute(async db => {
    await lockStudent(db, student.id);
    const session = await getOwnSession(db, student.id, input.sessionId);
    const firstAnswer = await db
      .selectFrom('practiceAnswers')
      .select(['outcome', 'hasClearedTopic'])
      .where('sessionId', '=', session.id)
      .where('questionId', '=', input.questionId)
      .executeTakeFirst();
    if (!firstAnswer && session.servedQuestionId !== input.questionId) {
      throw new ConflictError('question_not_served', 'This is not the question you were given.');
    }

    // Checked again: a test that holds the question may have been published since it was served.
    const now = context.clock.now();
    const servable = await findServableQuestion(db, student.id, input.questionId, now);
    if (!servable) {
      throw new QuestionWithdrawnError();
    }
    const { question, answer, solution } = servable;
    const effects: AnswerEffects = firstAnswer
      ? {
          ...firstAnswer,
          level: session.level,
          topicStat: await readTopicStat(db, student.id, question.topicId, now),
        }
      : await recordAnswer(db, session, servable, input, now);
    return attachGlyphs(db, {
      correct: effects.outcome === 'correct',
      answer,
      solution,
      ...effects,
    });
  });
}
