import { FORMULA_UNITS_PER_EM } from '@ankpath/core/contract/richText';

/** What MathJax draws between two of its possible line breaks. Widths are in formula units. */
export interface FormulaPart {
  characters: string;
  width: number;
  spaceBefore: number;
}

/** Parts are joined up to this width, which spares the app views and short formulas a break. */
const MAX_JOINED_WIDTH = 6.5 * FORMULA_UNITS_PER_EM;
/** A wider term breaks after all, because it might not fit in an option on a small phone. */
const MAX_TERM_WIDTH = 13 * FORMULA_UNITS_PER_EM;

function measureWidth(parts: FormulaPart[]): number {
  return parts.reduce(
    (total, part, index) => total + (index > 0 ? part.spaceBefore : 0) + part.width,
    0,
  );
}

function hasOpenBracket(parts: FormulaPart[]): boolean {
  const characters = parts.map(part => part.characters).join('');
  const openingCount = characters.match(/[([{]/g)?.length ?? 0;
  const closingCount = characters.match(/[)\]}]/g)?.length ?? 0;
  return openingCount > closingCount;
}

function startsWithPowerOfTen([firstPart]: FormulaPart[]): boolean {
  return firstPart?.characters.startsWith('×10') ?? false;
}

/** Joins neighbouring groups that satisfy `shouldJoin`, while the result is within `maxWidth`. */
function joinGroups<Part extends FormulaPart>(
  groups: Part[][],
  maxWidth: number,
  shouldJoin: (left: Part[], right: Part[]) => boolean = () => true,
): Part[][] {
  const joinedGroups: Part[][] = [];
  for (const right of groups) {
    const left = joinedGroups.at(-1);
    if (left && shouldJoin(left, right) && measureWidth([...left, ...right]) <= maxWidth) {
      left.push(...right);
    } else {
      joinedGroups.push([...right]);
    }
  }
  return joinedGroups;
}

/** Returns `parts` in groups. A line can break between two groups, and not within one. */
export function groupUnbreakableParts<Part extends FormulaPart>(parts: Part[]): Part[][] {
  const singleParts = parts.map(part => [part]);
  // A number in scientific notation and a bracket are easy to misread when a break splits them.
  const numbers = joinGroups(singleParts, MAX_TERM_WIDTH, (_left, right) =>
    startsWithPowerOfTen(right),
  );
  const terms = joinGroups(numbers, MAX_TERM_WIDTH, hasOpenBracket);
  return joinGroups(terms, MAX_JOINED_WIDTH);
}
