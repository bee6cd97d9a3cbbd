import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { typesetText } from '../typesetting/typesetText';
import {
  getStarterKey,
  readStarterChapters,
  SUBJECT_NAMES,
  type StarterChapter,
} from './readContent';

async function hasSyllabus(db: Database): Promise<boolean> {
  return (await db.selectFrom('subjects').select('id').limit(1).execute()).length > 0;
}

/** Returns each remedy's document as JSON, by its source text. */
async function typesetRemedies(
  context: ServerContext,
  chapters: readonly StarterChapter[],
): Promise<Map<string, string>> {
  const documents = new Map<string, string>();
  for (const { remedy } of chapters.flatMap(chapter => chapter.topics)) {
    documents.set(remedy, JSON.stringify(await typesetText(context, remedy)));
  }
  return documents;
}

async function insertChapter(
  db: Database,
  chapter: StarterChapter,
  position: number,
  remedyDocuments: Map<string, string>,
): Promise<void> {
  const { name, examUnits, streams, starterKey } = chapter;
  const subjectId = db.selectFrom('subjects').select('id').where('name', '=', chapter.subjectName);
  const { id: chapterId } = await db
    .insertInto('chapters')
    .values({
      subjectId,
      name,
      position,
      classLevel: chapter.class,
      examUnits,
      streams,
      starterKey,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const topicRows = chapter.topics.map((topic, index) => ({
    chapterId,
    name: topic.name,
    position: index,
    starterKey: getStarterKey(chapter, topic.key),
    remedy: topic.remedy,
    remedyDocument: remedyDocuments.get(topic.remedy),
  }));
  await db.insertInto('topics').values(topicRows).execute();
}

/** Loads the subjects, chapters, topics and remedy notes of content/, unless a syllabus exists. */
export async function loadSyllabus(context: ServerContext): Promise<void> {
  if (await hasSyllabus(context.db)) {
    return;
  }
  const chapters = await readStarterChapters();
  const remedyDocuments = await typesetRemedies(context, chapters);
  await context.db.transaction().execute(async transaction => {
    // Of several processes that start together, one loads and the others wait here.
    await sql`lock table subjects in exclusive mode`.execute(transaction);
    if (await hasSyllabus(transaction)) {
      return;
    }
    await transaction
      .insertInto('subjects')
      .values(SUBJECT_NAMES.map((name, position) => ({ name, position })))
      .execute();
    for (const [position, chapter] of chapters.entries()) {
      await insertChapter(transaction, chapter, position, remedyDocuments);
    }
  });
}
