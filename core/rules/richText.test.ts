import { expect, test } from 'vitest';
import { collectFigureIds, collectGlyphIds, createExcerpt, toPlainText } from './richText';

const buildParagraph = text => ({ kind: 'paragraph', content: [{ kind: 'text', text }] });
const formula = {
  kind: 'formula',
  label: 'x squared',
  pieces: [
    {
      width: 900,
      ascent: 800,
      depth: 0,
      placements: [
        ['x', 0, 0],
        ['two', 500, -300, 0.7],
      ],
    },
  ],
};
const figure = { kind: 'figure', figureId: 'incline', width: 9, height: 9, description: 'A ramp' };

test('collectGlyphIds lists each glyph of a reply once, at any depth', () => {
  const table = { kind: 'table', hasHeader: false, rows: [[[formula]]] };
  expect(collectGlyphIds({ items: [{ stem: [table], options: [[formula]] }] })).toEqual([
    'x',
    'two',
  ]);
});

test('collectFigureIds finds a figure inside a list', () => {
  expect(collectFigureIds([{ kind: 'list', start: 1, items: [[figure]] }])).toEqual(['incline']);
});

test('toPlainText gives formulas and figures in words', () => {
  expect(toPlainText([buildParagraph('Find'), formula, figure])).toBe('Find\nx squared\nA ramp');
});

test('createExcerpt cuts long text at the end of a word', () => {
  const excerpt = createExcerpt([buildParagraph('A solid sphere rolls down')], 10);
  expect(toPlainText(excerpt)).toBe('A solid sphere…');
});

test('createExcerpt joins short blocks into one paragraph', () => {
  const excerpt = createExcerpt([buildParagraph('Find'), formula], 100);
  expect(toPlainText(excerpt).trim()).toBe('Find x squared');
});
