import { sql, type Insertable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { acquireTransactionLock } from '../database/locks';
import type { SyllabusTables } from '../syllabus/tables';
import { typesetText } from '../typesetting/typesetText';
import {
  getStarterKey,
  readStarterChapters,
  SUBJECT_NAMES,
  type StarterChapter,
} from './readContent';

export interface StoredChapter extends StarterChapter {
  id: string;
  topicIdsByKey: Map<string, string>;
}

/** Remedy documents as JSON, by the starter key of their topic. */
type RemedyDocuments = Map<string, string>;

export async function hasSyllabus(db: Database): Promise<boolean> {
  return (await db.selectFrom('subjects').select('id').limit(1).execute()).length > 0;
}

/** The IDs of chapters and topics, by starter key. */
async function readSyllabusIds(db: Database): Promise<Map<string | null, string>> {
  const rows = await db
    .selectFrom('chapters')
    .select(['starterKey', 'id'])
    .unionAll(db.selectFrom('topics').select(['starterKey', 'id']))
    .execute();
  return new Map(rows.map(row => [row.starterKey, row.id]));
}

async function typesetMissingRemedies(
  context: ServerContext,
  chapters: readonly StarterChapter[],
): Promise<RemedyDocuments> {
  const storedIds = await readSyllabusIds(context.db);
  const documents: RemedyDocuments = new Map();
  for (const chapter of chapters) {
    for (const { key, remedy } of chapter.topics) {
      const starterKey = getStarterKey(chapter, key);
      if (!storedIds.has(starterKey)) {
        documents.set(starterKey, JSON.stringify(await typesetText(context, remedy)));
      }
    }
  }
  return documents;
}

/** Returns the ID of the new chapter, or of the one to which staff have given its name. */
async function upsertChapter(
  db: Database,
  chapter: StarterChapter,
  position: number,
): Promise<string> {
  const { name, class: classLevel, examUnits, streams, starterKey } = chapter;
  const subjectId = db.selectFrom('subjects').select('id').where('name', '=', chapter.subjectName);
  const { id } = await db
    .insertInto('chapters')
    .values({ subjectId, name, position, classLevel, examUnits, streams, starterKey })
    .onConflict(conflict =>
      conflict
        .expression(sql`subject_id, lower(name)`)
        .doUpdateSet({ starterKey: sql`coalesce(chapters.starter_key, ${starterKey})` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Like `upsertChapter`. */
async function upsertTopic(
  db: Database,
  topic: Insertable<SyllabusTables['topics']>,
): Promise<string> {
  const { id } = await db
    .insertInto('topics')
    .values(topic)
    .onConflict(conflict =>
      conflict
        .expression(sql`chapter_id, lower(name)`)
        .doUpdateSet({ starterKey: sql`coalesce(topics.starter_key, ${topic.starterKey})` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function insertMissingRecords(
  db: Database,
  chapters: readonly StarterChapter[],
  remedyDocuments: RemedyDocuments,
): Promise<StoredChapter[]> {
  await db
    .insertInto('subjects')
    .values(SUBJECT_NAMES.map((name, position) => ({ name, position })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const storedIds = await readSyllabusIds(db);
  const storedChapters: StoredChapter[] = [];
  for (const [chapterPosition, chapter] of chapters.entries()) {
    const chapterId =
      storedIds.get(chapter.starterKey) ?? (await upsertChapter(db, chapter, chapterPosition));
    const topicIdsByKey = new Map<string, string>();
    for (const [position, { key, name, remedy }] of chapter.topics.entries()) {
      const starterKey = getStarterKey(chapter, key);
      const remedyDocument = remedyDocuments.get(starterKey);
      const topic = { chapterId, name, position, starterKey, remedy, remedyDocument };
      topicIdsByKey.set(key, storedIds.get(starterKey) ?? (await upsertTopic(db, topic)));
    }
    storedChapters.push({ ...chapter, id: chapterId, topicIdsByKey });
  }
  return storedChapters;
}

/** Adds the subjects, chapters, topics and remedy notes of content/ that the database lacks. */
export async function loadSyllabus(context: ServerContext): Promise<StoredChapter[]> {
  const chapters = await readStarterChapters();
  const remedyDocuments = await typesetMissingRemedies(context, chapters);
  return context.db.transaction().execute(async transaction => {
    // Of several processes that start together, one loads and the others wait here.
    await acquireTransactionLock(transaction, 'starter-syllabus');
    return insertMissingRecords(transaction, chapters, remedyDocuments);
  });
}
