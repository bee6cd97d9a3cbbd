import {
  ATTEMPT_ERROR_CODES,
  type Attempt,
  type SubmitInput,
} from '@ankpath/core/contract/attempts';
import type { Actor } from '@ankpath/core/rules/access';
import { groupBy } from '@ankpath/core/rules/collections';
import { getAttemptSolutionsAt } from '@ankpath/core/rules/release';
import { getSubmitOutcome, isSubmitTooLate } from '@ankpath/core/rules/submit';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
import type { Database } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { scoreAttempts } from '../scoring/scoreAttempts';
import { getFrozenTest } from '../tests/frozenTest';
import { getPaperKey, type PaperKey } from '../tests/paperKey';
import { parseAnswerChanges, removeChoice, type AnswerChange } from './answerChanges';
import { getOwnAttemptHeader } from './attemptHeader';
import { buildAttempts } from './attemptReply';
import { holdChanges } from './holdChanges';
import { lockAttempts } from './lockAttempts';
import { readAnswerSheets } from './readAnswers';
import type { AttemptRow } from './tables';
import { upsertAnswers } from './upsertAnswers';

interface Submit {
  attemptId: string;
  testId: string;
  changes: AnswerChange[];
  stamp: Date;
  receivedAt: Date;
}

interface SubmitEffect {
  /** The attempt's next state, not yet scored or stored. */
  attempt: AttemptRow;
  changesToStore: AnswerChange[];
  needsScoring: boolean;
}

/** Stores the changes that must be held, and returns what remains to be done. */
async function resolveSubmit(
  db: Database,
  key: PaperKey,
  attempt: AttemptRow,
  { changes, stamp, receivedAt }: Submit,
): Promise<SubmitEffect> {
  const firstSubmittedAt = attempt.submitReceivedAt ? attempt.submittedAt : null;
  const outcome = getSubmitOutcome({ ...attempt, firstSubmittedAt }, stamp, receivedAt);
  if (outcome.kind === 'save') {
    // The deadline may have passed, and the attempt been auto-submitted, since `receivedAt`.
    return { attempt, changesToStore: changes, needsScoring: attempt.status !== 'inProgress' };
  }
  if (outcome.kind === 'hold') {
    const earlierChanges = changes.filter(({ answer }) => new Date(answer.at) <= outcome.cutoffAt);
    const nextAttempt = await holdChanges(db, attempt, earlierChanges, receivedAt);
    return { attempt: nextAttempt, changesToStore: [], needsScoring: nextAttempt !== attempt };
  }

  const timing = { deadline: attempt.deadline, submitReceivedAt: receivedAt };
  const finished: AttemptRow = {
    ...attempt,
    ...timing,
    status: outcome.status,
    submittedAt: outcome.submittedAt,
    solutionsAt: getAttemptSolutionsAt(key, timing),
  };
  if (!outcome.holdsChanges) {
    return { attempt: finished, changesToStore: changes, needsScoring: true };
  }
  return {
    attempt: await holdChanges(db, finished, changes, receivedAt),
    changesToStore: changes.map(removeChoice),
    needsScoring: true,
  };
}

/** Applies submits of different attempts of one test, in the transaction `db`. */
async function applySubmits(
  db: Database,
  testId: string,
  submits: Submit[],
  now: Date,
): Promise<Attempt[]> {
  const attemptIds = submits.map(submit => submit.attemptId);
  const attempts = new Map((await lockAttempts(db, attemptIds)).map(row => [row.id, row]));
  const key = await getPaperKey(db, testId);
  const effects: SubmitEffect[] = [];
  for (const submit of submits) {
    const attempt = attempts.get(submit.attemptId);
    if (attempt) {
      effects.push(await resolveSubmit(db, key, attempt, submit));
    }
  }

  const changes = effects.flatMap(effect => effect.changesToStore);
  await upsertAnswers(db, changes, now);
  const sheets = await readAnswerSheets(db, [...attempts.values()]);
  const unscored = effects.filter(effect => effect.needsScoring).map(effect => effect.attempt);
  for (const scored of await scoreAttempts(db, key, unscored, sheets)) {
    attempts.set(scored.id, scored);
  }
  return buildAttempts(db, key, [...attempts.values()], sheets, now);
}

/** Resolves after the commit, to undefined if the attempt has been erased. */
const commitSubmit = defineBatchedOperation<Submit, Attempt | undefined>({
  maxBatchSize: 50,
  maxQueueLength: 2_000,
  getExclusionKey: submit => submit.attemptId,
  async runBatch(context, submits) {
    const replies = new Map<string, Attempt>();
    for (const [testId, testSubmits] of groupBy(submits, submit => submit.testId)) {
      const attempts = await context.db
        .transaction()
        .execute(db => applySubmits(db, testId, testSubmits, context.clock.now()));
      attempts.forEach(attempt => replies.set(attempt.id, attempt));
    }
    return submits.map(submit => replies.get(submit.attemptId));
  },
});

export async function submitAttempt(
  context: ServerContext,
  student: Actor,
  attemptId: string,
  input: SubmitInput,
): Promise<Attempt> {
  const receivedAt = context.clock.now();
  const header = await getOwnAttemptHeader(context, student, attemptId);
  const test = await getFrozenTest(context.db, header.testId);
  const stamp = input.submittedAt ? new Date(input.submittedAt) : receivedAt;
  if (isSubmitTooLate(stamp, test.endAt)) {
    const message = 'The test had closed before this submit. Your saved answers were scored.';
    throw new ConflictError(ATTEMPT_ERROR_CODES.submitTooLate, message);
  }
  const { changes } = parseAnswerChanges(input.answers, test, header);
  const submit: Submit = { attemptId, testId: test.id, changes, stamp, receivedAt };
  const attempt = await commitSubmit(context, submit);
  if (!attempt) {
    throw new NotFoundError('attempt');
  }
  return attempt;
}
