import { figureRoutes, MAX_FIGURE_BYTES } from '@ankpath/core/contract/figures';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';
import { FIGURE_MEDIA_TYPE, readFigure, storeFigure } from './figures';

export function addFigureRoutes(router: Router, context: ServerContext): void {
  router.addRoute(figureRoutes.uploadFigure, async ({ request }) => {
    const content = await readUploadedFile(request, MAX_FIGURE_BYTES);
    return storeFigure(context, content);
  });
  router.addRoute(figureRoutes.getFigure, async ({ params, reply }) => {
    const content = await readFigure(context, params.id);
    return reply.type(FIGURE_MEDIA_TYPE).send(content);
  });
}
