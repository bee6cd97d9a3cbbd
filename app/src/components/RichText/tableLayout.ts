import type {
  BlockNode,
  InlineNode,
  RichDocument,
  TableNode,
} from '@ankpath/core/contract/richText';
import type { TextSettings } from './textSettings';

export interface WidthRange {
  /** Fits the widest part that cannot wrap. */
  min: number;
  /** Fits the content on one line. */
  max: number;
}

/** Generous for Metropolis, so that a word is not broken in the middle. */
const CHARACTER_WIDTH_EM = 0.6;
const BLOCK_WIDTH_EM = 10;

function joinInLine(ranges: WidthRange[]): WidthRange {
  return {
    min: Math.max(0, ...ranges.map(range => range.min)),
    max: ranges.reduce((sum, range) => sum + range.max, 0),
  };
}

function joinInStack(ranges: WidthRange[]): WidthRange {
  return { ...joinInLine(ranges), max: Math.max(0, ...ranges.map(range => range.max)) };
}

function estimateNodeWidth(node: BlockNode | InlineNode, settings: TextSettings): WidthRange {
  const toRange = (width: number): WidthRange => ({ min: width, max: width });
  const characterWidth = CHARACTER_WIDTH_EM * settings.emSize;
  switch (node.kind) {
    case 'paragraph':
      return joinInLine(node.content.map(child => estimateNodeWidth(child, settings)));
    case 'text':
      return joinInLine(
        node.text.split(' ').map(word => toRange((word.length + 0.5) * characterWidth)),
      );
    case 'formula':
      return joinInLine(
        node.pieces.map(piece => toRange(piece.width * settings.formulaUnitSize + characterWidth)),
      );
    default:
      return toRange(BLOCK_WIDTH_EM * settings.emSize);
  }
}

/** Estimates widths from the content, because measuring would cost a second layout pass. */
export function estimateColumnWidths({ rows }: TableNode, settings: TextSettings): WidthRange[] {
  return (rows[0] ?? []).map((_cell, columnIndex) => {
    const blocks: RichDocument = rows.flatMap(row => row[columnIndex] ?? []);
    return joinInStack(blocks.map(block => estimateNodeWidth(block, settings)));
  });
}
