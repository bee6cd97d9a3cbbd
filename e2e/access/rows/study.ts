import { libraryRoutes } from '@ankpath/core/contract/library';
import { mentorRoutes } from '@ankpath/core/contract/mentor';
import { planRoutes } from '@ankpath/core/contract/plans';
import {
  attachModelStandIn,
  buildMessage,
  buildPlanInput,
  createTestPlan,
} from '@ankpath/dev/testing/coach';
import {
  buildFormulaInput,
  buildNoteInput,
  createEmptyChapter,
  createPdfFile,
  createTestFormula,
  createTestNote,
  uploadTestPdf,
} from '@ankpath/dev/testing/library';
import { ALL_ADMINS, ALL_STAFF, ALL_STUDENTS, ALL_USERS, type AccessRow } from '../accessRow';

async function ensureModel(server) {
  if (!server.context.model) {
    await attachModelStandIn(server);
  }
}

async function createStudentPlan({ server, college }) {
  await ensureModel(server);
  return createTestPlan(server, college.student);
}

async function prepareFormula({ server, college }) {
  const chapter = await createEmptyChapter(server);
  const { id } = await createTestFormula(college.teacher, chapter.id);
  return { params: { id }, input: buildFormulaInput(chapter.id) };
}

async function prepareNote({ server, college }) {
  const chapter = await createEmptyChapter(server);
  const { id } = await createTestNote(college.admin, chapter.id);
  return { params: { id }, input: buildNoteInput(chapter.id) };
}

export const rows: AccessRow[] = [
  { route: libraryRoutes.getLibrary, allowed: ALL_USERS },
  { route: libraryRoutes.listFormulas, allowed: ALL_USERS },
  ...[
    libraryRoutes.getFormula,
    libraryRoutes.createFormula,
    libraryRoutes.updateFormula,
    libraryRoutes.deleteFormula,
  ].map(route => ({ route, allowed: ALL_STAFF, prepare: prepareFormula })),
  ...[
    libraryRoutes.getNote,
    libraryRoutes.createNote,
    libraryRoutes.updateNote,
    libraryRoutes.deleteMaterial,
  ].map(route => ({ route, allowed: ALL_ADMINS, prepare: prepareNote })),
  {
    route: libraryRoutes.listMaterials,
    allowed: ALL_USERS,
    prepare: async ({ server }) => ({ params: { id: (await createEmptyChapter(server)).id } }),
  },
  {
    route: libraryRoutes.getMaterialFile,
    allowed: ALL_USERS,
    async prepare({ server, college }) {
      const { id } = await uploadTestPdf(college.admin, (await createEmptyChapter(server)).id);
      return { params: { id } };
    },
  },
  {
    route: libraryRoutes.uploadPdf,
    allowed: ALL_ADMINS,
    prepare: async ({ server }) => ({
      input: { chapterId: (await createEmptyChapter(server)).id, title: 'Handout' },
      file: await createPdfFile(),
    }),
  },
  { route: planRoutes.listPlans, allowed: ALL_STUDENTS },
  {
    route: planRoutes.createPlan,
    allowed: ALL_STUDENTS,
    async prepare({ server }) {
      await ensureModel(server);
      return { input: await buildPlanInput(server) };
    },
  },
  {
    route: planRoutes.endPlan,
    allowed: ['student'],
    prepare: async scope => ({ params: { id: (await createStudentPlan(scope)).id } }),
  },
  {
    route: planRoutes.updateTask,
    allowed: ['student'],
    async prepare(scope) {
      const { tasks } = await createStudentPlan(scope);
      return { params: { id: tasks[0].id }, input: { done: true } };
    },
  },
  { route: mentorRoutes.getStatus, allowed: ALL_STUDENTS },
  { route: mentorRoutes.listMessages, allowed: ALL_STUDENTS },
  {
    route: mentorRoutes.sendMessage,
    allowed: ALL_STUDENTS,
    async prepare({ server }) {
      await ensureModel(server);
      return { input: buildMessage() };
    },
  },
];
