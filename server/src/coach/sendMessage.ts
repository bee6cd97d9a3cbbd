import {
  DAILY_MESSAGE_LIMIT,
  type MentorReply,
  type MessageInput,
} from '@ankpath/core/contract/mentor';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import { ConflictError, HttpError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { typesetTextLeniently } from '../typesetting/typesetText';
import { callModel, ModelUnavailableError } from './callModel';
import {
  assertMentorOpen,
  countRemainingMessages,
  readContextExchanges,
  toMentorReply,
  type ExchangeRow,
} from './mentorHistory';
import { buildMentorRequest, parseMentorReply } from './mentorPrompt';
import { getStudyFigures } from './studyFigures';

/** Longer than the model's timeout. A message whose process died fails when its lease expires. */
export const MESSAGE_LEASE_MS = 20 * SECOND_MS;

const FAILURE_MESSAGE = 'The mentor could not answer. Try again.';

/**
 * Takes one of today's messages and returns a new pending row, or returns the answered row of an
 * earlier call with the same `input.id`. The student's row lock makes the count exact.
 */
function reserveExchange(
  { db, clock }: ServerContext,
  studentId: string,
  { id: messageId, text }: MessageInput,
): Promise<ExchangeRow> {
  return db.transaction().execute(async transaction => {
    await lockStudent(transaction, studentId);
    const now = clock.now();
    const previous = await transaction
      .selectFrom('mentorExchanges')
      .selectAll()
      .where(eb => eb.and({ studentId, messageId }))
      .executeTakeFirst();
    if (previous?.repliedAt) {
      return previous;
    }
    if (previous && previous.pendingUntil > now) {
      throw new ConflictError('reply_pending', 'The mentor is still answering this message.');
    }
    if ((await countRemainingMessages(transaction, studentId, now)) === 0) {
      throw new HttpError(
        429,
        'daily_limit',
        `You have used today’s ${DAILY_MESSAGE_LIMIT} messages. You get more at midnight.`,
      );
    }
    if (previous) {
      await transaction.deleteFrom('mentorExchanges').where('id', '=', previous.id).execute();
    }
    const pendingUntil = new Date(now.getTime() + MESSAGE_LEASE_MS);
    return transaction
      .insertInto('mentorExchanges')
      .values({ studentId, messageId, text, sentAt: now, pendingUntil })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Holds no database connection while it waits for the model. */
async function answerExchange(
  context: ServerContext,
  student: Actor,
  exchange: ExchangeRow,
): Promise<MentorReply> {
  const { db, clock } = context;
  const figures = await getStudyFigures(context, student);
  const history = await readContextExchanges(db, student.id);
  const replyText = await callModel(context, {
    request: buildMentorRequest(figures, history, exchange.text),
    parseReply: parseMentorReply,
    failureMessage: FAILURE_MESSAGE,
  });
  const replyDocument = JSON.stringify(await typesetTextLeniently(context, replyText));
  const repliedAt = clock.now();
  const answered = await db
    .updateTable('mentorExchanges')
    .set({ replyText, replyDocument, repliedAt })
    .where('id', '=', exchange.id)
    // Once the lease has expired, another message may have been counted in place of this one.
    .where('pendingUntil', '>', repliedAt)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ModelUnavailableError(FAILURE_MESSAGE));
  return toMentorReply(answered, repliedAt);
}

async function releaseLease({ db }: ServerContext, { id, sentAt }: ExchangeRow): Promise<void> {
  await db
    .updateTable('mentorExchanges')
    .set({ pendingUntil: sentAt })
    .where('id', '=', id)
    .execute();
}

export async function sendMessage(
  context: ServerContext,
  student: Actor,
  input: MessageInput,
): Promise<WithGlyphs<MentorReply>> {
  await assertMentorOpen(context, student.id);
  const exchange = await reserveExchange(context, student.id, input);
  if (exchange.repliedAt) {
    return attachGlyphs(context.db, toMentorReply(exchange, exchange.repliedAt));
  }
  try {
    return await attachGlyphs(context.db, await answerExchange(context, student, exchange));
  } catch (error) {
    await releaseLease(context, exchange);
    throw error;
  }
}
