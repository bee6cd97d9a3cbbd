import { GRACE_PERIOD_MS } from '@ankpath/core/rules/submit';
import { sql, type RawBuilder } from 'kysely';

/** Tests whose `endAt` is at or before the returned time have released their solutions. */
export function getReleaseCutoff(now: Date): Date {
  return new Date(now.getTime() - GRACE_PERIOD_MS);
}

/** A condition on `tests`: a draft, or a test whose solutions are not out for everyone. */
export function isTestUnreleased(now: Date): RawBuilder<boolean> {
  return sql`(tests.published_at is null or tests.end_at > ${getReleaseCutoff(now)})`;
}

/** A condition on `tests`. A test stays the student's once attempted, even after a batch change. */
export function isTestAssignedTo(studentId: string): RawBuilder<boolean> {
  return sql`(tests.published_at is not null and tests.id in (
    select id from tests where scope = 'national'
    union all
    select test_id from test_batches join batch_members using (batch_id) where user_id = ${studentId}
    union all
    select test_id from attempts where student_id = ${studentId}
  ))`;
}

/**
 * A condition: the question in `questionIdColumn` (such as `questions.id`), or a copy of it, is in
 * a published test for this student whose solutions they may not see yet. The subquery runs once
 * per statement.
 */
export function isQuestionWithheld(
  questionIdColumn: string,
  studentId: string,
  now: Date,
): RawBuilder<boolean> {
  return sql`(${sql.ref(questionIdColumn)} in (
    select withheld.question_id
    from tests join paper_questions on paper_questions.test_id = tests.id, lateral (
      select paper_questions.question_id
      union
      select question_id from question_contents where fingerprint = paper_questions.fingerprint
    ) withheld
    where tests.end_at > ${getReleaseCutoff(now)}
      and ${isTestAssignedTo(studentId)}
      and not exists (
        select from attempts
        where attempts.test_id = tests.id
          and attempts.student_id = ${studentId}
          and attempts.solutions_at <= ${now}
      )
  ))`;
}
