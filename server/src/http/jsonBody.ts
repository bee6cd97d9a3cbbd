import type { FastifyInstance } from 'fastify';

export function registerJsonParser(app: FastifyInstance): void {
  // By default a `__proto__` key refuses the whole body, which would block a save's other answers.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    // Many HTTP clients send this content type on every request, also on those with no body.
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
