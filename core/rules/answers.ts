import { MAX_RECORDED_VISITS, type Answer, type Answers } from '../contract/attempts';
import type { Timestamp } from '../contract/common';
import type { AnswerValue } from '../contract/questions';
import { isAnswered } from './marking';

// Timestamps have one fixed format, so they are compared as strings.

/** The entry of a question that has been opened but not answered. */
export function createBlankAnswer(startedAt: Timestamp): Answer {
  return { value: null, timeSec: 0, marked: false, at: startedAt };
}

/** `now`, or just after `latestSeen` if the clock is not past it. */
function getNextStamp(latestSeen: Timestamp | undefined, now: Date): Timestamp {
  const earliestMs = latestSeen === undefined ? 0 : Date.parse(latestSeen) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export function setAnswerValue(answer: Answer, value: AnswerValue, now: Date): Answer {
  return { ...answer, value, at: getNextStamp(answer.at, now) };
}

export function setAnswerMarked(answer: Answer, marked: boolean, now: Date): Answer {
  return { ...answer, marked, markedAt: getNextStamp(answer.markedAt, now) };
}

/** Records the current value as the first choice, unless there is one or the value is blank. */
export function recordFirstChoice(answer: Answer): Answer {
  if (answer.firstChoice || !isAnswered(answer.value)) {
    return answer;
  }
  return { ...answer, firstChoice: { value: answer.value, at: answer.at } };
}

/** All blank values are equal. Lists must be ascending. */
export function isSameValue(left: AnswerValue, right: AnswerValue): boolean {
  const areBothBlank = !isAnswered(left) && !isAnswered(right);
  return areBothBlank || JSON.stringify(left) === JSON.stringify(right);
}

export function countAnswered(answers: Answers): number {
  return Object.values(answers).filter(answer => isAnswered(answer.value)).length;
}

function hasLaterMark(incoming: Answer, stored: Answer): boolean {
  if (stored.markedAt !== undefined) {
    return incoming.markedAt !== undefined && incoming.markedAt > stored.markedAt;
  }
  return incoming.markedAt !== undefined || incoming.at >= stored.at;
}

function mergeVisits(stored: number[] = [], incoming: number[] = []): number[] {
  return [...new Set([...stored, ...incoming])]
    .sort((left, right) => left - right)
    .slice(0, MAX_RECORDED_VISITS);
}

function getEarlierChoice(
  stored: Answer['firstChoice'],
  incoming: Answer['firstChoice'],
): Answer['firstChoice'] {
  return incoming && (!stored || incoming.at < stored.at) ? incoming : stored;
}

/** Merges two copies of one question's entry. `stored`, the server's copy, wins on equal stamps. */
export function mergeAnswer(stored: Answer | undefined, incoming: Answer): Answer {
  if (!stored) {
    return incoming;
  }
  const { value, at } = incoming.at > stored.at ? incoming : stored;
  const { marked, markedAt } = hasLaterMark(incoming, stored) ? incoming : stored;
  const visits = mergeVisits(stored.visits, incoming.visits);
  const firstChoice = getEarlierChoice(stored.firstChoice, incoming.firstChoice);
  return {
    value,
    timeSec: Math.max(stored.timeSec, incoming.timeSec),
    marked,
    at,
    ...(markedAt !== undefined && { markedAt }),
    ...(visits.length > 0 && { visits }),
    ...(firstChoice && { firstChoice }),
  };
}
