/**
 * Text as the server typesets it and the app draws it. Formula lengths are in thousandths of an
 * em, measured from the left end of the baseline, with y pointing down.
 */
export const FORMULA_UNITS_PER_EM = 1000;

/** SVG path data in relative commands, by glyph ID. An ID is a hash of its path. */
export type GlyphTable = Record<string, string>;

/** A reply with one glyph table for all the documents in it. */
export type WithGlyphs<Reply> = Reply & { glyphs: GlyphTable };

export type GlyphPlacement = [glyphId: string, x: number, y: number, scale?: number];

/** Characters that the maths font lacks. The device draws them in a font of its own. */
export type TextPlacement = [text: string, x: number, y: number, fontSize: number];

/** A part of a formula that a line break cannot split. */
export interface FormulaPiece {
  width: number;
  ascent: number;
  depth: number;
  placements: GlyphPlacement[];
  /** SVG path data of fraction bars, array lines and the stretched parts of delimiters. */
  rules?: string;
  texts?: TextPlacement[];
  /** The gap between this piece and the next. */
  spaceAfter?: number;
}

/** Inline within a paragraph, and centred on its own line when it is a block. */
export interface FormulaNode {
  kind: 'formula';
  /** The formula in words, for screen readers. */
  label: string;
  pieces: FormulaPiece[];
}

export interface TextNode {
  kind: 'text';
  text: string;
  bold?: true;
  italic?: true;
}

/** `brokenFormula` stands for invalid TeX in previews and mentor replies. Saved text has none. */
export type InlineNode = TextNode | FormulaNode | { kind: 'lineBreak' } | { kind: 'brokenFormula' };

export interface FigureNode {
  kind: 'figure';
  figureId: string;
  /** In pixels. */
  width: number;
  height: number;
  description: string;
}

export interface ListNode {
  kind: 'list';
  /** The number of the first item, or null for bullets. */
  start: number | null;
  items: RichDocument[];
}

export interface TableNode {
  kind: 'table';
  hasHeader: boolean;
  rows: RichDocument[][];
}

export type BlockNode =
  | { kind: 'paragraph'; content: InlineNode[] }
  | { kind: 'heading'; content: InlineNode[] }
  | FormulaNode
  | FigureNode
  | ListNode
  | TableNode;

/** Empty for empty text. */
export type RichDocument = BlockNode[];
