import type { FormulaPiece, GlyphTable } from '@ankpath/core/contract/richText';

export interface FormulaLayer {
  scale: number;
  path: string;
}

/**
 * Joins the glyphs of each size into one path, so that a formula needs two or three native views
 * and not one for each glyph. Glyph paths are relative, so a move command positions each.
 */
export function buildFormulaLayers(piece: FormulaPiece, glyphs: GlyphTable): FormulaLayer[] {
  const pathsByScale = new Map<number, string>();
  for (const [glyphId, x, y, scale = 1] of piece.placements) {
    const glyphPath = `M${Math.round(x / scale)} ${Math.round(y / scale)}${glyphs[glyphId] ?? ''}`;
    pathsByScale.set(scale, (pathsByScale.get(scale) ?? '') + glyphPath);
  }
  const layers = Array.from(pathsByScale, ([scale, path]) => ({ scale, path }));
  // A rule that overlapped a glyph within one path could cancel its fill.
  return piece.rules ? [...layers, { scale: 1, path: piece.rules }] : layers;
}
