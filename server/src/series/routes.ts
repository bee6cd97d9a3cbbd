import { seriesRoutes } from '@ankpath/core/contract/series';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { createSeries, deleteSeries, updateSeries } from './editSeries';
import { getSeries, listSeries } from './listSeries';
import { getSeriesLeaderboard } from './seriesLeaderboard';
import { getTestLeaderboard } from './testLeaderboard';

export function addSeriesRoutes(router: Router, context: ServerContext): void {
  router.addRoute(seriesRoutes.listSeries, ({ actor }) => listSeries(context, actor));
  router.addRoute(seriesRoutes.getSeries, ({ actor, params }) =>
    getSeries(context, actor, params.id),
  );
  router.addRoute(seriesRoutes.createSeries, ({ input }) => createSeries(context, input));
  router.addRoute(seriesRoutes.updateSeries, ({ params, input }) =>
    updateSeries(context, params.id, input),
  );
  router.addRoute(seriesRoutes.deleteSeries, ({ params }) => deleteSeries(context, params.id));
  router.addRoute(seriesRoutes.getSeriesLeaderboard, ({ actor, params }) =>
    getSeriesLeaderboard(context, actor, params.id),
  );
  router.addRoute(seriesRoutes.getTestLeaderboard, ({ actor, params }) =>
    getTestLeaderboard(context, actor, params.id),
  );
}
