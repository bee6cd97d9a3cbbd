import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { planRoutes } from '@ankpath/core/contract/plans';
import { HOUR_MS } from '@ankpath/core/rules/time';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { createPlan } from './createPlan';
import { getMentorStatus, listMessages } from './mentorHistory';
import { endPlan, listPlans, setTaskDone } from './plans';
import { sendMessage } from './sendMessage';

// Per student and process. They bound the model calls that the daily limit does not count.
const PLAN_RATE_LIMIT = { max: 60, timeWindow: HOUR_MS };
const MESSAGE_RATE_LIMIT = { max: 300, timeWindow: HOUR_MS };

export function addCoachRoutes(router: Router, context: ServerContext): void {
  router.addRoute(planRoutes.listPlans, ({ actor }) => listPlans(context, actor));
  router.addRoute(planRoutes.createPlan, ({ actor, input }) => createPlan(context, actor, input), {
    config: { rateLimit: PLAN_RATE_LIMIT },
  });
  router.addRoute(planRoutes.endPlan, async ({ actor, params }) => {
    await endPlan(context, actor, params.id);
    return {};
  });
  router.addRoute(planRoutes.updateTask, async ({ actor, params, input }) => {
    await setTaskDone(context, actor, params.id, input.done);
    return {};
  });

  router.addRoute(mentorRoutes.getStatus, ({ actor }) => getMentorStatus(context, actor));
  router.addRoute(mentorRoutes.listMessages, ({ actor, input }) =>
    listMessages(context, actor, input),
  );
  router.addRoute(
    mentorRoutes.sendMessage,
    ({ actor, input }) => sendMessage(context, actor, input),
    { config: { rateLimit: MESSAGE_RATE_LIMIT } },
  );
}
