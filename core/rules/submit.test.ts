import { describe, expect, test } from 'vitest';
import { getAttemptSolutionsAt } from './release';
import { getDeadline, getSubmitOutcome, isSubmitTooLate } from './submit';

const getTime = time => new Date(`2027-03-01T${time}Z`);

const STATE = {
  startedAt: getTime('09:00'),
  deadline: getTime('10:00'),
  solutionsAt: getTime('12:05'),
  firstSubmittedAt: null,
};

test('the deadline is the end of the window if that comes first', () => {
  const paper = { durationMin: 50, endAt: getTime('10:00') };
  expect(getDeadline(getTime('09:00'), paper)).toEqual(getTime('09:50'));
  expect(getDeadline(getTime('09:30'), paper)).toEqual(getTime('10:00'));
});

test('a stamp is too late only after the window plus 5 minutes', () => {
  expect(isSubmitTooLate(getTime('12:05:00.000'), getTime('12:00'))).toBe(false);
  expect(isSubmitTooLate(getTime('12:05:00.001'), getTime('12:00'))).toBe(true);
});

describe('getSubmitOutcome', () => {
  test.for([
    ['09:30', '09:30', { status: 'submitted', submittedAt: getTime('09:30'), holdsChanges: false }],
    ['09:59', '12:04', { status: 'submitted', holdsChanges: false }],
    ['09:59', '12:05', { status: 'submitted', holdsChanges: true }],
    ['04:30', '09:30', { status: 'submitted', submittedAt: STATE.startedAt }],
    ['10:00', '10:00', { status: 'autoSubmitted', submittedAt: STATE.deadline }],
    ['10:03', '10:03', { status: 'autoSubmitted', submittedAt: STATE.deadline }],
    ['10:00', '09:59', { kind: 'save' }],
  ])('stamped %s and received at %s gives %j', ([stamp, now, expected]) => {
    expect(getSubmitOutcome(STATE, getTime(stamp), getTime(now))).toMatchObject(expected);
  });

  test('a further submit holds changes stamped up to the first', () => {
    const state = { ...STATE, firstSubmittedAt: getTime('09:30') };
    expect(getSubmitOutcome(state, getTime('10:00'), getTime('09:45'))).toEqual({
      kind: 'hold',
      cutoffAt: getTime('09:30'),
    });
  });
});

describe('getAttemptSolutionsAt', () => {
  test.for([
    ['afterClose', '09:30', '12:05'],
    ['afterSubmit', '09:30', '09:30'],
    ['afterSubmit', null, '10:05'],
    ['afterSubmit', '11:00', '10:05'],
  ])('%s with a submit received at %s is %s', ([solutions, receivedAt, expected]) => {
    const attempt = { ...STATE, submitReceivedAt: receivedAt && getTime(receivedAt) };
    const paper = { solutions, endAt: getTime('12:00') };
    expect(getAttemptSolutionsAt(paper, attempt)).toEqual(getTime(expected));
  });
});
