import type { List, PageQuery } from '@ankpath/core/contract/common';
import type {
  QuestionFilters,
  QuestionOrigin,
  QuestionStatus,
  QuestionSummary,
} from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { createExcerpt } from '@ankpath/core/rules/richText';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/paging';
import type { Tables } from '../database/schema';
import { toContainsPattern } from '../database/search';
import { attachGlyphs } from '../typesetting/glyphs';
import { getQuestionMetadata } from './questionMetadata';
import { isQuestionReadableBy } from './visibility';

type Condition = Expression<SqlBool>;

const EXCERPT_LENGTH = 110;

const eb = expressionBuilder<Tables, 'questions'>();

const STATUS_CONDITIONS: Record<QuestionStatus, Condition> = {
  open: eb('openForPractice', '=', true),
  kept: eb('openForPractice', '=', false),
  needsEdit: eb('needsEdit', '=', true),
  noSolution: eb('hasSolution', '=', false),
};

function matchOrigin(origin: QuestionOrigin, actor: Actor): Condition {
  if (origin === 'mine') {
    return eb('authorId', '=', actor.id);
  }
  return eb('authorId', origin === 'starter' ? 'is' : 'is not', null);
}

function matchSyllabus({ subjectId, chapterId }: QuestionFilters): Condition {
  const topicIds = eb
    .selectFrom('topics')
    .innerJoin('chapters', 'chapters.id', 'topics.chapterId')
    .select('topics.id')
    .where(topic => topic.and({ subjectId, chapterId }));
  return eb('topicId', 'in', topicIds);
}

function matchSearch(search: string): Condition {
  const patterns = search.normalize().toLowerCase().split(/\s+/).map(toContainsPattern);
  const questionIds = eb
    .selectFrom('questionContents')
    .select('questionId')
    .where(content => content.and(patterns.map(pattern => content('searchText', 'like', pattern))));
  return eb('questions.id', 'in', questionIds);
}

function matchFilters(filters: QuestionFilters, actor: Actor): Condition {
  const { search, subjectId, chapterId, topicId, type, difficulty, mode, status, origin } = filters;
  const conditions: Condition[] = [eb.and({ topicId, type, difficulty, mode })];
  if (subjectId || chapterId) {
    conditions.push(matchSyllabus(filters));
  }
  if (status) {
    conditions.push(STATUS_CONDITIONS[status]);
  }
  if (origin) {
    conditions.push(matchOrigin(origin, actor));
  }
  if (search) {
    conditions.push(matchSearch(search));
  }
  return eb.and(conditions);
}

/** Returns the questions in the order of `ids`. It makes no access check. */
export async function getQuestionSummaries(
  db: Database,
  actor: Actor,
  ids: string[],
): Promise<QuestionSummary[]> {
  const questions = await getQuestionMetadata(db, actor, ids);
  const contents = await db
    .selectFrom('questionContents')
    .select(['questionId', 'stemDocument'])
    .where('questionId', '=', anyUuid(ids))
    .execute();
  const stemsById = new Map(contents.map(row => [row.questionId, row.stemDocument]));
  return questions.map(question => ({
    ...question,
    excerpt: createExcerpt(stemsById.get(question.id) ?? [], EXCERPT_LENGTH),
  }));
}

/** Newest first. */
export async function listQuestions(
  { db, clock }: ServerContext,
  actor: Actor,
  query: QuestionFilters & PageQuery,
): Promise<WithGlyphs<List<QuestionSummary>>> {
  const page = await fetchPage(
    db
      .selectFrom('questions')
      .select('id')
      .where(isQuestionReadableBy(actor, clock.now()))
      .where(matchFilters(query, actor))
      .orderBy('sequenceNumber', 'desc'),
    query,
  );
  const ids = page.items.map(row => row.id);
  return attachGlyphs(db, { items: await getQuestionSummaries(db, actor, ids), next: page.next });
}
