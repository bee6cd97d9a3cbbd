import { figureRoutes } from '@ankpath/core/contract/figures';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { createPictureFile } from '@ankpath/dev/testing/figures';
import {
  buildQuestionInput,
  createTestQuestion,
  createTestSyllabus,
} from '@ankpath/dev/testing/questions';
import { ALL_ADMINS, ALL_STAFF, ALL_USERS, type AccessRow } from '../accessRow';

const getChapter = async server => (await createTestSyllabus(server)).biology.chapters[1];

export const rows: AccessRow[] = [
  { route: syllabusRoutes.getSyllabus, allowed: ALL_USERS },
  {
    route: syllabusRoutes.createChapter,
    allowed: ALL_ADMINS,
    async prepare({ server }) {
      const { biology } = await createTestSyllabus(server);
      return {
        input: { subjectId: biology.id, name: generateSuffix(), classLevel: 12, streams: ['NEET'] },
      };
    },
  },
  {
    route: syllabusRoutes.updateChapter,
    allowed: ALL_ADMINS,
    async prepare({ server }) {
      const { id, name } = await getChapter(server);
      return { params: { id }, input: { name, classLevel: 11, streams: ['NEET', 'MHTCET'] } };
    },
  },
  {
    route: syllabusRoutes.createTopic,
    allowed: ALL_ADMINS,
    prepare: async ({ server }) => ({
      input: { chapterId: (await getChapter(server)).id, name: generateSuffix() },
    }),
  },
  {
    route: syllabusRoutes.renameTopic,
    allowed: ALL_ADMINS,
    async prepare({ server }) {
      const { id, name } = (await getChapter(server)).topics[0];
      return { params: { id }, input: { name } };
    },
  },
  {
    route: syllabusRoutes.getRemedy,
    allowed: ALL_USERS,
    prepare: async ({ server }) => ({ params: { id: (await createTestSyllabus(server)).topicId } }),
  },
  {
    route: syllabusRoutes.updateRemedy,
    allowed: ALL_STAFF,
    prepare: async ({ server }) => ({
      params: { id: (await createTestSyllabus(server)).topicId },
      input: { remedy: 'Write the torque equation first.' },
    }),
  },
  { route: questionRoutes.listQuestions, allowed: ALL_STAFF },
  {
    route: questionRoutes.previewQuestion,
    allowed: ALL_STAFF,
    prepare: () => ({ input: { stem: 'Find $x$.' } }),
  },
  {
    route: questionRoutes.createQuestion,
    allowed: ALL_STAFF,
    prepare: async ({ server }) => ({ input: await buildQuestionInput(server) }),
  },
  {
    route: questionRoutes.getQuestion,
    allowed: ['teacher', 'colleague', 'admin', 'headOffice'],
    prepare: async ({ server, college }) => ({
      params: { id: (await createTestQuestion(server, college.teacher)).id },
    }),
  },
  {
    route: questionRoutes.updateQuestion,
    allowed: ['teacher', 'admin', 'headOffice'],
    async prepare({ server, college }) {
      const { id, ...input } = await createTestQuestion(server, college.teacher, {
        openForPractice: true,
      });
      return { params: { id }, input };
    },
  },
  {
    route: figureRoutes.uploadFigure,
    allowed: ALL_STAFF,
    prepare: async () => ({ file: await createPictureFile() }),
  },
  {
    route: figureRoutes.getFigure,
    allowed: ALL_USERS,
    async prepare({ college }) {
      const file = await createPictureFile();
      const { id } = await college.teacher.call(figureRoutes.uploadFigure, { file });
      return { params: { id } };
    },
  },
];
