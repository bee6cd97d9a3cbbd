import { challengeRoutes } from '@ankpath/core/contract/challenges';
import { paperRoutes } from '@ankpath/core/contract/papers';
import { seriesRoutes } from '@ankpath/core/contract/series';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { createTestQuestions, createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createChallengedTest, createTestSeries } from '@ankpath/dev/testing/series';
import { publishTestPaper } from '@ankpath/dev/testing/tests';
import { ALL_ADMINS, ALL_STAFF, ALL_STUDENTS, ALL_USERS, type AccessRow } from '../accessRow';

const TEST_MANAGERS = ['teacher', 'admin', 'headOffice'] as const;

const buildSeriesInput = () => ({ name: generateSuffix(), stream: 'NEET' });

const prepareSeries = async ({ server }) => ({
  params: { id: (await createTestSeries(server)).id },
});

const prepareGroup = async ({ server, college }) => ({
  params: { id: (await createChallengedTest(server, college)).group.id },
});

export const rows: AccessRow[] = [
  { route: seriesRoutes.listSeries, allowed: ALL_USERS },
  { route: seriesRoutes.getSeries, allowed: ALL_STUDENTS, prepare: prepareSeries },
  { route: seriesRoutes.getSeriesLeaderboard, allowed: ALL_STUDENTS, prepare: prepareSeries },
  {
    route: seriesRoutes.createSeries,
    allowed: ALL_ADMINS,
    prepare: () => ({ input: buildSeriesInput() }),
  },
  {
    route: seriesRoutes.updateSeries,
    allowed: ALL_ADMINS,
    prepare: async scope => ({ ...(await prepareSeries(scope)), input: buildSeriesInput() }),
  },
  { route: seriesRoutes.deleteSeries, allowed: ALL_ADMINS, prepare: prepareSeries },
  {
    route: seriesRoutes.getTestLeaderboard,
    allowed: ALL_STUDENTS,
    prepare: async ({ server, college }) => ({
      params: { id: (await publishTestPaper(server, college, { scope: 'national' })).id },
    }),
  },
  {
    route: paperRoutes.listSelectedQuestions,
    allowed: ALL_STAFF,
    prepare: () => ({ input: { questionIds: [] } }),
  },
  {
    route: paperRoutes.fillPaper,
    allowed: ALL_STAFF,
    async prepare({ server }) {
      const { physics } = await createTestSyllabus(server);
      const quotas = [{ subjectId: physics.id, type: 'single', count: 1 }];
      const difficultyMix = { easy: 100, medium: 0, hard: 0 };
      return { input: { quotas, chapterIds: [physics.chapters[0].id], difficultyMix } };
    },
  },
  {
    route: paperRoutes.swapQuestion,
    allowed: ['teacher', 'colleague', 'admin', 'headOffice'],
    async prepare({ server, college }) {
      const [{ id }] = await createTestQuestions(server, college.teacher, 2);
      return { input: { questionId: id, questionIds: [id] } };
    },
  },
  {
    route: challengeRoutes.raiseChallenge,
    allowed: ['student', 'classmate'],
    async prepare({ server, college }) {
      const { paper } = await createChallengedTest(server, college);
      return { input: { testId: paper.id, questionId: paper.questionIds[1], reason: 'Unclear.' } };
    },
  },
  { route: challengeRoutes.listOwnChallenges, allowed: ALL_STUDENTS },
  { route: challengeRoutes.listGroups, allowed: ALL_STAFF },
  { route: challengeRoutes.countOpenGroups, allowed: ALL_STAFF },
  { route: challengeRoutes.getGroup, allowed: TEST_MANAGERS, prepare: prepareGroup },
  { route: challengeRoutes.listGroupReasons, allowed: TEST_MANAGERS, prepare: prepareGroup },
  {
    route: challengeRoutes.decideGroup,
    allowed: TEST_MANAGERS,
    prepare: async scope => ({
      ...(await prepareGroup(scope)),
      input: { status: 'rejected', reason: 'The key is right.' },
    }),
  },
];
