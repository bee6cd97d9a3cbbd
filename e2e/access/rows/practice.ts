import { practiceRoutes } from '@ankpath/core/contract/practice';
import { statRoutes } from '@ankpath/core/contract/stats';
import {
  createPracticeTopic,
  fetchNextQuestion,
  startPractice,
} from '@ankpath/dev/testing/practice';
import { ALL_STUDENTS, type AccessRow } from '../accessRow';

async function startStudentSession({ server, college }) {
  return startPractice(college.student, await createPracticeTopic(server, college.teacher, 1));
}

export const rows: AccessRow[] = [
  ...Object.values(statRoutes).map(route => ({ route, allowed: ALL_STUDENTS })),
  { route: practiceRoutes.getAvailability, allowed: ALL_STUDENTS },
  { route: practiceRoutes.listMistakes, allowed: ALL_STUDENTS },
  {
    route: practiceRoutes.createSession,
    allowed: ALL_STUDENTS,
    async prepare({ server, college }) {
      const { chapterId } = await createPracticeTopic(server, college.teacher, 0);
      return { input: { mode: 'standard', chapterId } };
    },
  },
  {
    route: practiceRoutes.getNextQuestion,
    allowed: ['student'],
    prepare: async scope => ({ input: { sessionId: (await startStudentSession(scope)).id } }),
  },
  {
    route: practiceRoutes.submitAnswer,
    allowed: ['student'],
    async prepare(scope) {
      const session = await startStudentSession(scope);
      const { question } = await fetchNextQuestion(scope.college.student, session);
      return { input: { sessionId: session.id, questionId: question.id, value: 0, timeSec: 30 } };
    },
  },
  {
    route: practiceRoutes.getSessionSummary,
    allowed: ['student'],
    prepare: async scope => ({ params: { id: (await startStudentSession(scope)).id } }),
  },
];
