const MAX_QUOTE_LENGTH = 120;

/** A fault in the author's text. The message is fit to show. */
export class TypesettingError extends Error {}

export function quoteSource(source: string): string {
  const characters = [...source.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join('')}${ellipsis}”`;
}
