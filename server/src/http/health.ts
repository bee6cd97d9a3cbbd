import { systemRoutes } from '@ankpath/core/contract/system';
import type { ServerContext } from '../context';
import type { Router } from './router';

export function addHealthRoute(router: Router, context: ServerContext): void {
  router.addRoute(systemRoutes.getHealth, async () => {
    await context.pool.query('select 1');
    return { status: 'ready' as const };
  });
}
