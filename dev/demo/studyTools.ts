import type { User } from '@ankpath/core/contract/users';
import { addDays, toIndiaDate } from '@ankpath/core/rules/time';
import { createPlan } from '@ankpath/server/coach/createPlan';
import { createModelClient } from '@ankpath/server/coach/modelClient';
import { setTaskDone } from '@ankpath/server/coach/plans';
import type { ServerContext } from '@ankpath/server/context';
import { createPdf } from '@ankpath/server/library/pdfs';
import { getTopicStats } from '@ankpath/server/stats/topicStats';
import { startModelStandIn } from '../modelStandIn/server';
import { generatePdf, type PdfPage } from '../pdf';
import { isDemoLogin } from './answerModel';
import type { DemoPeople } from './people';

const PLAN_CHAPTER_COUNT = 6;
const PLAN_DAY_COUNT = 7;

const HANDOUT_PAGES: PdfPage[] = [
  {
    heading: 'Drawing a free-body diagram',
    lines: [
      '1. Draw one body on its own.',
      '2. Add its weight, straight down.',
      '3. Add a force for each thing that touches it.',
      '4. Put one axis along the acceleration.',
      '5. Write F = ma along each axis.',
    ],
  },
  {
    heading: 'Before you solve',
    lines: [
      'The normal force is not always mg.',
      'Static friction is only as large as it needs to be.',
      'Action and reaction act on different bodies.',
    ],
  },
];

async function addHandout(context: ServerContext, admin: User): Promise<void> {
  const { id: chapterId } = await context.db
    .selectFrom('chapters')
    .select('id')
    .where('name', '=', 'Laws of Motion')
    .executeTakeFirstOrThrow();
  const content = await generatePdf(HANDOUT_PAGES);
  await createPdf(context, admin, { chapterId, title: 'Free-body diagrams' }, [content]);
}

/** A revision plan over the student's danger chapters, with its first task ticked. */
async function addRevisionPlan(context: ServerContext, student: User): Promise<void> {
  const { danger } = await getTopicStats(context, student.id);
  if (danger.length === 0) {
    return;
  }
  const plan = await createPlan(context, student, {
    kind: 'revision',
    chapterIds: [...new Set(danger.map(topic => topic.chapterId))].slice(0, PLAN_CHAPTER_COUNT),
    dailyHours: 2,
    targetDate: addDays(toIndiaDate(context.clock.now()), PLAN_DAY_COUNT),
  });
  const [firstTask] = plan.tasks;
  if (firstTask) {
    await setTaskDone(context, student, firstTask.id, true);
  }
}

export async function addStudyTools(context: ServerContext, people: DemoPeople): Promise<void> {
  await addHandout(context, people.headOffice);
  // A stand-in of its own, so that loading the demo never calls a real model or a failing one.
  const standIn = await startModelStandIn();
  const planContext = { ...context, model: createModelClient(standIn.settings) };
  const students = people.batches.flatMap(batch => batch.students).filter(isDemoLogin);
  await Promise.all(students.map(student => addRevisionPlan(planContext, student)));
  await standIn.stop();
}
