import type { SolutionPolicy } from '../contract/tests';
import { addGracePeriod, getEarlierTime } from './submit';

/** Until solutions are out, a figure about fewer questions would tell which answers were right. */
export const MIN_QUESTIONS_PER_FIGURE = 3;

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

/**
 * The chapters or topics that are too small to report on before solutions are out.
 * `groupIds` has one element per question that is not dropped.
 */
export function findSmallGroupIds(groupIds: readonly string[]): Set<string> {
  const questionCounts = new Map<string, number>();
  groupIds.forEach(id => questionCounts.set(id, (questionCounts.get(id) ?? 0) + 1));
  return new Set(groupIds.filter(id => (questionCounts.get(id) ?? 0) < MIN_QUESTIONS_PER_FIGURE));
}
