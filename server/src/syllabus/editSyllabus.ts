import type {
  Chapter,
  ChapterChanges,
  ChapterInput,
  NameInput,
  Topic,
  TopicInput,
} from '@ankpath/core/contract/syllabus';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { isConstraintViolation } from '../database/errors';
import { ConflictError, NotFoundError } from '../http/errors';
import { CHAPTER_COLUMNS } from './syllabus';

function rethrowAsHttpError(error: unknown): never {
  if (isConstraintViolation(error, 'chapters_name_key')) {
    throw new ConflictError(
      'name_taken',
      'This subject already has a chapter with this name.',
      'name',
    );
  }
  if (isConstraintViolation(error, 'topics_name_key')) {
    throw new ConflictError(
      'name_taken',
      'This chapter already has a topic with this name.',
      'name',
    );
  }
  if (isConstraintViolation(error, 'chapters_subject_id_fkey')) {
    throw new NotFoundError('subject');
  }
  if (isConstraintViolation(error, 'topics_chapter_id_fkey')) {
    throw new NotFoundError('chapter');
  }
  throw error;
}

function selectNextPosition(table: 'chapters' | 'topics'): RawBuilder<number> {
  return sql`(select coalesce(max(position), 0) + 1 from ${sql.table(table)})`;
}

export function createChapter(
  { db }: ServerContext,
  input: ChapterInput,
): Promise<Omit<Chapter, 'topics'>> {
  return db
    .insertInto('chapters')
    .values({ ...input, position: selectNextPosition('chapters') })
    .returning(CHAPTER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(rethrowAsHttpError);
}

export function updateChapter(
  { db }: ServerContext,
  chapterId: string,
  changes: ChapterChanges,
): Promise<Omit<Chapter, 'topics'>> {
  return db
    .updateTable('chapters')
    .set(changes)
    .where('id', '=', chapterId)
    .returning(CHAPTER_COLUMNS)
    .executeTakeFirstOrThrow(() => new NotFoundError('chapter'))
    .catch(rethrowAsHttpError);
}

export function createTopic({ db }: ServerContext, input: TopicInput): Promise<Topic> {
  return db
    .insertInto('topics')
    .values({ ...input, position: selectNextPosition('topics') })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow()
    .catch(rethrowAsHttpError);
}

export function renameTopic(
  { db }: ServerContext,
  topicId: string,
  { name }: NameInput,
): Promise<Topic> {
  return db
    .updateTable('topics')
    .set({ name })
    .where('id', '=', topicId)
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow(() => new NotFoundError('topic'))
    .catch(rethrowAsHttpError);
}
