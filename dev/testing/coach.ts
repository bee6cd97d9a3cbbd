import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@ankpath/core/contract/mentor';
import { planRoutes, type Plan, type PlanInput } from '@ankpath/core/contract/plans';
import { createModelClient } from '@ankpath/server/coach/modelClient';
import { startModelStandIn, type ModelStandIn } from '../modelStandIn/server';
import type { TestUser } from './accounts';
import { createTestSyllabus } from './questions';
import type { TestServer } from './testServer';

/** Starts a stand-in and points the server's real model client at it. */
export async function attachModelStandIn(server: TestServer): Promise<ModelStandIn> {
  const standIn = await startModelStandIn();
  server.context.model = createModelClient(standIn.settings);
  return standIn;
}

/** Defaults to a backlog plan of both physics chapters, at 2 hours a day. */
export async function buildPlanInput(
  server: TestServer,
  fields: Partial<PlanInput> = {},
): Promise<PlanInput> {
  const { physics } = await createTestSyllabus(server);
  const chapterIds = physics.chapters.map(chapter => chapter.id);
  return { kind: 'backlog', chapterIds, dailyHours: 2, ...fields };
}

export async function createTestPlan(
  server: TestServer,
  student: TestUser,
  fields?: Partial<PlanInput>,
): Promise<Plan> {
  return student.call(planRoutes.createPlan, { input: await buildPlanInput(server, fields) });
}

export function buildMessage(text: string = 'What should I study next?'): MessageInput {
  return { id: randomUUID(), text };
}
