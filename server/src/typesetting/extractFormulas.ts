import { MAX_FORMULA_COUNT, MAX_FORMULA_LENGTH } from './limits';
import { quoteSource, TypesettingError } from './typesettingError';

export interface FormulaSource {
  /** As typed, with its delimiters. */
  source: string;
  tex: string;
  display: boolean;
}

export interface ExtractedText {
  /** The text with a placeholder for each formula, so that Markdown rules never touch TeX. */
  markdown: string;
  formulas: FormulaSource[];
  problems: string[];
}

/** A placeholder is a formula's index between two Unicode noncharacters. */
export const PLACEHOLDER_START = '\uFDD0';
export const PLACEHOLDER_END = '\uFDD1';
export const PLACEHOLDER_PATTERN = /\uFDD0(\d+)\uFDD1/g;

const QUOTE_CONTEXT_LENGTH = 60;
const PARAGRAPH_BREAK = /\n *\n/;

/** As after the first sign of "$5 and $10". */
const TEXT_BETWEEN_PRICES = /^\d[^$\\]* \$\d/;

const CLOSING_DELIMITERS = new Map([
  ['$', '$'],
  ['$$', '$$'],
  ['\\(', '\\)'],
  ['\\[', '\\]'],
]);

/** Text-mode TeX that `convertTabulars` handles afterwards. */
const TABULAR_COMMAND = /^\\(hline|(begin|end)\{(tabular|center)\})$/;
const TEX_TOKEN = /\$\$?|\\(?:begin|end)\{[a-zA-Z]+\*?\}|\\[a-zA-Z]+|\\[^]|[_^](?=\{)/g;

/** The index in `text` of the first `delimiter` outside braces, else of the first one, else -1. */
function findDelimiter(text: string, delimiter: string): number {
  let depth = 0;
  let firstIndex = -1;
  for (let index = 0; index < text.length; index++) {
    if (text.startsWith(delimiter, index)) {
      if (depth <= 0) {
        return index;
      }
      firstIndex = firstIndex < 0 ? index : firstIndex;
    }
    depth += Number(text[index] === '{') - Number(text[index] === '}');
    index += Number(text[index] === '\\');
  }
  return firstIndex;
}

/** Reads the formula that `opener` starts, given the text after it. Null if it is not closed. */
function readDelimitedFormula(opener: string, rest: string): FormulaSource | null {
  const isEnvironment = !CLOSING_DELIMITERS.has(opener);
  const closer = CLOSING_DELIMITERS.get(opener) ?? opener.replace('begin', 'end');
  const display = opener !== '$' && opener !== '\\(';
  const length = findDelimiter(rest, closer);
  const body = rest.slice(0, length);
  const isPrice = opener === '$' && TEXT_BETWEEN_PRICES.test(rest);
  if (length < 0 || isPrice || (!display && PARAGRAPH_BREAK.test(body))) {
    return null;
  }
  const source = opener + body + closer;
  return { source, tex: isEnvironment ? source : body, display };
}

/** Reads a command that stands outside any delimiters, with its arguments in braces. */
function readBareCommand(command: string, rest: string): FormulaSource {
  let length = 0;
  while (rest[length] === '{') {
    const argumentLength = findDelimiter(rest.slice(length + 1), '}');
    if (argumentLength < 0) {
      break;
    }
    length += argumentLength + 2;
  }
  const source = command + rest.slice(0, length);
  return { source, tex: source, display: false };
}

function quoteSurroundings(text: string, index: number): string {
  const before = text.slice(Math.max(0, index - QUOTE_CONTEXT_LENGTH / 2), index);
  const after = text.slice(index, index + QUOTE_CONTEXT_LENGTH);
  return quoteSource(`${before.split('\n').at(-1)}${after.split('\n')[0]}`);
}

/** Throws TypesettingError past MAX_FORMULA_COUNT. Other faults are listed in `problems`. */
export function extractFormulas(text: string): ExtractedText {
  const result: ExtractedText = { markdown: '', formulas: [], problems: [] };
  let consumedLength = 0;

  function readFormula(token: string, index: number): FormulaSource | null {
    const restIndex = index + token.length;
    const rest = text.slice(restIndex, restIndex + MAX_FORMULA_LENGTH);
    const isOpener = CLOSING_DELIMITERS.has(token) || token.startsWith('\\begin{');
    if (isOpener || token === '\\)' || token === '\\]' || token.startsWith('\\end{')) {
      const formula = isOpener ? readDelimitedFormula(token, rest) : null;
      if (formula) {
        return formula;
      }
      if (isOpener && rest.length === MAX_FORMULA_LENGTH && !PARAGRAPH_BREAK.test(rest)) {
        const quote = quoteSurroundings(text, index);
        result.problems.push(
          `The formula in ${quote} is unclosed or longer than ${MAX_FORMULA_LENGTH} characters.`,
        );
      }
      const hint = token === '$' ? ' For a dollar sign, write \\$.' : '';
      result.problems.push(
        `There is an unmatched ${token} in ${quoteSurroundings(text, index)}.${hint}`,
      );
      return token.endsWith('}') ? readBareCommand(token, rest) : null;
    }
    if (token !== '\\ce') {
      result.problems.push(`Put the TeX in ${quoteSurroundings(text, index)} between two $ signs.`);
    }
    return readBareCommand(token, rest);
  }

  for (const { 0: token, index } of text.matchAll(TEX_TOKEN)) {
    const isMarkdownEscape = /^\\[^a-zA-Z()[\]]$/.test(token);
    if (index < consumedLength || isMarkdownEscape || TABULAR_COMMAND.test(token)) {
      continue;
    }
    const formula = readFormula(token, index);
    if (formula) {
      const placeholder = `${PLACEHOLDER_START}${result.formulas.length}${PLACEHOLDER_END}`;
      result.markdown += text.slice(consumedLength, index) + placeholder;
      result.formulas.push(formula);
      consumedLength = index + formula.source.length;
    }
    if (Math.max(result.formulas.length, result.problems.length) > MAX_FORMULA_COUNT) {
      throw new TypesettingError(`The text has more than ${MAX_FORMULA_COUNT} formulas.`);
    }
  }
  result.markdown += text.slice(consumedLength);
  return result;
}
