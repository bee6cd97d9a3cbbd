import { statRoutes } from '@ankpath/core/contract/stats';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { getDangerAreas } from './dangerAreas';
import { getStudyOverview } from './overview';
import { getRating, getRatingHistory } from './rating';
import { getSubjectAccuracy } from './subjectAccuracy';
import { getTopicStats } from './topicStats';

export function addStatRoutes(router: Router, context: ServerContext): void {
  router.addRoute(statRoutes.getTopicStats, ({ actor }) => getTopicStats(context, actor.id));
  router.addRoute(statRoutes.getDangerAreas, ({ actor, input }) =>
    getDangerAreas(context, actor, input),
  );
  router.addRoute(statRoutes.getOverview, ({ actor }) => getStudyOverview(context, actor.id));
  router.addRoute(statRoutes.getRating, ({ actor }) => getRating(context, actor.id));
  router.addRoute(statRoutes.getRatingHistory, ({ actor }) => getRatingHistory(context, actor.id));
  router.addRoute(statRoutes.getSubjectAccuracy, ({ actor }) =>
    getSubjectAccuracy(context, actor.id),
  );
}
