import type { FormulaPiece, InlineNode, TextNode } from '@ankpath/core/contract/richText';

export interface PieceNode {
  kind: 'piece';
  piece: FormulaPiece;
  label: string | undefined;
  spaceAfter: number;
}

/** Parts that a line break must not separate, such as a formula and the comma after it. */
export type Word = (TextNode | PieceNode)[];

export type DrawableNode = Exclude<InlineNode, { kind: 'brokenFormula' }>;

/** Unlike a trailing space, it counts towards a text's width on every platform. */
const NO_BREAK_SPACE = '\u00A0';
/** In formula units. */
const SPACE_WIDTH = 260;

/** Returns the words of each line. */
export function splitIntoWords(content: DrawableNode[]): Word[][] {
  let line: Word[] = [];
  const lines = [line];
  let word: Word = [];

  function endWord(): void {
    if (word.length > 0) {
      line.push(word);
      word = [];
    }
  }

  function addSpace(): void {
    const lastPart = word.at(-1);
    if (lastPart?.kind === 'text') {
      lastPart.text += NO_BREAK_SPACE;
    } else if (lastPart) {
      lastPart.spaceAfter = SPACE_WIDTH;
    }
    endWord();
  }

  for (const node of content) {
    if (node.kind === 'lineBreak') {
      endWord();
      line = [];
      lines.push(line);
    } else if (node.kind === 'text') {
      node.text.split(' ').forEach((text, index) => {
        if (index > 0) {
          addSpace();
        }
        if (text !== '') {
          word.push({ ...node, text });
        }
      });
    } else {
      node.pieces.forEach((piece, index) => {
        if (index > 0) {
          endWord();
        }
        const label = index === 0 ? node.label : undefined;
        word.push({ kind: 'piece', piece, label, spaceAfter: piece.spaceAfter ?? 0 });
      });
    }
  }
  endWord();
  return lines;
}
