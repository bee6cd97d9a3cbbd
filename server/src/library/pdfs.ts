import { randomUUID } from 'node:crypto';
import type { Material, MaterialInput } from '@ankpath/core/contract/library';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { assertChapterAcceptsMaterial, getPdfFileKey, insertMaterial } from './materials';

/** Scanners and signing tools pad their files, so each marker is sought within this many bytes. */
const HEADER_WINDOW_BYTES = 1024;
const TRAILER_WINDOW_BYTES = 4096;

interface FileSample {
  head: Buffer;
  tail: Buffer;
  sizeBytes: number;
}

function extendSample({ head, tail, sizeBytes }: FileSample, chunk: Buffer): FileSample {
  return {
    head: Buffer.concat([head, chunk.subarray(0, HEADER_WINDOW_BYTES - head.length)]),
    tail: (chunk.length < TRAILER_WINDOW_BYTES ? Buffer.concat([tail, chunk]) : chunk).subarray(
      -TRAILER_WINDOW_BYTES,
    ),
    sizeBytes: sizeBytes + chunk.length,
  };
}

function assertCompletePdf({ head, tail }: FileSample): void {
  if (!head.includes('%PDF-')) {
    throw new InvalidInputError('This file is not a PDF. Save it as a PDF and try again.', 'file');
  }
  if (!tail.includes('%%EOF')) {
    throw new InvalidInputError('This PDF is incomplete. Save or download it again.', 'file');
  }
}

/** Streams `content` to the file store. A refused or interrupted upload stores nothing. */
export async function createPdf(
  { db, files }: ServerContext,
  admin: Actor,
  input: MaterialInput,
  content: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<Material> {
  await assertChapterAcceptsMaterial(db, input.chapterId);
  let sample: FileSample = { head: Buffer.alloc(0), tail: Buffer.alloc(0), sizeBytes: 0 };

  async function* readValidatedChunks(): AsyncIterable<Buffer> {
    for await (const chunk of content) {
      sample = extendSample(sample, chunk);
      yield chunk;
    }
    // After the last chunk, because clients report a reply in mid-upload as a lost connection.
    assertCompletePdf(sample);
  }

  const id = randomUUID();
  await files.writeFile(getPdfFileKey(id), readValidatedChunks());
  return insertMaterial(db, {
    ...input,
    id,
    kind: 'pdf',
    sizeBytes: sample.sizeBytes,
    uploadedBy: admin.id,
  });
}
