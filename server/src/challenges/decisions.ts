import type { ChallengeDecision } from '@ankpath/core/contract/challenges';
import type { Correction } from '@ankpath/core/contract/corrections';
import type { EmptyReply } from '@ankpath/core/contract/route';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ConflictError, InvalidInputError } from '../http/errors';
import { getDecidableGroup } from './groupAccess';
import type { ChallengeGroupRow } from './tables';

/** Call it in the transaction that stores `correction`. */
export async function acceptChallengesOnCorrection(
  db: Database,
  correction: Correction,
): Promise<void> {
  await db
    .updateTable('challengeGroups')
    .set({
      status: 'accepted',
      decisionReason: correction.reason,
      decidedBy: correction.authorId,
      decidedAt: new Date(correction.createdAt),
    })
    .where('testId', '=', correction.testId)
    .where('questionId', '=', correction.questionId)
    .where('status', '=', 'open')
    .execute();
}

/** Takes the question out of practice, unless it has been edited since the first challenge. */
async function flagUneditedQuestion(db: Database, group: ChallengeGroupRow): Promise<void> {
  await db
    .updateTable('questions')
    .set({ needsEdit: true })
    .where('id', '=', group.questionId)
    .where(eb => eb.or([eb('editedAt', 'is', null), eb('editedAt', '<', group.openedAt)]))
    .execute();
}

export async function decideGroup(
  { db, clock }: ServerContext,
  actor: Actor,
  groupId: string,
  { status, reason }: ChallengeDecision,
): Promise<EmptyReply> {
  const now = clock.now();
  const group = await getDecidableGroup(db, actor, groupId, now);
  if (status === 'accepted' && group.testId !== null) {
    throw new InvalidInputError('To accept a challenge to a test, correct its key.');
  }
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('challengeGroups')
      .set({ status, decisionReason: reason, decidedBy: actor.id, decidedAt: now })
      .where('id', '=', groupId)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ConflictError('already_decided', 'These challenges have already been decided.'),
      );
    if (status === 'accepted') {
      await flagUneditedQuestion(transaction, group);
    }
  });
  return {};
}
