import type { PageQuery } from '@ankpath/core/contract/common';
import { MAX_DUE_MISTAKE_COUNT, type Mistakes } from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { createExcerpt } from '@ankpath/core/rules/richText';
import { toIndiaDate } from '@ankpath/core/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { attachGlyphs } from '../typesetting/glyphs';
import { isQuestionServable } from './availability';
import { refreshMistakes } from './mistakeSchedule';

const MISTAKE_PAGE_SIZE = 20;
const EXCERPT_LENGTH = 120;

type MistakeQuery = SelectQueryBuilder<
  Tables & { question: { topicId: string } },
  'mistakes' | 'question',
  object
>;

/** Earliest due first. */
export function selectServableMistakes(db: Database, studentId: string, now: Date): MistakeQuery {
  return db
    .selectFrom('mistakes')
    .innerJoinLateral(
      eb =>
        eb
          .selectFrom('questions')
          .select('topicId')
          .whereRef('questions.id', '=', 'mistakes.questionId')
          .where(isQuestionServable(studentId, now))
          // The limit makes PostgreSQL look up each question, instead of scanning the whole bank.
          .limit(1)
          .as('question'),
      join => join.onTrue(),
    )
    .where('mistakes.studentId', '=', studentId)
    .orderBy('mistakes.dueDate')
    .orderBy('mistakes.questionId');
}

export async function countDueMistakes(
  db: Database,
  studentId: string,
  now: Date,
): Promise<number> {
  const dueMistakes = selectServableMistakes(db, studentId, now)
    .select('questionId')
    .where('dueDate', '<=', toIndiaDate(now))
    .limit(MAX_DUE_MISTAKE_COUNT);
  const { dueCount } = await db
    .selectFrom(dueMistakes.as('due'))
    .select(eb => eb.fn.countAll<number>().as('dueCount'))
    .executeTakeFirstOrThrow();
  return dueCount;
}

export async function listMistakes(
  context: ServerContext,
  student: Actor,
  { cursor, limit = MISTAKE_PAGE_SIZE }: PageQuery,
): Promise<WithGlyphs<Mistakes>> {
  const { db } = context;
  await refreshMistakes(context, student.id);
  const now = context.clock.now();
  const query = selectServableMistakes(db, student.id, now)
    .innerJoin('topics', 'topics.id', 'question.topicId')
    .select(['mistakes.questionId', 'dueDate', 'wrongCount', 'topics.name as topicName'])
    .select(eb =>
      eb
        .selectFrom('questionContents')
        .select('stemDocument')
        .whereRef('questionContents.questionId', '=', 'mistakes.questionId')
        .as('stem'),
    );
  const [page, dueCount] = await Promise.all([
    fetchPage(query, { cursor, limit }),
    countDueMistakes(db, student.id, now),
  ]);
  const items = page.items.map(({ stem, ...mistake }) => ({
    ...mistake,
    excerpt: createExcerpt(stem ?? [], EXCERPT_LENGTH),
  }));
  return attachGlyphs(db, { items, next: page.next, dueCount });
}
