import { MAX_PROGRESS_TEST_COUNT, type Progress } from '@ankpath/core/contract/results';
import type { Actor } from '@ankpath/core/rules/access';
import { sql, type NotNull } from 'kysely';
import { getAttemptStandings, getOwnScore } from '../attempts/attemptReply';
import type { ServerContext } from '../context';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';

const AVERAGE_SCORE = sql<number>`(
  select sum(score * attempt_count) / nullif(sum(attempt_count), 0)
  from score_counts where test_id = tests.id and group_id = tests.id
)`;

export async function getProgress(context: ServerContext, student: Actor): Promise<Progress> {
  await refreshStudentAttempts(context, student.id);
  const now = context.clock.now();
  const rows = await context.db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .selectAll('attempts')
    .select([
      'tests.title',
      'tests.endAt',
      sql<number>`tests.correct_marks * tests.question_count`.as('maxScore'),
      AVERAGE_SCORE.as('averageScore'),
    ])
    .where('attempts.studentId', '=', student.id)
    .where('attempts.status', '!=', 'inProgress')
    .orderBy('attempts.submittedAt', 'desc')
    .orderBy('attempts.id')
    .limit(MAX_PROGRESS_TEST_COUNT)
    .$narrowType<{ score: NotNull; submittedAt: NotNull }>()
    .execute();
  const closedRows = rows.filter(row => now >= row.endAt);
  const standings = await getAttemptStandings(context.db, closedRows);
  const tests = rows.reverse().map(row => {
    const standing = standings.get(row.id);
    return {
      attemptId: row.id,
      title: row.title,
      submittedAt: row.submittedAt.toISOString(),
      score: getOwnScore(row, now) ?? row.score,
      maxScore: row.maxScore,
      comparison: standing ? { ...standing, averageScore: row.averageScore } : null,
    };
  });
  return { tests };
}
