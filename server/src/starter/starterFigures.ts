import { join } from 'node:path';
import { FIGURE_URL_PREFIX } from '@ankpath/core/contract/figures';
import sharp from 'sharp';
import type { ServerContext } from '../context';
import { storeFigure } from '../figures/figures';
import { CONTENT_DIRECTORY } from '../paths';

export const FIGURE_REFERENCE = /\.\.\/figures\/([\w-]+\.svg)/g;

/** Twice the drawn size, so that lines stay sharp on a phone's screen and when zoomed. */
const RENDER_DPI = 144;

async function measureTextWidth(text: string): Promise<number> {
  return (await sharp({ text: { text, font: 'sans-serif' } }).metadata()).width;
}

/** With no font installed, every character of a label would be drawn as the same empty box. */
async function assertFontInstalled(): Promise<void> {
  if ((await measureTextWidth('iii')) === (await measureTextWidth('WWW'))) {
    throw new Error('The starter figures need a sans-serif font. Install fonts-liberation.');
  }
}

/** Stores the SVG files that `text` refers to, and returns `text` with their figure URLs. */
export async function storeStarterFigures(context: ServerContext, text: string): Promise<string> {
  let result = text;
  for (const [reference, fileName = ''] of text.matchAll(FIGURE_REFERENCE)) {
    await assertFontInstalled();
    const path = join(CONTENT_DIRECTORY, 'figures', fileName);
    const png = await sharp(path, { density: RENDER_DPI }).png().toBuffer();
    const figure = await storeFigure(context, png);
    result = result.replace(reference, FIGURE_URL_PREFIX + figure.id);
  }
  return result;
}
