import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import { userRoutes } from '@ankpath/core/contract/users';
import type { ServerContext } from '../context';
import { getBearerToken, type Router } from '../http/router';
import { createBatch, listBatches } from './batches';
import { createCampus, listCampuses } from './campuses';
import { loginUser } from './login';
import { deleteSession } from './sessions';
import { getUser } from './userQueries';
import { createUser } from './users';

export function addAccountRoutes(router: Router, context: ServerContext): void {
  router.addRoute(authRoutes.login, ({ input }) => loginUser(context, input));
  router.addRoute(authRoutes.logout, async ({ request }) => {
    await deleteSession(context.db, getBearerToken(request));
    return {};
  });
  router.addRoute(authRoutes.getCurrentUser, ({ actor }) => getUser(context.db, actor.id));

  router.addRoute(campusRoutes.listCampuses, ({ actor }) => listCampuses(context, actor));
  router.addRoute(campusRoutes.createCampus, ({ actor, input }) =>
    createCampus(context, actor, input),
  );
  router.addRoute(campusRoutes.listBatches, ({ actor }) => listBatches(context, actor));
  router.addRoute(campusRoutes.createBatch, ({ actor, input }) =>
    createBatch(context, actor, input),
  );

  router.addRoute(userRoutes.createUser, ({ actor, input }) => createUser(context, actor, input));
}
