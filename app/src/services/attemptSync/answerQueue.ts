import type { Answer, Answers } from '@ankpath/core/contract/attempts';
import type { Timestamp } from '@ankpath/core/contract/common';
import { createBlankAnswer, mergeAnswer } from '@ankpath/core/rules/answers';

export interface QueueEntry {
  answer: Answer;
  /** What the server lacks: a `change` of value or mark, only `timing` and visits, or nothing. */
  unsent: 'change' | 'timing' | null;
}

/** By question ID. It and its entries are immutable, so the same object is unchanged. */
export type AnswerQueue = Record<string, QueueEntry>;

export function hasSameStamps(left: Answer, right: Answer | undefined): boolean {
  return left.at === right?.at && left.markedAt === right.markedAt;
}

export function enqueueUpdate(
  queue: AnswerQueue,
  questionId: string,
  startedAt: Timestamp,
  update: (answer: Answer) => Answer,
): AnswerQueue {
  const entry = queue[questionId];
  const previous = entry?.answer ?? createBlankAnswer(startedAt);
  const answer = mergeAnswer(previous, update(previous));
  const isChange = entry?.unsent === 'change' || !hasSameStamps(answer, previous);
  return { ...queue, [questionId]: { answer, unsent: isChange ? 'change' : 'timing' } };
}

// Many selectors read each queue, and a scan for each would slow taps as the paper fills up.
const unsentEntriesByQueue = new WeakMap<AnswerQueue, [string, QueueEntry][]>();

export function getUnsentEntries(queue: AnswerQueue): readonly [string, QueueEntry][] {
  let entries = unsentEntriesByQueue.get(queue);
  if (!entries) {
    entries = Object.entries(queue).filter(([, entry]) => entry.unsent !== null);
    unsentEntriesByQueue.set(queue, entries);
  }
  return entries;
}

export function getUnsentAnswers(queue: AnswerQueue): Answers {
  return Object.fromEntries(
    getUnsentEntries(queue).map(([questionId, entry]) => [questionId, entry.answer]),
  );
}

export function countUnsentChanges(queue: AnswerQueue): number {
  return getUnsentEntries(queue).filter(([, entry]) => entry.unsent === 'change').length;
}

/** Dequeues exactly what `sentAnswers` held. An update made since then stays queued. */
export function acknowledgeAnswers(queue: AnswerQueue, sentAnswers: Answers): AnswerQueue {
  const acknowledged = { ...queue };
  for (const [questionId, { answer }] of Object.entries(queue)) {
    const sentAnswer = sentAnswers[questionId];
    if (hasSameStamps(answer, sentAnswer)) {
      acknowledged[questionId] = { answer, unsent: answer === sentAnswer ? null : 'timing' };
    }
  }
  return acknowledged;
}

/** Takes in what other phones have saved. It dequeues nothing. */
export function mergeServerAnswers(queue: AnswerQueue, serverAnswers: Answers): AnswerQueue {
  const merged = { ...queue };
  for (const [questionId, serverAnswer] of Object.entries(serverAnswers)) {
    const entry = queue[questionId];
    const answer = entry ? mergeAnswer(serverAnswer, entry.answer) : serverAnswer;
    if (JSON.stringify(answer) !== JSON.stringify(entry?.answer)) {
      merged[questionId] = { answer, unsent: entry?.unsent ?? null };
    }
  }
  return merged;
}
