import { resultRoutes } from '@ankpath/core/contract/results';
import { testResultRoutes } from '@ankpath/core/contract/testResults';
import type { ServerContext } from '../context';
import { sendCsv } from '../http/csv';
import type { Router } from '../http/router';
import { getProgress } from './progress';
import { getQuestionResults } from './questionResults';
import { exportRankList } from './rankListExport';
import { getResult } from './result';
import { getReview, getTestSolutions } from './review';
import { listStudentResults } from './studentResults';
import { getTestResults } from './testResults';

export function addResultRoutes(router: Router, context: ServerContext): void {
  router.addRoute(resultRoutes.getResult, ({ actor, params }) =>
    getResult(context, actor, params.id),
  );
  router.addRoute(resultRoutes.getReview, ({ actor, params }) =>
    getReview(context, actor, params.id),
  );
  router.addRoute(resultRoutes.getTestSolutions, ({ actor, params }) =>
    getTestSolutions(context, actor, params.id),
  );
  router.addRoute(resultRoutes.getProgress, ({ actor }) => getProgress(context, actor));

  router.addRoute(testResultRoutes.getTestResults, ({ actor, params, input }) =>
    getTestResults(context, actor, params.id, input),
  );
  router.addRoute(testResultRoutes.getQuestionResults, ({ actor, params, input }) =>
    getQuestionResults(context, actor, params.id, input),
  );
  router.addRoute(testResultRoutes.listStudentResults, ({ actor, params, input }) =>
    listStudentResults(context, actor, params.id, input),
  );
  router.addRoute(testResultRoutes.exportRankList, async ({ actor, params, input, reply }) => {
    const { header, rowBatches } = await exportRankList(context, actor, params.id, input);
    return sendCsv(reply, 'rank-list.csv', header, rowBatches);
  });
}
