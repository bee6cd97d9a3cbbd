import { setImmediate } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import { InvalidFileError } from './sheet';

const MAX_UNPACKED_MEGABYTES = 40;
const MAX_PART_COUNT = 500;
/** Deflate expands at most 1,032 times, so one chunk overshoots the limit by at most 4 MB. */
const CHUNK_BYTES = 4096;

/** Returns a workbook's XML parts by path. It counts real bytes, since declared sizes can be false. */
export async function unpackWorkbook(content: Buffer): Promise<Map<string, string>> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;

  const unzip = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(content.subarray(offset, end), end >= content.length);
    if (
      unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024 ||
      chunksByPath.size > MAX_PART_COUNT
    ) {
      throw new InvalidFileError(
        `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB or ${MAX_PART_COUNT} parts. Copy the list into a new workbook.`,
      );
    }
    await setImmediate();
  }
  return new Map(
    [...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks).toString()]),
  );
}
