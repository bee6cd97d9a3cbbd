import type { Answer } from '@ankpath/core/contract/attempts';
import {
  createBlankAnswer,
  recordFirstChoice,
  setAnswerMarked,
  setAnswerValue,
} from '@ankpath/core/rules/answers';
import { SECOND_MS } from '@ankpath/core/rules/time';
import fc from 'fast-check';

interface Action {
  phone: 'first' | 'second';
  kind: 'choose' | 'mark' | 'visit';
  value: number | null;
}

export interface AnswerVersions {
  /** Each phone's entry after each of its actions, in real order. */
  versions: Answer[];
  /** Every version twice, shuffled. */
  deliveries: Answer[];
}

const actionArbitrary = fc.record<Action>({
  phone: fc.constantFrom('first', 'second'),
  kind: fc.constantFrom('choose', 'mark', 'visit'),
  value: fc.option(fc.nat(3)),
});

function applyAction(answer: Answer, action: Action, startedAt: string, offsetMs: number): Answer {
  const now = new Date(Date.parse(startedAt) + offsetMs);
  switch (action.kind) {
    case 'choose':
      return recordFirstChoice(setAnswerValue(answer, action.value, now));
    case 'mark':
      return setAnswerMarked(answer, !answer.marked, now);
    case 'visit':
      return {
        ...answer,
        timeSec: answer.timeSec + 1,
        visits: [...(answer.visits ?? []), offsetMs],
      };
  }
}

/** Two phones that never hear of each other work on one single-answer question. */
export function createVersionsArbitrary(startedAt: string): fc.Arbitrary<AnswerVersions> {
  return fc.array(actionArbitrary, { minLength: 1 }).chain(actions => {
    const answers = { first: createBlankAnswer(startedAt), second: createBlankAnswer(startedAt) };
    const versions = actions.map((action, index) => {
      const offsetMs = (index + 1) * SECOND_MS;
      answers[action.phone] = applyAction(answers[action.phone], action, startedAt, offsetMs);
      return answers[action.phone];
    });
    return fc
      .shuffledSubarray([...versions, ...versions], { minLength: 2 * versions.length })
      .map(deliveries => ({ versions, deliveries }));
  });
}
