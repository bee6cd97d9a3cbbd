import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

/** Symbols that screen readers skip or misread. They name Greek letters by themselves. */
const SYMBOL_NAMES = new Map(
  Object.entries({
    '=': 'equals',
    '+': 'plus',
    '−': 'minus',
    '-': 'minus',
    '±': 'plus or minus',
    '×': 'times',
    '⋅': 'dot',
    '/': 'by',
    '<': 'is less than',
    '>': 'is greater than',
    '≤': 'is at most',
    '≥': 'is at least',
    '≠': 'is not equal to',
    '≈': 'is about',
    '∝': 'is proportional to',
    '∈': 'in',
    '∪': 'union',
    '∩': 'intersection',
    '∞': 'infinity',
    '∫': 'integral',
    '∑': 'sum',
    '∏': 'product',
    '∂': 'partial',
    '→': 'to',
    '⇒': 'implies',
    '!': 'factorial',
    '′': 'prime',
    '|': 'bar',
    '(': 'open bracket',
    ')': 'close bracket',
    '[': 'open square bracket',
    ']': 'close square bracket',
    // mhchem draws its arrows and bonds with private-use characters.
    '\uE429': 'gives',
    '\uE428': 'comes from',
    '\uE42A': 'resonates with',
    '\uE408': 'is in equilibrium with',
  }),
);

const SUPERSCRIPT_NAMES = new Map(
  Object.entries({
    '2': 'squared',
    '3': 'cubed',
    '∘': 'degrees',
    prime: 'prime',
    plus: 'plus',
    minus: 'minus',
  }),
);

const ACCENT_NAMES = new Map(
  Object.entries({
    to: 'vector',
    '\u20D7': 'vector',
    '^': 'hat',
    '―': 'bar',
    '¯': 'bar',
    '˙': 'dot',
  }),
);

/** Marks where a part of several words ends, which a listener cannot see. */
function describePart(prefix: string, part: string, terminator: string): string {
  if (part === '') {
    return '';
  }
  return part.includes(' ') ? `${prefix} ${part} ${terminator}` : `${prefix} ${part}`;
}

function describeSuperscript(script: string): string {
  return SUPERSCRIPT_NAMES.get(script) ?? describePart('to the power', script, 'end power');
}

function describeLayout(node: MmlNode, parts: string[]): string {
  const [first = '', second = '', third = ''] = parts;
  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'mfrac':
      if (Number(node.attributes.get('linethickness')) === 0) {
        return `${first} choose ${second}`;
      }
      return `${first}${second}`.includes(' ')
        ? `fraction ${first} over ${second} end fraction`
        : `${first} over ${second}`;
    case 'msqrt':
      return describePart('square root of', first, 'end root');
    case 'mroot':
      return describePart(`root ${second} of`, first, 'end root');
    case 'msup':
      return `${first} ${describeSuperscript(second)}`;
    case 'msub':
    case 'munder':
      return `${first} ${describePart('sub', second, 'end sub')}`;
    case 'mover':
      return `${first} ${ACCENT_NAMES.get(second) ?? describePart('with', second, 'above')}`;
    case 'msubsup':
    case 'munderover':
      return ['integral', 'sum', 'product'].includes(first)
        ? `${first} from ${second} to ${third} of`
        : `${first} ${describePart('sub', second, 'end sub')} ${describeSuperscript(third)}`;
    case 'mtable':
      return parts.map((row, index) => `row ${index + 1}: ${row};`).join(' ');
    case 'mtr':
      return parts.join(', ');
    default:
      return parts.join(' ');
  }
}

/** The formula in English words, for screen readers. */
export function describeFormula(node: MmlNode | null): string {
  if (!node) {
    return '';
  }
  if (node.isToken) {
    const text = (node as AbstractMmlTokenNode).getText();
    return SYMBOL_NAMES.get(text) ?? text.replace(/[\p{Format}\p{Private_Use}]/gu, '').trim();
  }
  return describeLayout(node, node.childNodes.map(describeFormula)).replace(/\s+/g, ' ').trim();
}
