import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { FORMULA_UNITS_PER_EM, type FormulaNode } from '@ankpath/core/contract/richText';
import { LRUCache } from 'lru-cache';
import { describeFormula } from './describeFormula';
import { flattenSvg } from './flattenSvg';
import { MAX_BRACE_DEPTH, MAX_FORMULA_SIZE_EM } from './limits';
import { renderTex } from './mathJax';
import { TypesettingError } from './typesettingError';

const CACHED_TEX_CHARACTERS = 200_000;

// A live preview sends the same formulas after every pause in typing.
const formulaCache = new LRUCache<string, FormulaNode>({
  maxSize: CACHED_TEX_CHARACTERS,
  sizeCalculation: (_formula, cacheKey) => cacheKey.length,
});

function assertSupportedSource(tex: string): void {
  // These environments allocate as many columns as their argument asks for.
  if (/align(ed)?at/.test(tex)) {
    throw new TypesettingError('Use the aligned environment');
  }
  let depth = 0;
  for (const character of tex.replace(/\\./g, '')) {
    // TeX would silently drop the rest of the line as a comment.
    if (character === '%') {
      throw new TypesettingError('Write \\% for a per cent sign');
    }
    depth += Number(character === '{') - Number(character === '}');
    if (depth > MAX_BRACE_DEPTH) {
      throw new TypesettingError(`Its braces are nested more than ${MAX_BRACE_DEPTH} deep`);
    }
  }
}

function assertDrawableSize({ pieces }: FormulaNode): void {
  const maxSize = MAX_FORMULA_SIZE_EM * FORMULA_UNITS_PER_EM;
  const sizes = pieces.flatMap(piece => [
    piece.width,
    piece.ascent + piece.depth,
    Math.abs(piece.spaceAfter ?? 0),
  ]);
  if (!sizes.every(size => size <= maxSize)) {
    throw new TypesettingError('It is too large to draw');
  }
}

/** Throws TypesettingError. The result is shared between callers and must not be mutated. */
export async function typesetFormula(tex: string, display: boolean): Promise<FormulaNode> {
  const cacheKey = `${display}:${tex}`;
  const cached = formulaCache.get(cacheKey);
  if (cached) {
    return cached;
  }
  assertSupportedSource(tex);
  // Waiting requests, such as autosaves, run between any two formulas.
  await yieldToEventLoop();
  const { container, mathMl } = await renderTex(tex, display);
  const formula: FormulaNode = {
    kind: 'formula',
    label: describeFormula(mathMl),
    pieces: flattenSvg(container),
  };
  assertDrawableSize(formula);
  formulaCache.set(cacheKey, formula);
  return formula;
}
