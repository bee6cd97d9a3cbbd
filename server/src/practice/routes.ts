import { practiceRoutes } from '@ankpath/core/contract/practice';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { getAvailability } from './availability';
import { listMistakes } from './mistakes';
import { getNextQuestion } from './nextQuestion';
import { createPracticeSession } from './sessions';
import { getSessionSummary } from './sessionSummary';
import { submitPracticeAnswer } from './submitAnswer';

export function addPracticeRoutes(router: Router, context: ServerContext): void {
  router.addRoute(practiceRoutes.getAvailability, ({ actor }) => getAvailability(context, actor));
  router.addRoute(practiceRoutes.createSession, ({ actor, input }) =>
    createPracticeSession(context, actor, input),
  );
  router.addRoute(practiceRoutes.getNextQuestion, ({ actor, input }) =>
    getNextQuestion(context, actor, input.sessionId),
  );
  router.addRoute(practiceRoutes.submitAnswer, ({ actor, input }) =>
    submitPracticeAnswer(context, actor, input),
  );
  router.addRoute(practiceRoutes.getSessionSummary, ({ actor, params }) =>
    getSessionSummary(context, actor, params.id),
  );
  router.addRoute(practiceRoutes.listMistakes, ({ actor, input }) =>
    listMistakes(context, actor, input),
  );
}
