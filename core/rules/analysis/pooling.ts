import { groupBy } from '../collections';
import type { QuestionOutcome } from '../scoring';

/** Until solutions are out, a figure about fewer questions would tell which answers were right. */
const MIN_QUESTIONS_PER_FIGURE = 3;

type Group = readonly { outcome: QuestionOutcome }[];

function countAnswers(group: Group): number {
  return group.filter(({ outcome }) => outcome === 'correct' || outcome === 'wrong').length;
}

/**
 * Students know which questions they left blank, so a figure is about the answered ones alone.
 * A group that holds none or all of the answers reveals nothing beyond the total.
 */
function isReportable(group: Group, totalAnswerCount: number): boolean {
  const questionCount = group.filter(({ outcome }) => outcome !== 'dropped').length;
  const answerCount = countAnswers(group);
  return (
    questionCount >= MIN_QUESTIONS_PER_FIGURE &&
    (answerCount === 0 || answerCount >= Math.min(MIN_QUESTIONS_PER_FIGURE, totalAnswerCount))
  );
}

/**
 * Merges the groups whose figures would be about one or two answers into one last group. A pool
 * that is still too small takes in another group: left out, it could be found by subtraction.
 */
export function poolSmallGroups<Question extends Group[number]>(
  groups: readonly Question[][],
): Question[][] {
  const totalAnswerCount = countAnswers(groups.flat());
  const reportableGroups = groups.filter(group => isReportable(group, totalAnswerCount));
  const pool = groups.filter(group => !reportableGroups.includes(group)).flat();
  if (pool.length === 0) {
    return reportableGroups;
  }
  if (isReportable(pool, totalAnswerCount)) {
    return [...reportableGroups, pool];
  }
  const addedGroup = [...reportableGroups]
    .sort((left, right) => left.length - right.length)
    .find(group => isReportable([...group, ...pool], totalAnswerCount));
  return [
    ...reportableGroups.filter(group => group !== addedGroup),
    [...(addedGroup ?? []), ...pool],
  ];
}

/** The topics of one attempt's `questions` that enter the topic figures only once solutions are out. */
export function findDeferredTopicIds(
  questions: readonly { topicId: string; outcome: QuestionOutcome }[],
): Set<string> {
  const totalAnswerCount = countAnswers(questions);
  const deferredGroups = [...groupBy(questions, question => question.topicId)].filter(
    ([, group]) => !isReportable(group, totalAnswerCount),
  );
  return new Set(deferredGroups.map(([topicId]) => topicId));
}
