import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { createCorrection, listCorrections, previewCorrection } from './corrections';
import { decideHeldAnswers, listLateSubmits } from './heldAnswers';

export function addScoringRoutes(router: Router, context: ServerContext): void {
  router.addRoute(attemptRoutes.listLateSubmits, ({ actor, params, input }) =>
    listLateSubmits(context, actor, params.id, input),
  );
  router.addRoute(attemptRoutes.decideHeldAnswers, ({ actor, params, input }) =>
    decideHeldAnswers(context, actor, params.id, input),
  );
  router.addRoute(correctionRoutes.listCorrections, ({ actor, params }) =>
    listCorrections(context, actor, params.id),
  );
  router.addRoute(correctionRoutes.previewCorrection, ({ actor, params, input }) =>
    previewCorrection(context, actor, params.id, input),
  );
  router.addRoute(correctionRoutes.createCorrection, ({ actor, params, input }) =>
    createCorrection(context, actor, params.id, input),
  );
}
