import {
  ATTEMPT_ERROR_CODES,
  type SaveAnswersInput,
  type SaveAnswersReply,
} from '@ankpath/core/contract/attempts';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
import { ConflictError } from '../http/errors';
import { getFrozenTest } from '../tests/frozenTest';
import { parseAnswerChanges, type AnswerChange } from './answerChanges';
import { getOwnAttemptHeader } from './attemptHeader';
import { upsertOpenAttemptAnswers } from './upsertAnswers';

interface Save {
  attemptId: string;
  changes: AnswerChange[];
}

/** Resolves after the commit: true if the changes are stored, false if the attempt has ended. */
const commitSave = defineBatchedOperation<Save, boolean>({
  maxBatchSize: 250,
  maxQueueLength: 5_000,
  getExclusionKey: save => save.attemptId,
  async runBatch({ pool, clock }, saves) {
    const attemptIds = saves.map(save => save.attemptId);
    const changes = saves.flatMap(save => save.changes);
    const openIds = await upsertOpenAttemptAnswers(pool, attemptIds, changes, clock.now());
    return attemptIds.map(id => openIds.has(id));
  },
});

export async function saveAnswers(
  context: ServerContext,
  student: Actor,
  attemptId: string,
  input: SaveAnswersInput,
): Promise<SaveAnswersReply> {
  const receivedAt = context.clock.now();
  const attempt = await getOwnAttemptHeader(context, student, attemptId);
  const test = await getFrozenTest(context.db, attempt.testId);
  const { changes, ignoredQuestionIds } = parseAnswerChanges(input.answers, test, attempt);
  const isInTime = receivedAt.getTime() < attempt.deadlineMs;
  const isSaved = isInTime && (await commitSave(context, { attemptId, changes }));
  if (!isSaved) {
    throw new ConflictError(ATTEMPT_ERROR_CODES.attemptEnded, 'This attempt has ended.');
  }
  return { ignoredQuestionIds };
}
