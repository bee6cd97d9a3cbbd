import { markAnswer, type AnswerOutcome } from '@ankpath/core/rules/marking';
import { lockUser } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { rebuildTopicSummaries } from '../stats/topicSummaries';
import { rescheduleMistakes } from './mistakeSchedule';

interface RegradedAnswer {
  sessionId: string;
  questionId: string;
  studentId: string;
  historyId: number;
  outcome: AnswerOutcome;
}

async function storeOutcome(db: Database, answer: RegradedAnswer, now: Date): Promise<void> {
  const { sessionId, questionId, studentId, historyId, outcome } = answer;
  // Not lockStudent, which refuses deactivated students: they may be reactivated.
  await lockUser(db, studentId);
  await db
    .updateTable('practiceAnswers')
    .set({ outcome })
    .where(eb => eb.and({ sessionId, questionId }))
    .execute();
  const historyRows = await db
    .updateTable('answerHistory')
    .set({ outcome })
    .where('id', '=', historyId)
    .returning('topicId')
    .execute();
  const topicIds = historyRows.map(row => row.topicId);
  await rebuildTopicSummaries(db, studentId, topicIds, now);
  await rescheduleMistakes(db, studentId, [questionId], now);
}

async function regradeAnswers({ db, clock }: ServerContext, questionId: string): Promise<void> {
  const question = await db
    .selectFrom('questions')
    .innerJoin('questionContents', 'questionContents.questionId', 'questions.id')
    .select(['answer as key', 'fingerprint', 'editedAt'])
    .where('id', '=', questionId)
    .executeTakeFirstOrThrow();
  const answers = await db
    .selectFrom('practiceAnswers as answers')
    .innerJoin('practiceSessions', 'practiceSessions.id', 'answers.sessionId')
    .select(['sessionId', 'answers.questionId', 'studentId', 'historyId', 'value', 'outcome'])
    .where('answers.questionId', '=', questionId)
    // The key does not apply to an answer that was given to another stem or other options.
    .where('fingerprint', '=', question.fingerprint)
    .where('outcome', 'in', ['correct', 'wrong'])
    .execute();
  for (const answer of answers) {
    const outcome = markAnswer(answer.value, [question.key]);
    if (outcome !== answer.outcome) {
      await db
        .transaction()
        .execute(transaction => storeOutcome(transaction, { ...answer, outcome }, clock.now()));
    }
  }
  await db
    .updateTable('questions')
    .set({ regradedEditedAt: question.editedAt })
    .where('id', '=', questionId)
    .execute();
}

/** Makes earlier practice answers, topic figures and mistakes follow an edit of a question's key. */
export const regradePracticeAnswersJob: Job = {
  name: 'regradePracticeAnswers',
  async findDueIds({ db }) {
    const questions = await db
      .selectFrom('questions')
      .select('id')
      .whereRef('editedAt', 'is distinct from', 'regradedEditedAt')
      .execute();
    return questions.map(question => question.id);
  },
  run: regradeAnswers,
};
