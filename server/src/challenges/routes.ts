import { challengeRoutes } from '@ankpath/core/contract/challenges';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { decideGroup } from './decisions';
import { countOpenGroups, getGroup, listGroupReasons, listGroups } from './listGroups';
import { listOwnChallenges } from './ownChallenges';
import { raiseChallenge } from './raiseChallenge';

export function addChallengeRoutes(router: Router, context: ServerContext): void {
  router.addRoute(challengeRoutes.raiseChallenge, ({ actor, input }) =>
    raiseChallenge(context, actor, input),
  );
  router.addRoute(challengeRoutes.listOwnChallenges, ({ actor, input }) =>
    listOwnChallenges(context, actor, input),
  );
  router.addRoute(challengeRoutes.listGroups, ({ actor, input }) =>
    listGroups(context, actor, input),
  );
  router.addRoute(challengeRoutes.countOpenGroups, ({ actor }) => countOpenGroups(context, actor));
  router.addRoute(challengeRoutes.getGroup, ({ actor, params }) =>
    getGroup(context, actor, params.id),
  );
  router.addRoute(challengeRoutes.listGroupReasons, ({ actor, params, input }) =>
    listGroupReasons(context, actor, params.id, input),
  );
  router.addRoute(challengeRoutes.decideGroup, ({ actor, params, input }) =>
    decideGroup(context, actor, params.id, input),
  );
}
