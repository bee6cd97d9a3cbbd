import { SERVER_TIME_HEADER, type Route } from '@ankpath/core/contract/route';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { authenticateSession } from './accounts/sessions';
import type { ServerContext } from './context';
import { serveBrowserApp } from './http/browserApp';
import { sendErrorReply } from './http/errorHandler';
import { NotFoundError } from './http/errors';
import { registerJsonParser } from './http/jsonBody';
import { API_SECURITY_HEADERS, registerLoadShedding, registerRateLimit } from './http/protection';
import { createRouter } from './http/router';
import { addAllRoutes } from './routes';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** Up to this size, which covers a submit's reply, a stream costs more than the compression. */
const MAX_SYNC_COMPRESSION_BYTES = 32 * 1024;
/** Long enough for the largest upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

export interface AppOptions {
  tls?: { cert: Buffer; key: Buffer };
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  browserBuildDirectory?: string;
}

export interface App {
  http: FastifyInstance;
  routes: Route[];
}

export async function createApp(context: ServerContext, options: AppOptions = {}): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const http: FastifyInstance = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so none needs a logger of its own.
    childLoggerFactory: logger => logger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    https: options.tls ?? null,
  });
  registerJsonParser(http);
  http.setErrorHandler(sendErrorReply);
  http.setNotFoundHandler(() => {
    throw new NotFoundError('address');
  });

  const routes: Route[] = [];
  await http.register(async api => {
    api.addHook('onSend', (_request, reply, payload, done) => {
      reply.header(SERVER_TIME_HEADER, context.clock.now().getTime());
      reply.headers(API_SECURITY_HEADERS);
      done(null, payload);
    });
    registerLoadShedding(api, context.pool);
    await registerRateLimit(api);
    await api.register(compress, {
      encodings: ['br', 'gzip'],
      globalDecompression: false,
      syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    });
    await api.register(multipart, { limits: { files: 1, fields: 10 } });
    const router = createRouter(api, token => authenticateSession(context, token));
    addAllRoutes(router, context);
    routes.push(...router.routes);
  });

  const { browserBuildDirectory } = options;
  if (browserBuildDirectory) {
    await http.register(pages => serveBrowserApp(pages, browserBuildDirectory));
  }
  return { http, routes };
}
