import { paperRoutes } from '@ankpath/core/contract/papers';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { fillPaper } from './fillPaper';
import { listSelectedQuestions } from './selectedQuestions';
import { findReplacement } from './swapQuestion';

export function addPaperRoutes(router: Router, context: ServerContext): void {
  router.addRoute(paperRoutes.listSelectedQuestions, ({ actor, input }) =>
    listSelectedQuestions(context, actor, input),
  );
  router.addRoute(paperRoutes.fillPaper, ({ actor, input }) => fillPaper(context, actor, input));
  router.addRoute(paperRoutes.swapQuestion, ({ actor, input }) =>
    findReplacement(context, actor, input),
  );
}
