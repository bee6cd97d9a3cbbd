import type { Actor } from '@ankpath/core/rules/access';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { isQuestionReadableBy } from '../questions/visibility';
import type { ChallengeGroupRow } from './tables';

/**
 * A condition on `challengeGroups`: `actor` may correct the test (`canManageTest`), or read and
 * edit the practice question (`canEditQuestion`).
 */
export function isGroupDecidableBy(actor: Actor, now: Date): RawBuilder<boolean> {
  if (actor.headOffice) {
    return sql.lit(true);
  }
  const managedCampusId = actor.role === 'admin' ? actor.campusId : null;
  return sql`(case when challenge_groups.test_id is null
    then exists (
      select from questions
      where questions.id = challenge_groups.question_id
        and (questions.author_id = ${actor.id} or questions.campus_id = ${managedCampusId})
        and ${isQuestionReadableBy(actor, now)})
    else exists (
      select from tests
      where tests.id = challenge_groups.test_id
        and (tests.author_id = ${actor.id}
          or (tests.scope = 'college' and tests.campus_id = ${managedCampusId})))
    end)`;
}

export function getDecidableGroup(
  db: Database,
  actor: Actor,
  groupId: string,
  now: Date,
): Promise<ChallengeGroupRow> {
  return db
    .selectFrom('challengeGroups')
    .selectAll()
    .where('id', '=', groupId)
    .where(isGroupDecidableBy(actor, now))
    .executeTakeFirstOrThrow(() => new NotFoundError('challenge'));
}
