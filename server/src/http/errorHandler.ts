import type { ErrorReply } from '@ankpath/core/contract/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnstorableTextError } from '../database/errors';
import { HttpError, InvalidInputError } from './errors';

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (isUnstorableTextError(error)) {
    return new InvalidInputError('The text contains a hidden control character. Retype it.');
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', 'This is too large to send.');
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'bad_request', 'The request could not be read.');
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function sendErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = toHttpError(error);
  if (statusCode === 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  const body: ErrorReply = { code, message, field: details.field };
  reply.status(statusCode).send(body);
}
