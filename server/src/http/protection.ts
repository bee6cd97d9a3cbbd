import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { OverloadedError } from './errors';

const USER_REQUESTS_PER_MINUTE = 6_000;
/** Applies before sign-in only, when a whole campus shares one address. */
const ADDRESS_REQUESTS_PER_MINUTE = 60_000;
/** About a second of queries. A longer queue would delay saves, which share the pool. */
const MAX_QUEUED_QUERIES = 500;
const OVERLOAD_RETRY_SECONDS = 2;

declare module 'fastify' {
  interface FastifyContextConfig {
    hasPriority?: boolean;
  }
}

/** For the routes that carry a student's answers. Only their own bounded queues refuse them. */
export const PRIORITY_ROUTE_CONFIG: FastifyContextConfig = { rateLimit: false, hasPriority: true };

/** Refuses other requests at once, before any work, while the database pool is far behind. */
export function registerLoadShedding(app: FastifyInstance, pool: Pool): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const isOverloaded =
      pool.waitingCount >= MAX_QUEUED_QUERIES && !request.routeOptions.config.hasPriority;
    done(isOverloaded ? new OverloadedError(OVERLOAD_RETRY_SECONDS) : undefined);
  });
}

/** For replies that are data. Helmet's full set, built anew per reply, is a tenth of a save's CPU. */
export const API_SECURITY_HEADERS = {
  // Siblings and classmates share devices, so no reply may stay in an HTTP cache.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function registerPageSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Charts run CanvasKit, which is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // Cached figures and PDFs are read through object URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Plain HTTP is possible only on loopback, where an upgrade would break every request.
        upgradeInsecureRequests: null,
      },
    },
  });
}

export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    // After authentication, which sets request.actor, and before the body is read.
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.actor?.id ?? request.ip,
    max: request => (request.actor ? USER_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: (_request, { ttl }) => new OverloadedError(Math.ceil(ttl / SECOND_MS)),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
