import { authRoutes } from '@ankpath/core/contract/auth';
import { campusRoutes } from '@ankpath/core/contract/campuses';
import { userRoutes } from '@ankpath/core/contract/users';
import type { ServerContext } from '../context';
import { getBearerToken, type Router } from '../http/router';
import { assignBatches } from './assignBatches';
import { createBatch, listBatches, updateBatch } from './batches';
import { createCampus, listCampuses, updateCampus } from './campuses';
import { getManagedUser, listUsers } from './listUsers';
import { loginUser } from './login';
import { changePassword, updatePreferences } from './profile';
import { deleteSession } from './sessions';
import { resetPassword, updateUser } from './updateUser';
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
  router.addRoute(campusRoutes.updateCampus, ({ actor, params, input }) =>
    updateCampus(context, actor, params.id, input),
  );
  router.addRoute(campusRoutes.listBatches, ({ actor }) => listBatches(context, actor));
  router.addRoute(campusRoutes.createBatch, ({ actor, input }) =>
    createBatch(context, actor, input),
  );
  router.addRoute(campusRoutes.updateBatch, ({ actor, params, input }) =>
    updateBatch(context, actor, params.id, input),
  );

  router.addRoute(userRoutes.listUsers, ({ actor, input }) => listUsers(context, actor, input));
  router.addRoute(userRoutes.getUser, ({ actor, params }) =>
    getManagedUser(context.db, actor, params.id),
  );
  router.addRoute(userRoutes.createUser, ({ actor, input }) => createUser(context, actor, input));
  router.addRoute(userRoutes.updateUser, ({ actor, params, input }) =>
    updateUser(context, actor, params.id, input),
  );
  router.addRoute(userRoutes.resetPassword, ({ actor, params }) =>
    resetPassword(context, actor, params.id),
  );
  router.addRoute(userRoutes.assignBatches, ({ actor, input }) =>
    assignBatches(context, actor, input),
  );
  router.addRoute(userRoutes.updatePreferences, ({ actor, input }) =>
    updatePreferences(context, actor, input),
  );
  router.addRoute(userRoutes.changePassword, ({ actor, input, request }) =>
    changePassword(context, actor, getBearerToken(request), input),
  );
}
