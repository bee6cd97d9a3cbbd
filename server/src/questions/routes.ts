import { questionRoutes } from '@ankpath/core/contract/questions';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { attachGlyphs } from '../typesetting/glyphs';
import { listQuestions } from './listQuestions';
import { typesetQuestion } from './prepareQuestion';
import { createQuestion, getQuestion, updateQuestion } from './questions';

export function addQuestionRoutes(router: Router, context: ServerContext): void {
  router.addRoute(questionRoutes.listQuestions, ({ actor, input }) =>
    listQuestions(context, actor, input),
  );
  router.addRoute(questionRoutes.getQuestion, ({ actor, params }) =>
    getQuestion(context, actor, params.id),
  );
  router.addRoute(questionRoutes.createQuestion, ({ actor, input }) =>
    createQuestion(context, actor, input),
  );
  router.addRoute(questionRoutes.updateQuestion, ({ actor, params, input }) =>
    updateQuestion(context, actor, params.id, input),
  );
  router.addRoute(questionRoutes.previewQuestion, async ({ input }) =>
    attachGlyphs(context.db, await typesetQuestion(context, input)),
  );
}
