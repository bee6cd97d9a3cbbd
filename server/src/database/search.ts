/** A LIKE pattern that matches `text` anywhere, with its `%` and `_` taken literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
