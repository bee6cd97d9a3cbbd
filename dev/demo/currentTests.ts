import { addDays, toIndiaDate } from '@ankpath/core/rules/time';
import { listBatches } from '@ankpath/server/accounts/batches';
import { selectUsers } from '@ankpath/server/accounts/userQueries';
import type { ServerContext } from '@ankpath/server/context';
import { sql } from 'kysely';
import { getDaytimeWindow, getIndiaTime } from './calendar';
import { TEACHER_LOGIN } from './logins';
import { publishCollegeTest } from './publishTests';

/** The start times of the batch's published tests that nobody has begun and that outlast today. */
async function findUnattemptedStartTimes(
  { db }: ServerContext,
  batchId: string,
  endOfToday: string,
): Promise<Date[]> {
  const tests = await db
    .selectFrom('tests')
    .innerJoin('testBatches', 'testBatches.testId', 'tests.id')
    .select('startAt')
    .where('batchId', '=', batchId)
    .where('publishedAt', 'is not', null)
    .where('endAt', '>', new Date(endOfToday))
    .where(sql<boolean>`not exists (select from attempts where test_id = tests.id)`)
    .execute();
  return tests.map(test => test.startAt);
}

/** Gives each of the demo teacher's batches an open test and a locked one, unless it has them. */
export async function ensureCurrentTests(context: ServerContext): Promise<void> {
  const teacher = await selectUsers(context.db)
    .where('collegeId', '=', TEACHER_LOGIN.collegeId)
    .executeTakeFirst();
  if (!teacher) {
    return;
  }
  const now = context.clock.now();
  const today = toIndiaDate(now);
  for (const batch of (await listBatches(context, teacher)).items) {
    const startTimes = await findUnattemptedStartTimes(context, batch.id, getIndiaTime(today, 24));
    if (!startTimes.some(startAt => startAt <= now)) {
      await publishCollegeTest(context, teacher, batch, {
        title: 'Homework Quiz',
        questionsPerSubject: 3,
        solutions: 'afterSubmit',
        ...getDaytimeWindow(addDays(today, -1), addDays(today, 6)),
      });
    }
    if (!startTimes.some(startAt => startAt > now)) {
      await publishCollegeTest(context, teacher, batch, {
        title: 'Unit Test',
        questionsPerSubject: 3,
        ...getDaytimeWindow(addDays(today, 5)),
      });
    }
  }
}
