import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { Figure } from '@ankpath/core/contract/figures';
import sharp, { type OutputInfo } from 'sharp';
import type { ServerContext } from '../context';
import { InvalidInputError, NotFoundError } from '../http/errors';

export const FIGURE_MEDIA_TYPE = 'image/webp';

const ACCEPTED_FORMATS = ['png', 'jpeg', 'webp'];
const MAX_INPUT_MEGAPIXELS = 64;
const MAX_SIDE_PIXELS = 1280;

function getFileKey(sourceHash: string): string {
  return `figure-${sourceHash}.webp`;
}

/** Re-encoding drops metadata, such as a photograph's location, and anything hidden in the file. */
async function encodeFigure(source: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  const invalidImageError = new InvalidInputError(
    `Choose a PNG, JPEG or WebP picture of up to ${MAX_INPUT_MEGAPIXELS} megapixels.`,
    'file',
  );
  try {
    const image = sharp(source, { autoOrient: true, limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6 });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) {
      throw invalidImageError;
    }
    return await image
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp({ preset: 'drawing' })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw invalidImageError;
  }
}

/** Storing the same bytes again returns the same figure. */
export async function storeFigure({ db, files }: ServerContext, source: Buffer): Promise<Figure> {
  const { data, info } = await encodeFigure(source);
  const sourceHash = createHash('sha256').update(source).digest('hex');
  await files.writeFile(getFileKey(sourceHash), data);
  return db
    .insertInto('figures')
    .values({ sourceHash, width: info.width, height: info.height })
    .onConflict(conflict => conflict.column('sourceHash').doUpdateSet({ sourceHash }))
    .returning(['id', 'width', 'height'])
    .executeTakeFirstOrThrow();
}

/** A figure's ID is random and appears only in text that its reader may see. */
export async function readFigure(
  { db, files }: ServerContext,
  figureId: string,
): Promise<Readable> {
  const { sourceHash } = await db
    .selectFrom('figures')
    .select('sourceHash')
    .where('id', '=', figureId)
    .executeTakeFirstOrThrow(() => new NotFoundError('figure'));
  return files.readFile(getFileKey(sourceHash));
}
