import type {
  BlockNode,
  FigureNode,
  FormulaNode,
  InlineNode,
  RichDocument,
  TableNode,
  TextNode,
} from '@ankpath/core/contract/richText';
import type { Token } from 'markdown-it';
import { PLACEHOLDER_PATTERN } from './extractFormulas';
import { assertTableSize, MAX_LIST_DEPTH } from './limits';
import { TypesettingError } from './typesettingError';

export interface DocumentParts {
  /** By placeholder index. Null for a formula that did not typeset. */
  formulas: ({ node: FormulaNode; display: boolean } | null)[];
  figuresByUrl: Map<string, Omit<FigureNode, 'description'>>;
}

interface TokenTree {
  token: Token;
  children: TokenTree[];
}

export function getImageUrl(image: Token): string {
  return String(image.attrGet('src'));
}

/** Consumes `tokens` up to the closing token of the current level. */
function readTokenTrees(tokens: Iterator<Token>): TokenTree[] {
  const trees: TokenTree[] = [];
  for (let next = tokens.next(); !next.done && next.value.nesting >= 0; next = tokens.next()) {
    const token = next.value;
    trees.push({ token, children: token.nesting > 0 ? readTokenTrees(tokens) : [] });
  }
  return trees;
}

/** Display formulas and figures interrupt the paragraph that they were typed in. */
function buildParagraphs(inline: Token, parts: DocumentParts): RichDocument {
  const blocks: RichDocument = [];
  const emphasisDepths = { strong: 0, em: 0 };

  function addInline(node: InlineNode): void {
    const lastBlock = blocks.at(-1);
    if (lastBlock?.kind === 'paragraph') {
      lastBlock.content.push(node);
    } else if (node.kind === 'text') {
      // A sentence's last punctuation mark would stand alone under a display formula.
      const text = lastBlock ? node.text.replace(/^\s*([.,;](\s+|$))?/, '') : node.text;
      if (text !== '') {
        blocks.push({ kind: 'paragraph', content: [{ ...node, text }] });
      }
    } else if (node.kind !== 'lineBreak') {
      blocks.push({ kind: 'paragraph', content: [node] });
    }
  }

  function addBlock(block: BlockNode): void {
    const lastBlock = blocks.at(-1);
    if (lastBlock?.kind === 'paragraph' && lastBlock.content.at(-1)?.kind === 'lineBreak') {
      lastBlock.content.pop();
    }
    blocks.push(block);
  }

  function addText(text: string): void {
    const node: TextNode = { kind: 'text', text };
    if (emphasisDepths.strong > 0) {
      node.bold = true;
    }
    if (emphasisDepths.em > 0) {
      node.italic = true;
    }
    addInline(node);
  }

  function addFormula(formulaIndex: number): void {
    const formula = parts.formulas[formulaIndex];
    if (formula?.display) {
      addBlock(formula.node);
    } else {
      addInline(formula?.node ?? { kind: 'brokenFormula' });
    }
  }

  function addTextWithFormulas(content: string): void {
    // Splitting on a pattern with one group alternates text and formula indexes.
    content.split(PLACEHOLDER_PATTERN).forEach((segment, index) => {
      if (index % 2 === 1) {
        addFormula(Number(segment));
      } else if (segment !== '') {
        addText(segment);
      }
    });
  }

  for (const token of inline.children ?? []) {
    const figure = token.type === 'image' && parts.figuresByUrl.get(getImageUrl(token));
    if (figure) {
      const description = token.content.replace(
        PLACEHOLDER_PATTERN,
        (_match, index: string) => parts.formulas[Number(index)]?.node.label ?? '',
      );
      addBlock({ ...figure, description });
    } else if (token.tag === 'strong' || token.tag === 'em') {
      emphasisDepths[token.tag] += token.nesting;
    } else if (token.tag === 'br') {
      addInline({ kind: 'lineBreak' });
    } else {
      addTextWithFormulas(token.content);
    }
  }
  return blocks;
}

function buildTable(sections: TokenTree[], parts: DocumentParts): TableNode {
  const cellsByRow = sections.flatMap(section => section.children).map(row => row.children);
  assertTableSize(cellsByRow.flat().length);
  const rows = cellsByRow.map(cells => cells.map(cell => buildBlocks(cell.children, parts, 0)));
  // Markdown requires a header row, so authors leave it empty when they want none.
  const hasHeader = rows[0]?.some(cell => cell.length > 0) ?? false;
  return { kind: 'table', hasHeader, rows: hasHeader ? rows : rows.slice(1) };
}

function buildBlocks(trees: TokenTree[], parts: DocumentParts, listDepth: number): RichDocument {
  if (listDepth > MAX_LIST_DEPTH) {
    throw new TypesettingError(`A list is nested more than ${MAX_LIST_DEPTH} deep.`);
  }
  return trees.flatMap(({ token, children }): RichDocument => {
    switch (token.type) {
      case 'inline':
        return buildParagraphs(token, parts);
      case 'heading_open':
        return buildBlocks(children, parts, listDepth).map(block =>
          block.kind === 'paragraph' ? { ...block, kind: 'heading' } : block,
        );
      case 'bullet_list_open':
      case 'ordered_list_open': {
        const start = token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null;
        const items = children.map(item => buildBlocks(item.children, parts, listDepth + 1));
        return [{ kind: 'list', start, items }];
      }
      case 'table_open':
        return [buildTable(children, parts)];
      default:
        return buildBlocks(children, parts, listDepth);
    }
  });
}

/** Throws TypesettingError past the limits on tables and lists. */
export function buildDocument(tokens: Token[], parts: DocumentParts): RichDocument {
  return buildBlocks(readTokenTrees(tokens.values()), parts, 0);
}
