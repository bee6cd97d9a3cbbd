import MarkdownIt, { type StateInline, type Token } from 'markdown-it';
import { PLACEHOLDER_END, PLACEHOLDER_START } from './extractFormulas';

const OPERAND_END = `[\\p{L}\\p{N})\\]${PLACEHOLDER_END}]`;
const OPERAND_START = `[\\p{L}\\p{N}(\\[${PLACEHOLDER_START}]|[-.]\\d`;

/** Stars between operands, as in 2*3*4 and 2**3, and a blank to fill in. */
const LITERAL_MARKERS = new RegExp(
  `(?<=${OPERAND_END})\\*(?=${OPERAND_START})|(?<=${OPERAND_END})\\*\\*(?=\\d)|_{2,}`,
  'uy',
);

function keepLiteralMarkers(state: StateInline, isLookahead: boolean): boolean {
  LITERAL_MARKERS.lastIndex = state.pos;
  const markers = LITERAL_MARKERS.exec(state.src)?.[0];
  if (markers === undefined) {
    return false;
  }
  if (!isLookahead) {
    state.pending += markers;
  }
  state.pos += markers.length;
  return true;
}

// Only these rules are on. HTML, links and quotations ("> 5") stay text.
const parser = new MarkdownIt('zero').enable([
  'table',
  'list',
  'heading',
  'hr',
  'backticks',
  'newline',
  'escape',
  'emphasis',
  'image',
]);
parser.inline.ruler.before('emphasis', 'literal_markers', keepLiteralMarkers);

export function parseMarkdown(markdown: string): Token[] {
  // A single line is never a list: an option typed as "- 5" must keep its sign.
  return markdown.includes('\n') ? parser.parse(markdown, {}) : parser.parseInline(markdown, {});
}
