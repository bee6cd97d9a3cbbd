import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { registerPageSecurityHeaders } from './protection';

export async function serveBrowserApp(app: FastifyInstance, directory: string): Promise<void> {
  await registerPageSecurityHeaders(app);
  await app.register(fastifyStatic, {
    root: directory,
    prefix: '/app',
    redirect: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const hasContentHash = path.includes(`${sep}assets${sep}`);
      response.setHeader(
        'cache-control',
        hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
}
