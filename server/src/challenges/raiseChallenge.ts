import {
  MAX_CHALLENGES_PER_DAY,
  type ChallengeInput,
  type ChallengeReason,
} from '@ankpath/core/contract/challenges';
import type { Actor } from '@ankpath/core/rules/access';
import { getIndiaDayStart, toIndiaDate } from '@ankpath/core/rules/time';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { hasAnsweredInPractice } from '../practice/answeredQuestions';
import { getBriefing } from '../tests/listTests';
import type { ChallengeGroupRow } from './tables';

type GroupKey = Pick<ChallengeGroupRow, 'questionId' | 'testId'>;

async function assertTestSolutionsOut(
  context: ServerContext,
  student: Actor,
  testId: string,
  questionId: string,
): Promise<void> {
  const test = await getBriefing(context, student, testId);
  if (context.clock.now() < new Date(test.attempt?.solutionsAt ?? test.solutionsAt)) {
    const message = 'You can challenge a question once the solutions of this test are out.';
    throw new ConflictError('solutions_not_out', message);
  }
  await context.db
    .selectFrom('paperQuestions')
    .select('questionId')
    .where(eb => eb.and({ testId, questionId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('question'));
}

async function assertUnderDailyLimit(db: Database, student: Actor, now: Date): Promise<void> {
  const todaysChallenges = await db
    .selectFrom('challenges')
    .select('id')
    .where('studentId', '=', student.id)
    .where('createdAt', '>=', getIndiaDayStart(toIndiaDate(now)))
    .execute();
  if (todaysChallenges.length >= MAX_CHALLENGES_PER_DAY) {
    const message = `You can challenge ${MAX_CHALLENGES_PER_DAY} questions a day. Try again tomorrow.`;
    throw new ConflictError('challenge_limit', message);
  }
}

async function getOrOpenGroupId(db: Database, key: GroupKey, now: Date): Promise<string> {
  await db
    .insertInto('challengeGroups')
    .values({ ...key, openedAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  // The open group, or the latest one if staff decided it between the two statements.
  const { id } = await db
    .selectFrom('challengeGroups')
    .select('id')
    .where(eb => eb.and(key))
    .orderBy('decidedAt', order => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}

/** The group that the student's challenge belongs in: that of their earlier one, if any. */
async function resolveGroupId(
  db: Database,
  student: Actor,
  key: GroupKey,
  now: Date,
): Promise<string> {
  const earlier = await db
    .selectFrom('challenges')
    .innerJoin('challengeGroups', 'challengeGroups.id', 'challenges.groupId')
    .select(['groupId', 'status'])
    .where(eb => eb.and({ studentId: student.id, ...key }))
    .executeTakeFirst();
  if (!earlier) {
    await assertUnderDailyLimit(db, student, now);
    return getOrOpenGroupId(db, key, now);
  }
  if (earlier.status !== 'open') {
    throw new ConflictError('already_decided', 'Your challenge to this question has been decided.');
  }
  return earlier.groupId;
}

export async function raiseChallenge(
  context: ServerContext,
  student: Actor,
  { questionId, testId, reason }: ChallengeInput,
): Promise<ChallengeReason> {
  if (testId) {
    await assertTestSolutionsOut(context, student, testId, questionId);
  } else if (!(await hasAnsweredInPractice(context.db, student.id, questionId))) {
    throw new NotFoundError('question');
  }
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    await lockStudent(db, student.id);
    const groupId = await resolveGroupId(db, student, { questionId, testId: testId ?? null }, now);
    const { id, createdAt } = await db
      .insertInto('challenges')
      .values({ groupId, studentId: student.id, reason, createdAt: now })
      .onConflict(conflict => conflict.columns(['studentId', 'groupId']).doUpdateSet({ reason }))
      .returning(['id', 'createdAt'])
      .executeTakeFirstOrThrow();
    return { id, reason, createdAt: createdAt.toISOString() };
  });
}
