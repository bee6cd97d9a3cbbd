import type { FastifyRequest } from 'fastify';
import { HttpError, InvalidInputError } from './errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface UploadedFile {
  /** User input. */
  fileName: string;
  content: Buffer;
}

/** Reads the file of a multipart request into memory, and refuses one over `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<UploadedFile> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part) {
      return { fileName: part.filename, content: await part.toBuffer() };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = `The file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB.`;
      throw new HttpError(413, 'too_large', message, { field: 'file' });
    }
  }
  throw new InvalidInputError('No complete file arrived. Choose the file again.', 'file');
}
