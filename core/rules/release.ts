import type { SolutionPolicy } from '../contract/tests';
import { addGracePeriod, getEarlierTime } from './submit';

/** When everyone in the audience, and all staff, may see a test's solutions. */
export function getTestSolutionsAt(test: { endAt: Date }): Date {
  return addGracePeriod(test.endAt);
}

/** When the owner of an attempt may see the solutions. */
export function getAttemptSolutionsAt(
  test: { endAt: Date; solutions: SolutionPolicy },
  attempt: { deadline: Date; submitReceivedAt: Date | null },
): Date {
  if (test.solutions === 'afterClose') {
    return getTestSolutionsAt(test);
  }
  const latestTime = addGracePeriod(attempt.deadline);
  return getEarlierTime(attempt.submitReceivedAt ?? latestTime, latestTime);
}
