import {
  FORMULA_UNITS_PER_EM,
  type FormulaPiece,
  type GlyphPlacement,
} from '@ankpath/core/contract/richText';
import { LiteElement, type LiteNode } from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';
import {
  applyToPoint,
  compose,
  fromDefinition,
  fromTransformAttribute,
  translate,
  type Matrix,
} from 'transformation-matrix';
import { registerGlyph } from './glyphs';
import { groupUnbreakableParts, type FormulaPart } from './lineBreaks';
import { TypesettingError } from './typesettingError';

type Box = [x: number, y: number, width: number, height: number];

interface SvgPart extends FormulaPart {
  svg: LiteElement;
}

/** MathJax's style sheet sets these, so its SVG does not carry them. */
const ARRAY_LINE_THICKNESS = 70;
const BREAK_WIDTHS_BY_SIZE = [0, 111, 167, 222, 278, 333];
const DEVICE_FONT_SIZE = 884;

const glyphIdsByOutline = new Map<string, string>();

function getChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter(child => child instanceof LiteElement);
}

function readNumber(element: LiteElement, attribute: string): number {
  return parseFloat(element.attributes[attribute] ?? '0');
}

function readBox(element: LiteElement): Box {
  return ['x', 'y', 'width', 'height'].map(name => readNumber(element, name)) as Box;
}

function readViewBox(svg: LiteElement): Box {
  if (!svg.attributes.viewBox) {
    throw new TypesettingError('It needs the width of a page. Use the aligned environment');
  }
  return String(svg.attributes.viewBox).split(' ').map(Number) as Box;
}

function readCharacters(node: LiteNode): string {
  if (!(node instanceof LiteElement)) {
    return node.value;
  }
  const codePoint: string | undefined = node.attributes['data-c'];
  return codePoint
    ? String.fromCodePoint(parseInt(codePoint, 16))
    : node.children.map(readCharacters).join('');
}

function applyTransform(parentMatrix: Matrix, element: LiteElement): Matrix {
  const { transform } = element.attributes;
  return transform
    ? compose(parentMatrix, ...fromDefinition(fromTransformAttribute(transform)))
    : parentMatrix;
}

function transformBox(matrix: Matrix, [x, y, width, height]: Box): Box {
  const [x1, y1] = applyToPoint(matrix, [x, y]);
  const [x2, y2] = applyToPoint(matrix, [x + width, y + height]);
  return [Math.min(x1, x2), Math.min(y1, y2), Math.abs(x2 - x1), Math.abs(y2 - y1)];
}

function addRule(piece: FormulaPiece, matrix: Matrix, box: Box): void {
  const [x, y, width, height] = transformBox(matrix, box).map(Math.round);
  piece.rules = `${piece.rules ?? ''}M${x} ${y}h${width}v${height}h-${width}z`;
}

/** Draws the outline of `box` as four rules. A box with no width or no height is a line. */
function addOutline(piece: FormulaPiece, matrix: Matrix, box: Box, thickness: number): void {
  const [x, y, width, height] = box;
  const [left, top] = [x - thickness / 2, y - thickness / 2];
  for (const offset of width > 0 ? new Set([0, height]) : []) {
    addRule(piece, matrix, [left, top + offset, width + thickness, thickness]);
  }
  for (const offset of height > 0 ? new Set([0, width]) : []) {
    addRule(piece, matrix, [left + offset, top, thickness, height + thickness]);
  }
}

function addShape(piece: FormulaPiece, matrix: Matrix, shape: LiteElement): void {
  const thickness = readNumber(shape, 'stroke-width') || ARRAY_LINE_THICKNESS;
  if (shape.kind === 'line') {
    const [x1, y1, x2, y2] = ['x1', 'y1', 'x2', 'y2'].map(name => readNumber(shape, name)) as Box;
    const box: Box = [Math.min(x1, x2), Math.min(y1, y2), Math.abs(x2 - x1), Math.abs(y2 - y1)];
    addOutline(piece, matrix, box, thickness);
  } else if (shape.attributes['data-frame'] || shape.attributes.fill === 'none') {
    addOutline(piece, matrix, readBox(shape), thickness);
  } else {
    addRule(piece, matrix, readBox(shape));
  }
}

/**
 * A nested `svg` clips the straight, stretched middle of a delimiter or an arrow. Clamping its
 * points to the clip box gives the same shape without a clip path.
 */
function addStretchedPart(piece: FormulaPiece, matrix: Matrix, svg: LiteElement): void {
  const [x, y] = readBox(svg);
  const [viewX, viewY] = readViewBox(svg);
  const [left, top, width, height] = transformBox(matrix, readBox(svg));
  const contentMatrix = compose(matrix, translate(x - viewX, y - viewY));
  for (const path of getChildElements(svg)) {
    const { a, b, c, d, e, f } = applyTransform(contentMatrix, path);
    svgpath(path.attributes.d ?? '')
      .unshort()
      .matrix([a, b, c, d, e, f])
      .abs()
      .iterate(([command, ...coordinates]) => {
        const clamped = coordinates.map((value, index) => {
          const [start, size] = command === 'V' || index % 2 === 1 ? [top, height] : [left, width];
          return Math.round(Math.min(Math.max(value, start), start + size));
        });
        piece.rules = `${piece.rules ?? ''}${command}${clamped.join(' ')}`;
      });
  }
}

function addGlyph(piece: FormulaPiece, matrix: Matrix, outline: string): void {
  let glyphId = glyphIdsByOutline.get(outline);
  if (glyphId === undefined) {
    const path = svgpath(outline).scale(1, -1).round(0).rel().toString();
    glyphId = registerGlyph(path.replace(/^M/, 'm'));
    glyphIdsByOutline.set(outline, glyphId);
  }
  const placement: GlyphPlacement = [glyphId, Math.round(matrix.e), Math.round(matrix.f)];
  const scale = Number(matrix.a.toFixed(3));
  if (scale !== 1) {
    placement.push(scale);
  }
  piece.placements.push(placement);
}

function addDeviceText(piece: FormulaPiece, matrix: Matrix, text: string): void {
  const fontSize = Math.round(DEVICE_FONT_SIZE * matrix.a);
  (piece.texts ??= []).push([text, Math.round(matrix.e), Math.round(matrix.f), fontSize]);
}

/** MathJax places characters one by one, which misplaces the vowel signs of Devanagari. */
function needsShaping(element: LiteElement): boolean {
  return (
    element.attributes['data-mml-node'] === 'mtext' &&
    /\p{Script=Devanagari}/u.test(readCharacters(element))
  );
}

function addChildren(piece: FormulaPiece, parentMatrix: Matrix, parent: LiteElement): void {
  for (const element of getChildElements(parent)) {
    const matrix = applyTransform(parentMatrix, element);
    if (element.kind === 'text' || needsShaping(element)) {
      addDeviceText(piece, matrix, readCharacters(element));
    } else if (element.kind === 'path' && element.attributes.d) {
      addGlyph(piece, matrix, element.attributes.d);
    } else if (element.kind === 'rect' || element.kind === 'line') {
      addShape(piece, matrix, element);
    } else if (element.kind === 'svg') {
      addStretchedPart(piece, matrix, element);
    } else {
      addChildren(piece, matrix, element);
    }
  }
}

function readBreakWidth({ attributes }: LiteElement): number {
  if (attributes.newline) {
    return FORMULA_UNITS_PER_EM;
  }
  // A break of a non-standard width is a 1 em space adjusted by its letter spacing.
  const letterSpacing = /letter-spacing:\s*(-?[\d.]+)/.exec(attributes.style ?? '')?.[1];
  return letterSpacing === undefined
    ? (BREAK_WIDTHS_BY_SIZE[Number(attributes.size)] ?? 0)
    : Math.round((1 + Number(letterSpacing)) * FORMULA_UNITS_PER_EM);
}

function readParts(container: LiteElement): SvgPart[] {
  const parts: SvgPart[] = [];
  let spaceBefore = 0;
  for (const element of getChildElements(container)) {
    if (element.kind === 'svg') {
      const [, , width] = readViewBox(element);
      parts.push({ svg: element, characters: readCharacters(element), width, spaceBefore });
      spaceBefore = 0;
    } else {
      spaceBefore += readBreakWidth(element);
    }
  }
  return parts;
}

function buildPiece(parts: SvgPart[]): FormulaPiece {
  const piece: FormulaPiece = { width: 0, ascent: 0, depth: 0, placements: [] };
  for (const [index, { svg, spaceBefore }] of parts.entries()) {
    const [, top, width, height] = readViewBox(svg);
    const left = index === 0 ? 0 : piece.width + spaceBefore;
    addChildren(piece, translate(left, 0), svg);
    piece.width = Math.max(0, Math.round(left + width));
    piece.ascent = Math.max(piece.ascent, Math.round(-top));
    piece.depth = Math.max(piece.depth, Math.round(top + height));
  }
  return piece;
}

/** Reduces MathJax's nested SVG to glyph placements and rules. */
export function flattenSvg(container: LiteElement): FormulaPiece[] {
  const groups = groupUnbreakableParts(readParts(container));
  return groups.map((parts, index) => {
    const piece = buildPiece(parts);
    const nextPart = groups[index + 1]?.[0];
    return nextPart ? { ...piece, spaceAfter: nextPart.spaceBefore } : piece;
  });
}
