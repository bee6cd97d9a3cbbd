import { assertAnotherHeadOfficeAdmin } from '../accounts/headOffice';
import { clearAllLoginFailures } from '../accounts/loginThrottle';
import type { Database } from '../database/connection';
import { eraseStudentAttempts } from '../scoring/erasure';

// Rows that depend on these tables are deleted by cascade.
const STUDENT_TABLES = [
  'practiceSessions',
  'mistakes',
  'topicSummaries',
  'plans',
  'mentorExchanges',
  'challenges',
  'seriesStandings',
] as const;
const ACCOUNT_TABLES = ['sessions', 'knownDevices', 'batchMembers', 'importedUsers'] as const;

/** Staff's reply to a challenge that only this student raised may address them by name. */
async function deleteUnsharedChallengeDecisions(db: Database, studentId: string): Promise<void> {
  const groupIds = db.selectFrom('challenges').select('groupId').where('studentId', '=', studentId);
  await db
    .deleteFrom('challengeGroups')
    .where('status', '!=', 'open')
    .where('id', 'in', groupIds)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('challenges')
            .select('challenges.id')
            .whereRef('groupId', '=', 'challengeGroups.id')
            .where('studentId', '!=', studentId),
        ),
      ),
    )
    .execute();
}

/** Deletes the rows that belong to an erased user. `db` must be a transaction. */
export async function deleteUserRecords(db: Database, userId: string): Promise<void> {
  await eraseStudentAttempts(db, userId);
  await deleteUnsharedChallengeDecisions(db, userId);
  for (const table of STUDENT_TABLES) {
    await db.deleteFrom(table).where('studentId', '=', userId).execute();
  }
  for (const table of ACCOUNT_TABLES) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db.deleteFrom('imports').where('createdBy', '=', userId).execute();
}

/** Leaves a nameless `users` row, for the request and for what staff authored. `db` must be a transaction. */
export async function eraseUser(db: Database, userId: string, now: Date): Promise<void> {
  const { collegeId, headOffice } = await db
    .selectFrom('users')
    .select(['collegeId', 'headOffice'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (headOffice) {
    await assertAnotherHeadOfficeAdmin(db, userId);
  }
  await db
    .updateTable('users')
    .set({
      collegeId: '',
      name: '',
      passwordHash: '',
      active: false,
      showNameOnLeaderboard: false,
      erasedAt: now,
    })
    .where('id', '=', userId)
    .execute();
  await deleteUserRecords(db, userId);
  await clearAllLoginFailures(db, collegeId);
  await db.deleteFrom('importRows').where('rowKey', '=', collegeId.toLowerCase()).execute();
  // The reason for an earlier denial is free text about the user.
  await db
    .updateTable('deletionRequests')
    .set({ denialReason: null })
    .where('userId', '=', userId)
    .execute();
}
