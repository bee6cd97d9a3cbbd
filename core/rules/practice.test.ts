import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceLevel, INITIAL_LEVEL_STATE, markPracticeAnswer, selectQuestion } from './practice';

describe('advanceLevel', () => {
  const OUTCOMES = { C: 'correct', W: 'wrong', B: 'blank' };
  const replayLevel = (letters: Iterable<string>) =>
    [...letters].map(letter => OUTCOMES[letter]).reduce(advanceLevel, INITIAL_LEVEL_STATE).level;

  test.for([
    ['starts at 2', '', 2],
    ['stays after two correct', 'CC', 2],
    ['rises after three correct', 'CCC', 3],
    ['restarts the correct streak on a rise', 'CCCCC', 3],
    ['stays after one wrong', 'W', 2],
    ['falls after two wrong', 'WW', 1],
    ['restarts the wrong streak on a fall', 'CCCCCCWWW', 3],
    ['ends the correct streak on a wrong answer', 'CCWCC', 2],
    ['ends the wrong streak on a correct answer', 'WCW', 2],
    ['ignores a blank', 'CCBC', 3],
    ['stops at 1', 'WWWWWW', 1],
    ['rises from 1 after three correct', 'WWWWWCCC', 2],
    ['stops at 5', 'C'.repeat(15), 5],
    ['falls from 5 after two wrong', `${'C'.repeat(14)}WW`, 4],
  ] as const)('%s', ([, letters, expected]) => {
    expect(replayLevel(letters)).toBe(expected);
  });

  test('never leaves the range 1 to 5', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('CCC', 'C', 'WW', 'W', 'B')), runs => {
        expect(replayLevel(runs.join(''))).toBeOneOf([1, 2, 3, 4, 5]);
      }),
    );
  });
});

describe('selectQuestion', () => {
  const buildExposure = (timeMs: number, isLastAnswerWrong: boolean) => ({
    lastSeenAt: new Date(timeMs),
    isLastAnswerWrong,
  });
  const expectedOrder = [
    { id: 'unseen', difficulty: 3 },
    { id: 'wrong earlier', difficulty: 3, exposure: buildExposure(3, true) },
    { id: 'wrong later', difficulty: 3, exposure: buildExposure(4, true) },
    { id: 'correct earlier', difficulty: 3, exposure: buildExposure(1, false) },
    { id: 'correct later', difficulty: 3, exposure: buildExposure(2, false) },
    { id: 'one level lower', difficulty: 2, exposure: buildExposure(5, false) },
    { id: 'one level higher', difficulty: 4 },
    { id: 'two levels lower', difficulty: 1 },
    { id: 'two levels higher', difficulty: 5 },
  ];

  test('selects by level distance, lower level, unseen, last wrong, then longest unseen', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(expectedOrder), candidates => {
        const expected = expectedOrder.find(candidate => candidates.includes(candidate));
        expect(selectQuestion(candidates, 3)).toBe(expected);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('markPracticeAnswer', () => {
  test.for([
    ['a correct answer at the time limit counts', 0, 60, 60, 'correct'],
    ['a correct answer after the time limit is a timeout', 0, 61, 60, 'timedOut'],
    ['a blank in a drill is a timeout', null, 60, 60, 'timedOut'],
    ['a blank outside a drill stays blank', null, 60, null, 'blank'],
    ['there is no limit outside a drill', 0, 900, null, 'correct'],
  ] as const)('%s', ([, value, timeSec, timeLimitSec, expected]) => {
    expect(markPracticeAnswer({ value, timeSec }, 0, timeLimitSec)).toBe(expected);
  });
});
