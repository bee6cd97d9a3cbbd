import hi from '../locales/hi/refusals.json';
import { i18n } from '.';

/** By language, then by error code. English has none: the server's messages are in English. */
const REFUSAL_MESSAGES: Record<string, Record<string, string>> = { hi };

/** Returns undefined if the current language has no text for `code`. */
export function translateRefusal(code: string): string | undefined {
  return REFUSAL_MESSAGES[i18n.language]?.[code];
}
