import type { AnswerKey, AnswerValue } from '@ankpath/core/contract/questions';
import type { User } from '@ankpath/core/contract/users';
import { buildAnswerValue } from '../testing/practice';
import { DEMO_LOGINS } from './logins';
import { drawItem, drawNormal, drawUniform } from './random';

/** A little above average, so that the printed logins have both strong and weak topics. */
const LOGIN_ABILITY = 0.5;

export interface ModelledQuestion {
  topicId: string;
  difficulty: number;
}

const traits = new Map<string, number>();

/** A standard normal value that stays the same for `key`. */
function getTrait(key: string): number {
  const trait = traits.get(key) ?? drawNormal();
  traits.set(key, trait);
  return trait;
}

export function isDemoLogin(user: User): boolean {
  return DEMO_LOGINS.some(login => login.collegeId === user.collegeId);
}

/** A logistic item-response model, with an ability per student and an offset per topic. */
export function drawIsCorrect(student: User, { topicId, difficulty }: ModelledQuestion): boolean {
  const ability = isDemoLogin(student) ? LOGIN_ABILITY : 0.9 * getTrait(student.id);
  const logit = ability + getTrait(`${student.id} ${topicId}`) + 0.6 * (3.2 - difficulty);
  return drawUniform() < 1 / (1 + Math.exp(-logit));
}

export function drawAnswerValue(key: AnswerKey, isCorrect: boolean): AnswerValue {
  if (typeof key === 'number' && !isCorrect) {
    return drawItem([0, 1, 2, 3].filter(index => index !== key));
  }
  return buildAnswerValue(key, isCorrect);
}
