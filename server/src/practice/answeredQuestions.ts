import type { Database } from '../database/connection';

/** Whether practice has shown this student the question's key. A skipped question counts. */
export async function hasAnsweredInPractice(
  db: Database,
  studentId: string,
  questionId: string,
): Promise<boolean> {
  const answer = await db
    .selectFrom('practiceAnswers')
    .innerJoin('practiceSessions', 'practiceSessions.id', 'practiceAnswers.sessionId')
    .select('sessionId')
    .where('studentId', '=', studentId)
    .where('practiceAnswers.questionId', '=', questionId)
    .limit(1)
    .executeTakeFirst();
  return answer !== undefined;
}
