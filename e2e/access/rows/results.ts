import { resultRoutes } from '@ankpath/core/contract/results';
import { testResultRoutes } from '@ankpath/core/contract/testResults';
import { publishTestPaper, completeTestAttempt } from '@ankpath/dev/testing/tests';
import { ALL_STUDENTS, type AccessRow } from '../accessRow';

const BATCH_STAFF = ['teacher', 'admin', 'headOffice'] as const;

async function prepareTest({ server, college }) {
  const { id } = await publishTestPaper(server, college, { questions: 1 });
  return { params: { id } };
}

async function prepareAttempt({ server, college }) {
  const paper = await publishTestPaper(server, college, { questions: 1 });
  const { id } = await completeTestAttempt(server, college.student, paper, [0]);
  return { params: { id } };
}

export const rows: AccessRow[] = [
  { route: resultRoutes.getResult, allowed: ['student'], prepare: prepareAttempt },
  { route: resultRoutes.getReview, allowed: ['student'], prepare: prepareAttempt },
  { route: resultRoutes.getTestSolutions, allowed: ['student', 'classmate'], prepare: prepareTest },
  { route: resultRoutes.getProgress, allowed: ALL_STUDENTS },
  { route: testResultRoutes.getTestResults, allowed: BATCH_STAFF, prepare: prepareTest },
  { route: testResultRoutes.getQuestionResults, allowed: BATCH_STAFF, prepare: prepareTest },
  { route: testResultRoutes.listStudentResults, allowed: BATCH_STAFF, prepare: prepareTest },
  { route: testResultRoutes.exportRankList, allowed: BATCH_STAFF, prepare: prepareTest },
];
