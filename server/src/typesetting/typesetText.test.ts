import { FORMULA_UNITS_PER_EM } from '@ankpath/core/contract/richText';
import { collectGlyphIds, toPlainText } from '@ankpath/core/rules/richText';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { attachGlyphs } from './glyphs';
import { typesetText, typesetTextLeniently } from './typesetText';

const tex = String.raw;

const test = baseTest.extend({
  typeset: ({ server }, use) => use(source => typesetText(server.context, source)),
  typesetLeniently: ({ server }, use) =>
    use(source => typesetTextLeniently(server.context, source)),
});

const getKinds = nodes => nodes.map(node => node.kind);

describe('formulas', () => {
  test.for(['$x^2$', tex`\(x^2\)`, tex`\ce{H2SO4}`, tex`$\ce{A <=> B}$`, tex`$\text{if $x$}$`])(
    '%s is inline',
    async (source, { typeset }) => {
      const [paragraph] = await typeset(`Take ${source} now`);
      expect(getKinds(paragraph.content)).toEqual(['text', 'formula', 'text']);
    },
  );

  test.for([
    '$$x^2$$',
    '\\[\n\nx^2\n\n\\]',
    tex`\begin{align*}a&=b\\c&=d\end{align*}`,
    tex`$$x\tag{1}$$`,
  ])('%j is a block', async (source, { typeset }) => {
    const document = await typeset(`Take ${source} now`);
    expect(getKinds(document)).toEqual(['paragraph', 'formula', 'paragraph']);
  });

  test('a long inline formula can break between its pieces', async ({ typeset }) => {
    const [paragraph] = await typeset('$a+b+c+d+e+f+g+h+i+j+k=0$');
    expect(paragraph.content[0].pieces.length).toBeGreaterThan(2);
  });

  test('a number in scientific notation is one piece', async ({ typeset }) => {
    const [paragraph] = await typeset(tex`$6.62607015 \times 10^{-34}$`);
    expect(paragraph.content[0].pieces).toHaveLength(1);
  });

  test('a line breaks between two brackets and not inside one', async ({ typeset }) => {
    const [paragraph] = await typeset('$(a+b) = (c+d+e+f)$');
    const glyphCounts = paragraph.content[0].pieces.map(piece => piece.placements.length);
    expect(glyphCounts).toEqual(['(a+b)'.length, '=(c+d+e+f)'.length]);
  });

  test('a bracket wider than 13 em can break', async ({ typeset }) => {
    const [paragraph] = await typeset('$(a+b+c+d+e+f+g+h+i+j+k)$');
    const widths = paragraph.content[0].pieces.map(piece => piece.width);
    expect(Math.max(...widths)).toBeLessThanOrEqual(13 * FORMULA_UNITS_PER_EM);
  });

  test('a ruled array is drawn as thin lines, not as a solid block', async ({ typeset }) => {
    const [formula] = await typeset(tex`$$\begin{array}{|c|c|}\hline a&b\\\hline\end{array}$$`);
    const thicknesses = [...formula.pieces[0].rules.matchAll(/h(\d+)v(\d+)/g)].map(
      ([, width, height]) => Math.min(width, height),
    );
    expect(thicknesses).toEqual([70, 70, 70, 70, 70]);
  });

  test('Devanagari is left to the device to shape', async ({ typeset }) => {
    const [formula] = await typeset(tex`$$\text{गति}$$`);
    expect(formula.pieces[0].texts[0][0]).toBe('गति');
  });

  test.for([
    [tex`\frac{1}{2}mv^2`, '1 over 2 m v squared'],
    [tex`\sqrt{a+b}`, 'square root of a plus b end root'],
    [tex`\int_0^1 x`, 'integral from 0 to 1 of x'],
    [tex`7 \bmod 3`, '7 mod 3'],
    [tex`\vec{F}`, 'F vector'],
    [tex`30^\circ`, '30 degrees'],
    [tex`\ce{H2 -> 2H}`, 'H sub 2 gives 2 H'],
  ])('%s has the label "%s"', async ([source, expected], { typeset }) => {
    expect(toPlainText(await typeset(`$${source}$`))).toBe(expected);
  });
});

describe('Markdown', () => {
  test.for([
    '2*3*4',
    '(a+b)*c*(d+e)',
    '2**3**2',
    '<b>bold</b> &amp; <script>',
    '> 5',
    '- 5',
    '10.',
    'Fill in (____) and (____)',
    '[A](2)',
    '5% of H_2_O',
  ])('%j stays as typed', async (source, { typeset }) => {
    expect(await typeset(source)).toEqual([
      { kind: 'paragraph', content: [{ kind: 'text', text: source }] },
    ]);
  });

  test('an escaped dollar sign is text', async ({ typeset }) => {
    expect(toPlainText(await typeset(tex`\$5`))).toBe('$5');
  });

  test('emphasis applies to whole words', async ({ typeset }) => {
    const [paragraph] = await typeset('**not** *Homo sapiens*');
    expect(paragraph.content).toEqual([
      { kind: 'text', text: 'not', bold: true },
      { kind: 'text', text: ' ' },
      { kind: 'text', text: 'Homo sapiens', italic: true },
    ]);
  });

  test('a numbered list keeps its first number', async ({ typeset }) => {
    expect(await typeset('3. Three\n4. Four')).toMatchObject([{ kind: 'list', start: 3 }]);
  });

  test('a bar inside a formula does not split a table cell', async ({ typeset }) => {
    const document = await typeset('| f | g |\n|-|-|\n| $|x|$ | 2 |');
    expect(toPlainText(document)).toBe('f, g\nbar x bar, 2');
  });

  test('a tabular gives the same table as Markdown', async ({ typeset }) => {
    const tabular = tex`\begin{center}\begin{tabular}{|c|p{2cm}|}\hline $x$ & y \\ \hline 1 & 2 \\ \hline\end{tabular}\end{center}`;
    expect(await typeset(tabular)).toEqual(await typeset('| $x$ | y |\n|-|-|\n| 1 | 2 |'));
  });
});

describe('refusals', () => {
  test.for([
    ['an unknown command', tex`Find $\fraq{1}{2}$.`, tex`$\fraq{1}{2}$`],
    ['an open brace', tex`Find $\frac{1}{2$.`, tex`$\frac{1}{2$`],
    ['an unmatched dollar sign', 'Find $x + 1 now', '$x + 1 now'],
    ['a pair of prices', 'Pay $5 or $10.', '$5 or $10'],
    ['an unmatched bracket', tex`Find x + 1\) now`, tex`x + 1\)`],
    ['a command outside a formula', tex`Find \alpha now`, tex`\alpha`],
    ['a superscript outside a formula', 'Find x^{2} now', 'x^{2}'],
    ['a stray environment end', tex`Find it. \end{itemize}`, tex`\end{itemize}`],
    ['an unclosed tabular', tex`\begin{tabular}{c} 1`, tex`\begin{tabular}`],
    ['a bare per cent sign', '$50% + 1$', '$50% + 1$'],
    ['a figure on another site', '![Ramp](https://example.com/a.png)', 'https://example.com/a.png'],
  ])('%s is quoted', async ([, source, expected], { typeset }) => {
    await expect(typeset(source)).rejects.toThrow(expected);
  });

  test.for([
    ['nested more than 20', `$${'{'.repeat(21)}x${'}'.repeat(21)}$`],
    ['Write out the columns', tex`$\begin{array}{*{999}{c}}a\end{array}$`],
    ['Use the aligned environment', tex`\begin{alignat}{999}a\end{alignat}`],
    ['too large to draw', tex`$\rule{900em}{1em}$`],
    ['longer than 2000', `$${'x+'.repeat(2100)}$`],
    ['more than 2000 formulas', '$x$ '.repeat(2001)],
    ['longer than 100000', 'x'.repeat(100_001)],
    ['more than 600 cells', `|a|b|\n|-|-|\n${'|1|2|\n'.repeat(300)}`],
    ['nested more than 5', `${'- '.repeat(6)}deep\n- flat`],
  ])('a limit is named: %s', async ([expected, source], { typeset }) => {
    await expect(typeset(source)).rejects.toThrow(expected);
  });

  test('a formula that times out leaves the typesetter usable', async ({ typeset }) => {
    const exponential = `$${tex`\pmb{`.repeat(19)}x${'}'.repeat(19)}$`;
    await expect(typeset(exponential)).rejects.toThrow('too complex');
    expect(toPlainText(await typeset('$w+1$'))).toBe('w plus 1');
  });

  test("one text cannot redefine another's commands", async ({ typeset, typesetLeniently }) => {
    await typesetLeniently(tex`$\DeclareMathOperator{\tanh}{cos}$`);
    expect(toPlainText(await typeset(tex`$\tanh q$`))).toBe('tanh q');
  });
});

describe('lenient mode', () => {
  test('replaces only the broken formula', async ({ typesetLeniently }) => {
    const [paragraph] = await typesetLeniently(tex`$\oops$ and $x$`);
    expect(getKinds(paragraph.content)).toEqual(['brokenFormula', 'text', 'formula']);
  });

  test('never fails and never shows a TeX command', async ({ typesetLeniently }) => {
    const fragments = [
      ...tex`$ $$ \( \) \[ \] { } ^ _ & \\ \frac \ce \left( \hline \begin{tabular} \end{tabular} \begin{array} \end{array} * | ![ ](x) # 2`.split(
        ' ',
      ),
      ' x ',
      '\n',
      '\n\n',
    ];
    const sources = fc
      .array(fc.constantFrom(...fragments), { maxLength: 12 })
      .map(parts => parts.join(''));
    await fc.assert(
      fc.asyncProperty(sources, async source => {
        const texts = JSON.stringify(await typesetLeniently(source)).match(/"text":"[^"]*"/g) ?? [];
        expect(texts.join('')).not.toMatch(/frac|left|hline|begin|end/);
      }),
      { numRuns: 500 },
    );
  });
});

describe('glyphs', () => {
  test('are stored for other processes', async ({ server, typeset }) => {
    const glyphIds = collectGlyphIds(await typeset(tex`$\mathbb{Z}\aleph$`));
    const rows = await server.context.db
      .selectFrom('glyphs')
      .select('id')
      .where('id', 'in', glyphIds)
      .execute();
    expect(rows).toHaveLength(2);
  });

  test('are sent once however often a reply uses them', async ({ server, typeset }) => {
    const reply = { first: await typeset('$xx$'), second: [await typeset('$x^x$')] };
    const { glyphs } = await attachGlyphs(server.context.db, reply);
    expect(Object.keys(glyphs)).toHaveLength(1);
  });

  test('that another process stored are read from the database', async ({ server }) => {
    const { db } = server.context;
    await db.insertInto('glyphs').values({ id: 'external', path: 'm0 0h9v9z' }).execute();
    const reply = { formula: { kind: 'formula', pieces: [{ placements: [['external', 0, 0]] }] } };
    expect((await attachGlyphs(db, reply)).glyphs).toEqual({ external: 'm0 0h9v9z' });
  });
});

test('the event loop turns between formulas', async ({ typeset }) => {
  let turnCount = 0;
  let immediate = setImmediate(function countTurn() {
    turnCount++;
    immediate = setImmediate(countTurn);
  });
  await typeset(Array.from({ length: 50 }, (_, index) => `$y_{${index}}$`).join(' '));
  clearImmediate(immediate);
  expect(turnCount).toBeGreaterThanOrEqual(50);
});
