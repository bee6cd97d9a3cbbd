import type { Result } from '@ankpath/core/contract/results';
import type { Actor } from '@ankpath/core/rules/access';
import { buildResultFigures, type ReleasedData } from '@ankpath/core/rules/analysis/result';
import { getActiveQuestionIds } from '../attempts/activeAttempt';
import { getMarkedAttempt } from '../attempts/markedAttempt';
import type { ServerContext } from '../context';
import { getCohorts } from './cohorts';
import { getRankGroups, loadNameLookup, toResultTest } from './names';
import { getReleasedData } from './releasedData';

/** Leaves out the corrections to questions of an attempt in progress, because they hold keys. */
async function getVisibleData(
  context: ServerContext,
  student: Actor,
  testId: string,
): Promise<ReleasedData> {
  const [released, activeQuestionIds] = await Promise.all([
    getReleasedData(context, testId),
    getActiveQuestionIds(context.db, student.id, context.clock.now()),
  ]);
  const corrections = released.corrections.filter(
    ({ questionId }) => !activeQuestionIds.has(questionId),
  );
  return { ...released, corrections };
}

export async function getResult(
  context: ServerContext,
  student: Actor,
  attemptId: string,
): Promise<Result> {
  const { db } = context;
  const markedAttempt = await getMarkedAttempt(context, student, attemptId);
  const { row, attempt, key, totals, questions, areSolutionsOut } = markedAttempt;
  const rankGroupIds = [row.campusId, ...row.batchIds];
  const subjectIds = key.sections.map(section => section.subjectId);
  const cohortIds =
    attempt.rankStatus === 'pending' ? [] : [key.id, ...rankGroupIds, ...subjectIds];
  const [getName, rankGroups, cohorts, released] = await Promise.all([
    loadNameLookup(db, key),
    getRankGroups(db, rankGroupIds),
    getCohorts(db, key.id, cohortIds),
    areSolutionsOut ? getVisibleData(context, student, key.id) : null,
  ]);

  const test = toResultTest(key);
  const { id, status, startedAt, submittedAt, solutionsAt, answeredCount, heldAnswers } = attempt;
  return {
    test,
    attempt: { id, status, submittedAt, solutionsAt, answeredCount, heldAnswers },
    rankStatus: attempt.rankStatus,
    ...buildResultFigures({
      test,
      startedAt,
      questions,
      getName,
      ranked: { score: row.score ?? totals.score, subjects: row.subjectScores },
      rankGroups,
      cohorts,
      released,
    }),
  };
}
