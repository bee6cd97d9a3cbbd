import { formatAcceptedKeys, parseAcceptedKeys } from './correctionForm';

const buildQuestion = type => ({ type, options: type === 'numeric' ? [] : [[], [], [], []] });

const VALID_CASES = [
  ['single', 'B, D', [1, 3]],
  [
    'multi',
    'A, C or A, C, D',
    [
      [0, 2],
      [0, 2, 3],
    ],
  ],
  [
    'numeric',
    '0.5 or 1.15 to 1.25',
    [
      [
        { min: '0.5', max: '0.5' },
        { min: '1.15', max: '1.25' },
      ],
    ],
  ],
];

test.each(VALID_CASES)('parses the %s keys "%s"', (type, text, keys) => {
  expect(parseAcceptedKeys(text, buildQuestion(type))).toEqual(keys);
});

test.each(VALID_CASES)('formats %s keys as "%s"', (_type, text, keys) => {
  expect(formatAcceptedKeys(keys)).toBe(text);
});

test.each([
  ['single', ''],
  ['multi', 'A, C or A, E'],
  ['multi', 'A, C or'],
  ['numeric', '1,5'],
])('accepts no key from the %s text "%s"', (type, text) => {
  expect(parseAcceptedKeys(text, buildQuestion(type))).toEqual([]);
});
