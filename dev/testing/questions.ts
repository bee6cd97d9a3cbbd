import type { Stream } from '@ankpath/core/contract/common';
import type { AnswerKey, QuestionInput, QuestionType } from '@ankpath/core/contract/questions';
import type { Topic } from '@ankpath/core/contract/syllabus';
import type { Actor } from '@ankpath/core/rules/access';
import { prepareQuestion } from '@ankpath/server/questions/prepareQuestion';
import { insertQuestions } from '@ankpath/server/questions/storeQuestions';
import { createChapter, createTopic } from '@ankpath/server/syllabus/editSyllabus';
import { generateSuffix } from './accounts';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'context'>;
type Pair<Item> = [Item, Item];
type ChapterOutline = [chapterName: string, ...topicNames: Pair<string>];

export interface TestChapter {
  id: string;
  name: string;
  topics: Pair<Topic>;
}

export interface TestSubject {
  id: string;
  name: string;
  chapters: Pair<TestChapter>;
}

export interface TestSyllabus {
  physics: TestSubject;
  chemistry: TestSubject;
  mathematics: TestSubject;
  biology: TestSubject;
  /** The first topic of physics, which questions get by default. */
  topicId: string;
}

export interface TestQuestion extends QuestionInput {
  id: string;
}

const DEFAULT_KEYS: Record<QuestionType, AnswerKey> = {
  single: 0,
  multi: [0, 2],
  numeric: [{ min: '2.5', max: '2.5' }],
};

const syllabiByContext = new WeakMap<Server['context'], Promise<TestSyllabus>>();

async function insertTestSyllabus({ context }: Server): Promise<TestSyllabus> {
  let subjectCount = 0;

  async function insertSubject(
    name: string,
    streams: Stream[],
    outlines: Pair<ChapterOutline>,
  ): Promise<TestSubject> {
    const { id: subjectId } = await context.db
      .insertInto('subjects')
      .values({ name, position: subjectCount++ })
      // The starter syllabus, if it is loaded, has the same subjects.
      .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
      .returning('id')
      .executeTakeFirstOrThrow();

    async function insertChapter([
      chapterName,
      ...topicNames
    ]: ChapterOutline): Promise<TestChapter> {
      const { id } = await createChapter(context, {
        subjectId,
        name: chapterName,
        classLevel: 11,
        streams,
      });
      const topics: Pair<Topic> = [
        await createTopic(context, { chapterId: id, name: topicNames[0] }),
        await createTopic(context, { chapterId: id, name: topicNames[1] }),
      ];
      return { id, name: chapterName, topics };
    }

    return {
      id: subjectId,
      name,
      chapters: [await insertChapter(outlines[0]), await insertChapter(outlines[1])],
    };
  }

  const physics = await insertSubject(
    'Physics',
    ['JEE', 'NEET', 'MHTCET'],
    [
      ['Rotation', 'Rolling motion', 'Torque'],
      ['Optics', 'Lenses', 'Interference'],
    ],
  );
  const chemistry = await insertSubject(
    'Chemistry',
    ['JEE', 'NEET', 'MHTCET'],
    [
      ['Ionic Equilibrium', 'Buffer solutions', 'Solubility product'],
      ['Reaction Rates', 'Rate laws', 'Activation energy'],
    ],
  );
  const mathematics = await insertSubject(
    'Mathematics',
    ['JEE', 'MHTCET'],
    [
      ['Calculus', 'Definite integrals', 'Limits'],
      ['Algebra', 'Quadratic equations', 'Progressions'],
    ],
  );
  const biology = await insertSubject(
    'Biology',
    ['NEET', 'MHTCET'],
    [
      ['Genetics', 'Mendelian crosses', 'Linkage'],
      ['Ecology', 'Food chains', 'Population growth'],
    ],
  );
  return { physics, chemistry, mathematics, biology, topicId: physics.chapters[0].topics[0].id };
}

/** Four subjects of two chapters of two topics. Repeated calls return the same syllabus. */
export function createTestSyllabus(server: Server): Promise<TestSyllabus> {
  const syllabus = syllabiByContext.get(server.context) ?? insertTestSyllabus(server);
  syllabiByContext.set(server.context, syllabus);
  return syllabus;
}

/** A valid request with a unique stem. */
export async function buildQuestionInput(
  server: Server,
  fields: Partial<QuestionInput> = {},
): Promise<QuestionInput> {
  const type = fields.type ?? 'single';
  return {
    type,
    stem: `What is the value in case ${generateSuffix()}?`,
    options: type === 'numeric' ? [] : ['First', 'Second', 'Third', 'Fourth'],
    answer: DEFAULT_KEYS[type],
    solution: 'It follows from the definition.',
    difficulty: 2,
    mode: 'standard',
    ...fields,
    topicId: fields.topicId ?? (await createTestSyllabus(server)).topicId,
  };
}

export async function createTestQuestions(
  server: Server,
  author: Actor,
  countOrFieldsList: number | Partial<QuestionInput>[],
  sharedFields: Partial<QuestionInput> = {},
): Promise<TestQuestion[]> {
  const { context } = server;
  const fieldsList = Array.isArray(countOrFieldsList)
    ? countOrFieldsList
    : Array.from({ length: countOrFieldsList }, () => ({}));
  const inputs = await Promise.all(
    fieldsList.map(fields => buildQuestionInput(server, { ...sharedFields, ...fields })),
  );
  const prepared = await Promise.all(inputs.map(input => prepareQuestion(context, input)));
  const authorship = {
    authorId: author.id,
    campusId: author.campusId,
    createdAt: context.clock.now(),
  };
  const ids = await insertQuestions(context.db, authorship, prepared);
  return inputs.map((input, index) => ({ ...input, id: ids[index] as string }));
}

export async function createTestQuestion(
  server: Server,
  author: Actor,
  fields: Partial<QuestionInput> = {},
): Promise<TestQuestion> {
  const [question] = await createTestQuestions(server, author, [fields]);
  return question as TestQuestion;
}
