import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { testRoutes } from '@ankpath/core/contract/tests';
import { HOUR_MS } from '@ankpath/core/rules/time';
import {
  buildTestInput,
  createDraftPaper,
  getStamp,
  publishTestPaper,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { ALL_ADMINS, ALL_STAFF, ALL_STUDENTS, ALL_USERS, type AccessRow } from '../accessRow';

const COLLEGE_TEST_STAFF = ['teacher', 'admin', 'headOffice'] as const;
/** The nationwide tests here are set by the first campus's admin. */
const NATIONWIDE_PAPER_STAFF = ['admin', 'headOffice'] as const;

function getOptions(college, scope) {
  return { questions: 1, scope, author: scope === 'national' ? college.admin : college.teacher };
}

function prepareDraft(scope): AccessRow['prepare'] {
  return async ({ server, college }) => {
    const draft = await createDraftPaper(server, college, getOptions(college, scope));
    return { params: { id: draft.id }, input: draft };
  };
}

function preparePublished(scope, buildInput = _paper => undefined): AccessRow['prepare'] {
  return async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, getOptions(college, scope));
    return { params: { id: paper.id }, input: buildInput(paper) };
  };
}

function prepareUnstarted(scope): AccessRow['prepare'] {
  return async ({ server, college }) => {
    const options = { ...getOptions(college, scope), startAt: getStamp(server, HOUR_MS) };
    return { params: { id: (await publishTestPaper(server, college, options)).id } };
  };
}

function prepareAttempt(input?): AccessRow['prepare'] {
  return async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { questions: 1 });
    return { params: { id: (await startTestAttempt(college.student, paper)).id }, input };
  };
}

function buildScopeRows(scope, { setters, managers, viewers, audience }): AccessRow[] {
  const published = preparePublished(scope);
  const correction = preparePublished(scope, paper => ({
    questionId: paper.questionIds[0],
    dropped: true,
    reason: 'No option is right.',
  }));
  return [
    {
      route: testRoutes.createTest,
      allowed: setters,
      prepare: async ({ server, college }) => ({
        input: await buildTestInput(server, college, { scope, questionIds: [] }),
      }),
    },
    { route: testRoutes.getTest, allowed: viewers, prepare: published },
    { route: testRoutes.previewTest, allowed: managers, prepare: published },
    { route: testRoutes.updateTest, allowed: managers, prepare: prepareDraft(scope) },
    { route: testRoutes.publishTest, allowed: managers, prepare: prepareDraft(scope) },
    { route: testRoutes.copyTest, allowed: managers, prepare: published },
    { route: testRoutes.deleteTest, allowed: managers, prepare: prepareUnstarted(scope) },
    { route: testRoutes.getBriefing, allowed: audience, prepare: published },
    {
      route: attemptRoutes.startAttempt,
      allowed: audience,
      prepare: preparePublished(scope, paper => ({ testId: paper.id })),
    },
    { route: attemptRoutes.listLateSubmits, allowed: viewers, prepare: published },
    {
      route: attemptRoutes.decideHeldAnswers,
      allowed: managers,
      prepare: preparePublished(scope, () => ({ decision: 'accept' })),
    },
    { route: correctionRoutes.listCorrections, allowed: managers, prepare: published },
    { route: correctionRoutes.previewCorrection, allowed: managers, prepare: correction },
    { route: correctionRoutes.createCorrection, allowed: managers, prepare: correction },
  ];
}

export const rows: AccessRow[] = [
  { route: testRoutes.listTests, allowed: ALL_USERS },
  ...buildScopeRows('college', {
    setters: COLLEGE_TEST_STAFF,
    managers: COLLEGE_TEST_STAFF,
    viewers: COLLEGE_TEST_STAFF,
    audience: ['student', 'classmate'],
  }),
  ...buildScopeRows('national', {
    setters: ALL_ADMINS,
    managers: NATIONWIDE_PAPER_STAFF,
    viewers: ALL_STAFF,
    audience: ALL_STUDENTS,
  }),
  { route: attemptRoutes.getAttempt, allowed: ['student'], prepare: prepareAttempt() },
  { route: attemptRoutes.getPaper, allowed: ['student'], prepare: prepareAttempt() },
  {
    route: attemptRoutes.saveAnswers,
    allowed: ['student'],
    prepare: prepareAttempt({ answers: {} }),
  },
  {
    route: attemptRoutes.submitAttempt,
    allowed: ['student'],
    prepare: prepareAttempt({ answers: {} }),
  },
];
