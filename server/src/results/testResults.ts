import type {
  GroupFilter,
  GroupResult,
  Participation,
  TestResults,
} from '@ankpath/core/contract/testResults';
import type { Actor } from '@ankpath/core/rules/access';
import {
  buildDistribution,
  getHighestScore,
  type CohortScores,
} from '@ankpath/core/rules/analysis/distribution';
import { multiplyMarks } from '@ankpath/core/rules/marks';
import { countAttempts } from '@ankpath/core/rules/ranks';
import { getTestSolutionsAt } from '@ankpath/core/rules/release';
import { canManageTest, canReadPaper } from '@ankpath/core/rules/tests';
import type { ServerContext } from '../context';
import { getCohorts } from './cohorts';
import { toResultTest } from './names';
import { loadUnfinishedCounts } from './participation';
import { getQuestionInsights } from './questionResults';
import { getStaffScope } from './staffScope';

function toGroupScores(cohort: CohortScores | undefined): GroupResult['scores'] {
  if (!cohort) {
    return null;
  }
  const { average, top, scoreCounts } = cohort;
  return { average, top, highestScore: getHighestScore(scoreCounts) };
}

export async function getTestResults(
  context: ServerContext,
  actor: Actor,
  testId: string,
  filter: GroupFilter,
): Promise<TestResults> {
  const scope = await getStaffScope(context, actor, testId, filter);
  const { test, rankStatus, nameScope, filterGroups } = scope;
  const selectedId = scope.group?.id ?? testId;
  const comparedKind = test.scope === 'national' ? 'campus' : 'batch';
  const comparedGroups = filterGroups.filter(group => group.kind === comparedKind);
  const countedGroups = scope.group ? [...comparedGroups, scope.group] : comparedGroups;
  const batchIds = countedGroups.filter(group => group.kind === 'batch').map(group => group.id);
  const [getUnfinishedCounts, cohorts, insights] = await Promise.all([
    loadUnfinishedCounts(context.db, test, batchIds),
    getCohorts(context.db, testId, [selectedId, ...comparedGroups.map(group => group.id)]),
    getQuestionInsights(context, scope),
  ]);
  const getParticipation = (groupId: string): Participation => ({
    submitted: countAttempts(cohorts.get(groupId)?.scoreCounts ?? []),
    ...getUnfinishedCounts(groupId),
  });

  const maxScore = multiplyMarks(test.correctMarks, test.questionCount);
  const selectedCohort = cohorts.get(selectedId);
  return {
    test: {
      ...toResultTest(test),
      startAt: test.startAt.toISOString(),
      solutionsAt: getTestSolutionsAt(test).toISOString(),
      maxScore,
    },
    rankStatus,
    canReadPaper: canReadPaper(actor, test, context.clock.now()),
    canCorrectKey: canManageTest(actor, test),
    nameScope,
    filterGroups,
    comparedGroups: comparedGroups.map(group => ({
      ...group,
      participation: getParticipation(group.id),
      scores: toGroupScores(cohorts.get(group.id)),
    })),
    participation: getParticipation(selectedId),
    distribution: selectedCohort ? buildDistribution(selectedCohort, maxScore) : null,
    ...insights,
  };
}
