import type { List, PageQuery } from '@ankpath/core/contract/common';
import {
  DAILY_MESSAGE_LIMIT,
  type MentorReply,
  type MentorStatus,
  type StudentMessage,
} from '@ankpath/core/contract/mentor';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { getIndiaDayStart, toIndiaDate } from '@ankpath/core/rules/time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { hasActiveAttempt } from '../attempts/activeAttempt';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { ConflictError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import type { PastExchange } from './mentorPrompt';

const CONTEXT_EXCHANGE_COUNT = 5;

export type ExchangeRow = Selectable<Tables['mentorExchanges']>;

export function toMentorReply(row: ExchangeRow, repliedAt: Date): MentorReply {
  return {
    id: row.id,
    studentId: row.studentId,
    role: 'assistant',
    text: row.replyText,
    document: row.replyDocument,
    at: repliedAt.toISOString(),
  };
}

function toStudentMessage(row: ExchangeRow, now: Date): StudentMessage {
  const unansweredStatus = row.pendingUntil > now ? 'pending' : 'failed';
  return {
    id: row.messageId,
    role: 'user',
    text: row.text,
    at: row.sentAt.toISOString(),
    status: row.repliedAt ? 'answered' : unansweredStatus,
    reply: row.repliedAt && toMentorReply(row, row.repliedAt),
  };
}

function selectNewestExchanges(
  db: Database,
  studentId: string,
): SelectQueryBuilder<Tables, 'mentorExchanges', object> {
  return db
    .selectFrom('mentorExchanges')
    .where('studentId', '=', studentId)
    .orderBy('sentAt', 'desc')
    .orderBy('sequenceNumber', 'desc');
}

/** The last answered exchanges, oldest first. */
export async function readContextExchanges(
  db: Database,
  studentId: string,
): Promise<PastExchange[]> {
  const rows = await selectNewestExchanges(db, studentId)
    .select(['text', 'replyText'])
    .where('repliedAt', 'is not', null)
    .limit(CONTEXT_EXCHANGE_COUNT)
    .execute();
  return rows.toReversed();
}

/** Answered and pending messages count toward the day's limit. Failed ones do not. */
export async function countRemainingMessages(
  db: Database,
  studentId: string,
  now: Date,
): Promise<number> {
  const { usedCount } = await db
    .selectFrom('mentorExchanges')
    .select(eb => eb.fn.countAll<number>().as('usedCount'))
    .where('studentId', '=', studentId)
    .where('sentAt', '>=', getIndiaDayStart(toIndiaDate(now)))
    .where(eb => eb('repliedAt', 'is not', null).or('pendingUntil', '>', now))
    .executeTakeFirstOrThrow();
  return Math.max(0, DAILY_MESSAGE_LIMIT - usedCount);
}

export async function assertMentorOpen(
  { db, clock }: ServerContext,
  studentId: string,
): Promise<void> {
  if (await hasActiveAttempt(db, studentId, clock.now())) {
    throw new ConflictError('mentor_closed', 'The mentor is closed until you finish your test.');
  }
}

export async function getMentorStatus(
  { db, clock }: ServerContext,
  student: Actor,
): Promise<MentorStatus> {
  return {
    remainingCount: await countRemainingMessages(db, student.id, clock.now()),
    isClosed: await hasActiveAttempt(db, student.id, clock.now()),
  };
}

export async function listMessages(
  context: ServerContext,
  student: Actor,
  page: PageQuery,
): Promise<WithGlyphs<List<StudentMessage>>> {
  const { db, clock } = context;
  await assertMentorOpen(context, student.id);
  const { items, next } = await fetchPage(selectNewestExchanges(db, student.id).selectAll(), page);
  return attachGlyphs(db, { items: items.map(row => toStudentMessage(row, clock.now())), next });
}
