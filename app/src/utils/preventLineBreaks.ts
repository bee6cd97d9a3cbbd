/** Replaces spaces with no-break spaces, so that a figure such as `9:00 am` wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
