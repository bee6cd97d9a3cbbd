import type {
  BlockNode,
  FigureNode,
  FormulaNode,
  InlineNode,
  RichDocument,
} from '../contract/richText';

const FORMULA_UNITS_PER_CHARACTER = 500;
const ELLIPSIS: InlineNode = { kind: 'text', text: '…' };

/** Finds the nodes of one kind at any depth of a JSON value. */
function findNodes<Node extends BlockNode>(
  value: unknown,
  kind: Node['kind'],
  found: Node[] = [],
): Node[] {
  if (typeof value !== 'object' || value === null) {
    return found;
  }
  if ('kind' in value && value.kind === kind) {
    found.push(value as Node);
  } else {
    Object.values(value).forEach(child => findNodes(child, kind, found));
  }
  return found;
}

/** The glyphs that the documents anywhere inside `reply` draw. */
export function collectGlyphIds(reply: unknown): string[] {
  const glyphIds = new Set<string>();
  for (const formula of findNodes<FormulaNode>(reply, 'formula')) {
    for (const piece of formula.pieces) {
      piece.placements.forEach(([glyphId]) => glyphIds.add(glyphId));
    }
  }
  return [...glyphIds];
}

/** The figures that the documents anywhere inside `reply` show. */
export function collectFigureIds(reply: unknown): string[] {
  return [...new Set(findNodes<FigureNode>(reply, 'figure').map(figure => figure.figureId))];
}

function convertNodeToText(node: BlockNode | InlineNode): string {
  switch (node.kind) {
    case 'text':
      return node.text;
    case 'formula':
      return node.label;
    case 'figure':
      return node.description;
    case 'paragraph':
    case 'heading':
      return node.content.map(convertNodeToText).join('');
    case 'list':
      return node.items.map(toPlainText).join('\n');
    case 'table':
      return node.rows.map(row => row.map(toPlainText).join(', ')).join('\n');
    case 'lineBreak':
      return '\n';
    case 'brokenFormula':
      return '';
  }
}

/** The document as a screen reader would say it, with formulas in words. */
export function toPlainText(document: RichDocument): string {
  return document.map(convertNodeToText).join('\n');
}

function getInlineContent(block: BlockNode): InlineNode[] {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return [...block.content, { kind: 'lineBreak' }];
    case 'formula':
      return [block, { kind: 'lineBreak' }];
    case 'list':
      return block.items.flat().flatMap(getInlineContent);
    case 'table':
      return block.rows.flat(2).flatMap(getInlineContent);
    case 'figure':
      return [{ kind: 'text', text: `[${block.description}] `, italic: true }];
  }
}

/** One paragraph of about `maxLength` characters from the start of `document`. */
export function createExcerpt(document: RichDocument, maxLength: number): RichDocument {
  const content: InlineNode[] = [];
  let remainingLength = maxLength;
  for (const node of document.flatMap(getInlineContent)) {
    if (node.kind === 'formula') {
      const width = node.pieces.reduce((sum, piece) => sum + piece.width, 0);
      content.push(node);
      remainingLength -= width / FORMULA_UNITS_PER_CHARACTER;
    } else if (node.kind === 'text') {
      const endIndex = node.text.indexOf(' ', remainingLength);
      content.push(endIndex < 0 ? node : { ...node, text: node.text.slice(0, endIndex) });
      remainingLength -= node.text.length;
    } else {
      content.push({ kind: 'text', text: ' ' });
    }
    if (remainingLength < 0) {
      return [{ kind: 'paragraph', content: [...content, ELLIPSIS] }];
    }
  }
  return [{ kind: 'paragraph', content }];
}
