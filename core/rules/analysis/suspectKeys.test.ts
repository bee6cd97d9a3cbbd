import { expect, test } from 'vitest';
import { findSuspectAnswer } from './suspectKeys';

const KEY = { accepted: [0], dropped: false };

test('a wrong answer given by over half of the top scorers is suspect', () => {
  expect(findSuspectAnswer(KEY, [{ value: 2, count: 6 }], 10)).toEqual({ value: 2, count: 6 });
});

test.each([
  ['the key itself', KEY, { value: 0, count: 10 }, 10],
  ['an answer of exactly half', KEY, { value: 2, count: 5 }, 10],
  ["a single top scorer's answer", KEY, { value: 2, count: 1 }, 1],
  ['an answer to a dropped question', { accepted: [], dropped: true }, { value: 2, count: 9 }, 10],
])('%s is not suspect', (_name, key, answerCount, topScorerCount) => {
  expect(findSuspectAnswer(key, [answerCount], topScorerCount)).toBeUndefined();
});
