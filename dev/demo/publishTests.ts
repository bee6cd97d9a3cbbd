import type { Batch } from '@ankpath/core/contract/campuses';
import type { Stream } from '@ankpath/core/contract/common';
import type { FillInput } from '@ankpath/core/contract/papers';
import { QUESTION_TYPES, type QuestionMode } from '@ankpath/core/contract/questions';
import type { Subject } from '@ankpath/core/contract/syllabus';
import type { Test, TestInput } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import type { PaperPattern } from '@ankpath/core/rules/patterns';
import { getExamPaceSec } from '@ankpath/core/rules/practice';
import type { ServerContext } from '@ankpath/server/context';
import { fillPaper } from '@ankpath/server/papers/fillPaper';
import { getSyllabus } from '@ankpath/server/syllabus/syllabus';
import { createTest } from '@ankpath/server/tests/drafts';
import { publishTest } from '@ankpath/server/tests/publish';

const DIFFICULTY_MIX = { easy: 40, medium: 35, hard: 25 };

const QUESTION_MODES: Record<Stream, QuestionMode[]> = {
  JEE: ['standard'],
  NEET: ['standard'],
  MHTCET: ['mhtcet', 'standard'],
  Foundation: ['foundation'],
};

/** The starter chapters with enough questions for a topic to enter the danger list and leave it. */
const FOCUS_CHAPTER_PATTERN =
  /Rotational Motion|Current Electricity|^Equilibrium|Chemical Bonding|^Integrals|Conic Sections|Inheritance/;

type Schedule = Pick<TestInput, 'title' | 'startAt' | 'endAt' | 'solutions' | 'seriesId'>;

async function selectQuestionIds(
  context: ServerContext,
  author: Actor,
  input: Pick<FillInput, 'quotas' | 'chapterIds' | 'modes'>,
): Promise<string[]> {
  const reply = await fillPaper(context, author, {
    ...input,
    questionIds: [],
    difficultyMix: DIFFICULTY_MIX,
  });
  return reply.addedQuestionIds;
}

async function getStreamSubjects(
  context: ServerContext,
  author: Actor,
  stream: Stream,
): Promise<Subject[]> {
  const { subjects } = await getSyllabus(context, author);
  return subjects
    .filter(subject => subject.streams.includes(stream))
    .map(subject => ({
      ...subject,
      chapters: subject.chapters.filter(chapter => chapter.streams.includes(stream)),
    }));
}

async function createPublishedTest(
  context: ServerContext,
  author: Actor,
  input: TestInput,
): Promise<Test> {
  const draft = await createTest(context, author, input);
  return publishTest(context, author, draft.id);
}

export async function publishCollegeTest(
  context: ServerContext,
  teacher: Actor,
  { id: batchId, stream }: Batch,
  { questionsPerSubject, ...schedule }: Schedule & { questionsPerSubject: number },
): Promise<Test> {
  const subjects = await getStreamSubjects(context, teacher, stream);
  const chapters = subjects
    .flatMap(subject => subject.chapters)
    .filter(chapter => stream === 'Foundation' || FOCUS_CHAPTER_PATTERN.test(chapter.name));
  const numericCount = stream === 'JEE' ? 1 : 0;
  const questionIds = await selectQuestionIds(context, teacher, {
    quotas: subjects.flatMap(({ id: subjectId }) => [
      { subjectId, type: 'single', count: questionsPerSubject - numericCount },
      { subjectId, type: 'numeric', count: numericCount },
    ]),
    chapterIds: chapters.map(chapter => chapter.id),
    modes: QUESTION_MODES[stream],
  });
  return createPublishedTest(context, teacher, {
    ...schedule,
    scope: 'college',
    batchIds: [batchId],
    durationMin: Math.ceil((questionIds.length * getExamPaceSec(stream)) / 60 / 5) * 5,
    correctMarks: 4,
    wrongMarks: -1,
    questionIds,
  });
}

export async function publishNationalMock(
  context: ServerContext,
  headOffice: Actor,
  { stream, questionCounts, ...settings }: PaperPattern,
  schedule: Schedule,
): Promise<Test> {
  const subjects = await getStreamSubjects(context, headOffice, stream);
  const questionIds = await selectQuestionIds(context, headOffice, {
    quotas: subjects.flatMap(({ id: subjectId, name }) =>
      QUESTION_TYPES.map(type => ({ subjectId, type, count: questionCounts[name]?.[type] ?? 0 })),
    ),
    chapterIds: subjects.flatMap(subject => subject.chapters).map(chapter => chapter.id),
    modes: QUESTION_MODES[stream],
  });
  return createPublishedTest(context, headOffice, {
    ...schedule,
    ...settings,
    scope: 'national',
    batchIds: [],
    questionIds,
  });
}
