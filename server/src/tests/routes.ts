import { testRoutes } from '@ankpath/core/contract/tests';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { copyTest, createTest, deleteTest, updateTest } from './drafts';
import { getBriefing, listTests } from './listTests';
import { previewTest } from './preview';
import { publishTest } from './publish';
import { getTest } from './testQueries';

export function addTestRoutes(router: Router, context: ServerContext): void {
  router.addRoute(testRoutes.listTests, ({ actor, input }) => listTests(context, actor, input));
  router.addRoute(testRoutes.getBriefing, ({ actor, params }) =>
    getBriefing(context, actor, params.id),
  );
  router.addRoute(testRoutes.getTest, ({ actor, params }) =>
    getTest(context.db, actor, params.id, context.clock.now()),
  );
  router.addRoute(testRoutes.previewTest, ({ actor, params }) =>
    previewTest(context, actor, params.id),
  );
  router.addRoute(testRoutes.createTest, ({ actor, input }) => createTest(context, actor, input));
  router.addRoute(testRoutes.updateTest, ({ actor, params, input }) =>
    updateTest(context, actor, params.id, input),
  );
  router.addRoute(testRoutes.publishTest, ({ actor, params }) =>
    publishTest(context, actor, params.id),
  );
  router.addRoute(testRoutes.copyTest, ({ actor, params }) => copyTest(context, actor, params.id));
  router.addRoute(testRoutes.deleteTest, async ({ actor, params }) => {
    await deleteTest(context, actor, params.id);
    return {};
  });
}
