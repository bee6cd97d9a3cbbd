import { splitIntoWords } from './splitIntoWords';

const buildText = text => ({ kind: 'text', text });
const buildFormula = pieceCount => ({
  kind: 'formula',
  label: 'x',
  pieces: Array(pieceCount).fill({}),
});

/** Writes each formula piece as `#`. */
function formatLines(content) {
  const formatWord = word => word.map(part => part.text?.trim() ?? '#').join('');
  return splitIntoWords(content).map(line => line.map(formatWord));
}

test('punctuation stays with the formula beside it', () => {
  expect(formatLines([buildText('Find ('), buildFormula(1), buildText('), then')])).toEqual([
    ['Find', '(#),', 'then'],
  ]);
});

test('a line may break between the pieces of a formula', () => {
  expect(formatLines([buildFormula(2), buildText('.')])).toEqual([['#', '#.']]);
});

test('a line break starts a new line', () => {
  expect(formatLines([buildText('Given'), { kind: 'lineBreak' }, buildFormula(1)])).toEqual([
    ['Given'],
    ['#'],
  ]);
});
