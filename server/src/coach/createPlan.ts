import type { Plan, PlanInput } from '@ankpath/core/contract/plans';
import type { TopicStat } from '@ankpath/core/contract/stats';
import type { Actor } from '@ankpath/core/rules/access';
import {
  buildChapterTasks,
  findWeakTopic,
  scheduleTasks,
  type ChapterOutline,
} from '@ankpath/core/rules/plans';
import { addDays, toIndiaDate } from '@ankpath/core/rules/time';
import { lockStudent } from '../accounts/lockUser';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { getTopicStats } from '../stats/topicStats';
import { callModel } from './callModel';
import { buildPlanRequest, parsePlanReply } from './planPrompt';
import { readPlan, archivePlan } from './plans';
import { computeMasteryPercent, toTopicFigure } from './studyFigures';

interface ChosenChapter {
  id: string;
  name: string;
  subject: string;
  masteryPercent: number | null;
  weakTopic: TopicStat | undefined;
}

/** In syllabus order. */
async function getChosenChapters(
  context: ServerContext,
  studentId: string,
  chapterIds: string[],
): Promise<ChosenChapter[]> {
  const chapters = await context.db
    .selectFrom('chapters')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .select(['chapters.id', 'chapters.name', 'subjects.name as subject'])
    .where('chapters.id', 'in', chapterIds)
    .orderBy('subjects.position')
    .orderBy('classLevel')
    .orderBy('chapters.position')
    .execute();
  if (chapters.length < chapterIds.length) {
    throw new InvalidInputError('One of these chapters was not found.', 'chapterIds');
  }
  const topicStats = await getTopicStats(context, studentId);
  return chapters.map(chapter => {
    const topics = topicStats.items.filter(topic => topic.chapterId === chapter.id);
    return {
      ...chapter,
      masteryPercent: computeMasteryPercent(topics),
      weakTopic: findWeakTopic(topics),
    };
  });
}

/** The chosen chapters in the model's order, with its task texts. */
async function generateOutline(
  context: ServerContext,
  student: Actor,
  { kind, chapterIds }: PlanInput,
): Promise<ChapterOutline[]> {
  const chapters = await getChosenChapters(context, student.id, chapterIds);
  const entries = await callModel(context, {
    request: buildPlanRequest({
      kind,
      stream: student.stream,
      chapters: chapters.map(({ subject, name, masteryPercent, weakTopic }, index) => ({
        number: index + 1,
        subject,
        name,
        masteryPercent,
        weakTopic: weakTopic ? toTopicFigure(weakTopic) : null,
      })),
    }),
    parseReply: text => parsePlanReply(text, chapters.length),
    failureMessage: 'Plan service busy, try again',
  });
  return entries.map(({ number, ...texts }) => {
    // parsePlanReply has checked the range of `number`.
    const { id, weakTopic } = chapters[number - 1] as ChosenChapter;
    return { chapterId: id, weakTopicId: weakTopic?.topicId ?? null, texts };
  });
}

/** Nothing is written until the model's reply is valid, so a failure keeps the current plan. */
export async function createPlan(
  context: ServerContext,
  student: Actor,
  input: PlanInput,
): Promise<Plan> {
  const { kind, dailyHours, targetDate } = input;
  if (targetDate !== undefined && targetDate < toIndiaDate(context.clock.now())) {
    throw new InvalidInputError('Choose today or a later date.', 'targetDate');
  }
  const outline = await generateOutline(context, student, input);
  const tasks = scheduleTasks(
    outline.flatMap(chapter => buildChapterTasks(kind, chapter)),
    dailyHours,
  );

  return context.db.transaction().execute(async transaction => {
    await lockStudent(transaction, student.id);
    const now = context.clock.now();
    await archivePlan(transaction, { studentId: student.id, kind }, now);
    const plan = await transaction
      .insertInto('plans')
      .values({ studentId: student.id, kind, dailyHours, targetDate, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const taskRows = tasks.map((task, position) => ({
      ...task,
      position,
      planId: plan.id,
      dueDate: addDays(toIndiaDate(now), task.day - 1),
    }));
    await transaction.insertInto('planTasks').values(taskRows).execute();
    return readPlan(transaction, plan);
  });
}
