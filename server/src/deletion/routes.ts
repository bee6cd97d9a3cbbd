import { deletionRoutes } from '@ankpath/core/contract/deletion';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { approveRequest, denyRequest } from './decisions';
import { createRequest, findLatestOwnRequest, listRequests } from './requests';

export function addDeletionRoutes(router: Router, context: ServerContext): void {
  router.addRoute(deletionRoutes.getOwnRequest, async ({ actor }) => ({
    request: await findLatestOwnRequest(context, actor),
  }));
  router.addRoute(deletionRoutes.createRequest, ({ actor }) => createRequest(context, actor));
  router.addRoute(deletionRoutes.listRequests, ({ actor, input }) =>
    listRequests(context, actor, input),
  );
  router.addRoute(deletionRoutes.approveRequest, ({ actor, params }) =>
    approveRequest(context, actor, params.id),
  );
  router.addRoute(deletionRoutes.denyRequest, ({ actor, params, input }) =>
    denyRequest(context, actor, params.id, input),
  );
}
