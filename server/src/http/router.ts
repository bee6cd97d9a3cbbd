import { UUID_PATTERN, type Role } from '@ankpath/core/contract/common';
import {
  hasQueryInput,
  type Access,
  type PathParams,
  type Route,
} from '@ankpath/core/contract/route';
import type { Actor } from '@ankpath/core/rules/access';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { ForbiddenError, NotFoundError } from './errors';
import { validateInput } from './validation';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

interface RouteCall<Path extends string, Input, Allowed extends Access> {
  actor: Allowed extends 'public' ? null : Actor;
  params: PathParams<Path>;
  input: Input;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Router {
  /** A handler returns the reply's JSON, or `reply.send(...)` for bytes and streams. */
  addRoute<Path extends string, Input, Reply, Allowed extends Access>(
    route: Route<Path, Input, Reply, Allowed>,
    handler: (call: RouteCall<Path, Input, Allowed>) => Promise<NoInfer<Reply> | FastifyReply>,
    options?: Pick<RouteShorthandOptions, 'config' | 'compress' | 'bodyLimit' | 'exposeHeadRoute'>,
  ): void;
  /** Every route added so far. */
  readonly routes: Route[];
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Routes are added only from their contract, so none can lack a role check or validation. */
export function createRouter(
  app: FastifyInstance,
  authenticateToken: (token: string) => Promise<Actor>,
): Router {
  async function authorizeRequest(request: FastifyRequest, roles: readonly Role[]): Promise<void> {
    request.actor = await authenticateToken(getBearerToken(request));
    if (!roles.includes(request.actor.role)) {
      throw new ForbiddenError();
    }
  }

  app.decorateRequest('actor', null);
  const routes: Route[] = [];
  return {
    routes,
    addRoute(route, handler, options) {
      const access: Access = route.access;
      routes.push(route);
      app.route({
        ...options,
        method: route.method,
        url: route.path,
        // onRequest runs before the body is read, so a stranger's body is never parsed.
        onRequest: access === 'public' ? [] : [request => authorizeRequest(request, access)],
        async handler(request, reply) {
          const params = request.params as Record<string, string>;
          if (!Object.values(params).every(value => UUID_PATTERN.test(value))) {
            throw new NotFoundError('item');
          }
          const rawInput = hasQueryInput(route) ? request.query : request.body;
          const input = route.input && validateInput(route.input, rawInput);
          const call = { actor: request.actor, params, input, request, reply };
          return handler(call as Parameters<typeof handler>[0]);
        },
      });
    },
  };
}
