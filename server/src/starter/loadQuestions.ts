import { parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { prepareQuestion, type PreparedQuestion } from '../questions/prepareQuestion';
import { insertQuestions } from '../questions/storeQuestions';
import type { StoredChapter } from './loadSyllabus';
import { getStarterKey, type StarterQuestion } from './readContent';
import { storeStarterFigures } from './starterFigures';

async function findLoadedKeys(db: Database, chapter: StoredChapter): Promise<Set<unknown>> {
  const starterKeys = chapter.questions.map(question => getStarterKey(chapter, question.key));
  const rows = await db
    .selectFrom('questionContents')
    .select('starterKey')
    .where('starterKey', 'in', starterKeys)
    .execute();
  return new Set(rows.map(row => row.starterKey));
}

async function prepareStarterQuestion(
  context: ServerContext,
  chapter: StoredChapter,
  question: StarterQuestion,
): Promise<PreparedQuestion> {
  const starterKey = getStarterKey(chapter, question.key);
  try {
    const prepared = await prepareQuestion(context, {
      ...question,
      topicId: chapter.topicIdsByKey.get(question.topic),
      stem: await storeStarterFigures(context, question.stem),
      options: await Promise.all(question.options.map(text => storeStarterFigures(context, text))),
      solution: await storeStarterFigures(context, question.solution),
      answer: parseAnswerKey(question.answer, question.type),
      openForPractice: true,
    });
    return { ...prepared, starterKey };
  } catch (error) {
    throw new Error(`Starter question ${starterKey}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Adds the questions of `chapter` that the database lacks, and returns how many those were. */
export async function loadChapterQuestions(
  context: ServerContext,
  chapter: StoredChapter,
): Promise<number> {
  const { db, clock } = context;
  const loadedKeys = await findLoadedKeys(db, chapter);
  const prepared: PreparedQuestion[] = [];
  for (const question of chapter.questions) {
    if (!loadedKeys.has(getStarterKey(chapter, question.key))) {
      prepared.push(await prepareStarterQuestion(context, chapter, question));
    }
  }
  return db.transaction().execute(async transaction => {
    // A second loader may have added some of them meanwhile. The chapter's row lock orders the two.
    await transaction
      .selectFrom('chapters')
      .select('id')
      .where('id', '=', chapter.id)
      .forNoKeyUpdate()
      .execute();
    const currentKeys = await findLoadedKeys(transaction, chapter);
    const missing = prepared.filter(question => !currentKeys.has(question.starterKey));
    await insertQuestions(
      transaction,
      { authorId: null, campusId: null, createdAt: clock.now() },
      missing,
    );
    return missing.length;
  });
}
