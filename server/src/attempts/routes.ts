import { attemptRoutes } from '@ankpath/core/contract/attempts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { PRIORITY_ROUTE_CONFIG } from '../http/protection';
import type { Router } from '../http/router';
import { getEncodedPaper, type EncodedPaper } from '../tests/paperContent';
import { getOwnAttemptHeader } from './attemptHeader';
import { getOwnAttempt } from './ownAttempt';
import { saveAnswers } from './saveAnswers';
import { startAttempt } from './startAttempt';
import { submitAttempt } from './submitAttempt';

function sendPaper(
  request: FastifyRequest,
  reply: FastifyReply,
  paper: EncodedPaper,
): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(paper.gzipped)
    : reply.send(paper.plain);
}

export function addAttemptRoutes(router: Router, context: ServerContext): void {
  router.addRoute(attemptRoutes.startAttempt, ({ actor, input }) =>
    startAttempt(context, actor, input.testId),
  );
  router.addRoute(attemptRoutes.getAttempt, async ({ actor, params }) => {
    const { attempt } = await getOwnAttempt(context, actor, params.id);
    return attempt;
  });
  router.addRoute(
    attemptRoutes.getPaper,
    async ({ actor, params, request, reply }) => {
      const { testId } = await getOwnAttemptHeader(context, actor, params.id);
      return sendPaper(request, reply, await getEncodedPaper(context.db, testId));
    },
    { compress: false },
  );
  router.addRoute(
    attemptRoutes.saveAnswers,
    ({ actor, params, input }) => saveAnswers(context, actor, params.id, input),
    { compress: false, config: PRIORITY_ROUTE_CONFIG },
  );
  router.addRoute(
    attemptRoutes.submitAttempt,
    ({ actor, params, input }) => submitAttempt(context, actor, params.id, input),
    { config: PRIORITY_ROUTE_CONFIG },
  );
}
