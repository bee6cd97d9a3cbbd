import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { getReleaseCutoff, isTestUnreleased } from './audience';

/** Opens for practice those of `questionIds` that a test has released and no other still keeps. */
export async function openReleasedQuestions(
  db: Database,
  questionIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    with opened as (
      update test_questions released set awaits_opening = false
      where released.question_id = any(${questionIds}::uuid[])
        and released.awaits_opening
        and not exists (
          select from test_questions holder join tests on tests.id = holder.test_id
          where holder.question_id = released.question_id
            and ${isTestUnreleased(now)}
        )
      returning question_id
    )
    update questions set open_for_practice = true
    where id in (select question_id from opened) and not open_for_practice`.execute(db);
}

function isReleaseDue(now: Date): RawBuilder<boolean> {
  return sql`published_at is not null and not is_release_processed
    and end_at <= ${getReleaseCutoff(now)}`;
}

export const releaseQuestionsJob: Job = {
  name: 'releaseQuestions',
  async findDueIds({ db, clock }) {
    const tests = await db
      .selectFrom('tests')
      .select('id')
      .where(isReleaseDue(clock.now()))
      .execute();
    return tests.map(test => test.id);
  },
  async run(context, testId) {
    const now = context.clock.now();
    await context.db.transaction().execute(async db => {
      const { numUpdatedRows } = await db
        .updateTable('tests')
        .set({ isReleaseProcessed: true })
        .where('id', '=', testId)
        .where(isReleaseDue(now))
        .executeTakeFirst();
      if (numUpdatedRows === 0n) {
        return;
      }
      const rows = await db
        .updateTable('testQuestions')
        .set({ awaitsOpening: true })
        .where('testId', '=', testId)
        .returning('questionId')
        .execute();
      const questionIds = rows.map(row => row.questionId);
      await openReleasedQuestions(db, questionIds, now);
    });
  },
};
