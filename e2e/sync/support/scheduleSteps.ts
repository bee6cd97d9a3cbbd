import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import fc from 'fast-check';
import { FAULTS } from './network';

export const QUESTION_COUNT = 3;
export const DURATION_MIN = 5;

const questionIndex = fc.nat(QUESTION_COUNT - 1);
// The short ones end inside a disk write, the save delay and a slow reply.
const shortDurationMs = fc.constantFrom(
  1,
  6,
  20,
  400,
  2 * SECOND_MS,
  5 * SECOND_MS,
  25 * SECOND_MS,
);
const downtimeMs = fc.constantFrom(
  0,
  SECOND_MS,
  10 * SECOND_MS,
  MINUTE_MS,
  2 * MINUTE_MS,
  12 * MINUTE_MS,
);
const wallOffsetMs = fc.constantFrom(
  0,
  -5 * HOUR_MS,
  -2 * MINUTE_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  5 * HOUR_MS,
);

function defineStep(weight: number, kind: string, fields = {}) {
  const phoneIndex = fc.constantFrom(0, 0, 0, 1);
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), phoneIndex, ...fields }) };
}

export const scheduleArbitrary = fc.array(
  fc.oneof(
    defineStep(30, 'wait', { durationMs: shortDurationMs }),
    defineStep(28, 'answer', { questionIndex }),
    defineStep(3, 'clear', { questionIndex }),
    defineStep(4, 'view', { questionIndex }),
    defineStep(3, 'mark', { questionIndex }),
    defineStep(10, 'injectFault', { fault: fc.constantFrom(...FAULTS) }),
    defineStep(6, 'setNetwork', { isOnline: fc.boolean() }),
    defineStep(6, 'replayRequest', { requestIndex: fc.nat(50) }),
    defineStep(5, 'restart', { durationMs: downtimeMs }),
    defineStep(2, 'sleep', { durationMs: downtimeMs }),
    defineStep(4, 'setWallClock', { wallOffsetMs }),
    defineStep(4, 'setDisk', { isFull: fc.boolean() }),
    defineStep(2, 'signOutAndIn', { durationMs: shortDurationMs }),
    defineStep(1, 'submit'),
  ),
  { maxLength: 80, size: 'max' },
);
