import { UUID_PATTERN } from '@ankpath/core/contract/common';
import { FIGURE_URL_PREFIX } from '@ankpath/core/contract/figures';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { Token } from 'markdown-it';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { InvalidInputError } from '../http/errors';
import { buildDocument, getImageUrl, type DocumentParts } from './buildDocument';
import { convertTabulars } from './convertTabulars';
import { extractFormulas, type FormulaSource } from './extractFormulas';
import { storeGlyphs } from './glyphs';
import { MAX_TEXT_LENGTH, TEXT_TIMEOUT_MS } from './limits';
import { parseMarkdown } from './parseMarkdown';
import { typesetFormula } from './typesetFormula';
import { quoteSource, TypesettingError } from './typesettingError';

export interface TypesetResult {
  document: RichDocument;
  /** Messages fit to show. Empty when the whole text was typeset. */
  problems: string[];
}

type TypesettingContext = Pick<ServerContext, 'db'>;

async function typesetFormulas(
  sources: FormulaSource[],
  problems: string[],
): Promise<DocumentParts['formulas']> {
  const deadline = performance.now() + TEXT_TIMEOUT_MS;
  const formulas: DocumentParts['formulas'] = [];
  for (const { source, tex, display } of sources) {
    try {
      if (performance.now() > deadline) {
        throw new TypesettingError('The formulas before it took too long');
      }
      formulas.push({ node: await typesetFormula(tex, display), display });
    } catch (error) {
      if (!(error instanceof TypesettingError)) {
        throw error;
      }
      problems.push(`The formula ${quoteSource(source)} cannot be drawn. ${error.message}.`);
      formulas.push(null);
    }
  }
  return formulas;
}

async function findFigures(
  db: Database,
  tokens: Token[],
  problems: string[],
): Promise<DocumentParts['figuresByUrl']> {
  const urls = tokens
    .flatMap(token => token.children ?? [])
    .filter(token => token.type === 'image')
    .map(getImageUrl);
  const ids = urls
    .map(url => url.slice(FIGURE_URL_PREFIX.length))
    .filter(id => UUID_PATTERN.test(id));
  const figuresByUrl: DocumentParts['figuresByUrl'] = new Map();
  if (ids.length > 0) {
    const figures = await db.selectFrom('figures').selectAll().where('id', 'in', ids).execute();
    for (const { id, width, height } of figures) {
      figuresByUrl.set(FIGURE_URL_PREFIX + id, { kind: 'figure', figureId: id, width, height });
    }
  }
  for (const url of urls.filter(candidate => !figuresByUrl.has(candidate))) {
    problems.push(`${quoteSource(url)} is not an uploaded figure. Add it with “Add figure”.`);
  }
  return figuresByUrl;
}

async function typesetWithinLimits(db: Database, source: string): Promise<TypesetResult> {
  if (source.length > MAX_TEXT_LENGTH) {
    throw new TypesettingError(`The text is longer than ${MAX_TEXT_LENGTH} characters.`);
  }
  const text = source
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\p{Noncharacter_Code_Point}\p{Surrogate}]/gu, '')
    .trim();
  const { markdown, formulas, problems } = extractFormulas(text);
  const tokens = parseMarkdown(convertTabulars(markdown, problems));
  const document = buildDocument(tokens, {
    formulas: await typesetFormulas(formulas, problems),
    figuresByUrl: await findFigures(db, tokens, problems),
  });
  await storeGlyphs(db, document);
  return { document, problems };
}

/**
 * Typesets as much of `source` (Markdown with TeX) as is valid, and lists the faults.
 * It takes connections from the pool, so call it before opening a transaction.
 */
export async function typesetWithProblems(
  { db }: TypesettingContext,
  source: string,
): Promise<TypesetResult> {
  try {
    return await typesetWithinLimits(db, source);
  } catch (error) {
    if (!(error instanceof TypesettingError)) {
      throw error;
    }
    const document: RichDocument = [{ kind: 'paragraph', content: [{ kind: 'brokenFormula' }] }];
    return { document, problems: [error.message] };
  }
}

/** For text that its author can edit. Throws InvalidInputError for `field`, quoting the fault. */
export async function typesetText(
  context: TypesettingContext,
  source: string,
  field?: string,
): Promise<RichDocument> {
  const { document, problems } = await typesetWithProblems(context, source);
  if (problems[0] !== undefined) {
    throw new InvalidInputError(problems[0], field);
  }
  return document;
}

/** For generated text. Invalid TeX becomes a `brokenFormula` node. */
export async function typesetTextLeniently(
  context: TypesettingContext,
  source: string,
): Promise<RichDocument> {
  return (await typesetWithProblems(context, source)).document;
}
