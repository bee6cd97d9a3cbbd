import type { FastifyRequest } from 'fastify';
import { HttpError, InvalidInputError } from './errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function createTooLargeError(maxBytes: number): HttpError {
  const message = `The file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB.`;
  return new HttpError(413, 'too_large', message, { field: 'file' });
}

function createIncompleteFileError(): HttpError {
  return new InvalidInputError('No complete file arrived. Choose the file again.', 'file');
}

/** Reads the file of a multipart request into memory, and refuses one over `maxBytes`. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part) {
      return await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createTooLargeError(maxBytes);
    }
  }
  throw createIncompleteFileError();
}

/** Yields the file of a multipart request, then throws if it was cut off or over `maxBytes`. */
export async function* streamUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): AsyncIterable<Buffer> {
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
  if (!part) {
    throw createIncompleteFileError();
  }
  try {
    yield* part.file;
  } catch {
    throw createIncompleteFileError();
  }
  if (part.file.truncated) {
    throw createTooLargeError(maxBytes);
  }
}
