import { expect, test } from 'vitest';
import { PAPER_PATTERNS } from './patterns';

test.for([
  ['jeeMain', 300],
  ['neet', 720],
] as const)('the %s pattern is out of %i marks', ([name, expectedMarks]) => {
  const { questionCounts, correctMarks } = PAPER_PATTERNS[name];
  const counts = Object.values(questionCounts).flatMap(Object.values);
  expect(counts.reduce((total, count) => total + count * correctMarks, 0)).toBe(expectedMarks);
});
