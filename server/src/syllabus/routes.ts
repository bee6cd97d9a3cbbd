import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { createChapter, createTopic, renameTopic, updateChapter } from './editSyllabus';
import { getRemedy, updateRemedy } from './remedies';
import { getSyllabus } from './syllabus';

export function addSyllabusRoutes(router: Router, context: ServerContext): void {
  router.addRoute(syllabusRoutes.getSyllabus, ({ actor }) => getSyllabus(context, actor));
  router.addRoute(syllabusRoutes.createChapter, ({ input }) => createChapter(context, input));
  router.addRoute(syllabusRoutes.updateChapter, ({ params, input }) =>
    updateChapter(context, params.id, input),
  );
  router.addRoute(syllabusRoutes.createTopic, ({ input }) => createTopic(context, input));
  router.addRoute(syllabusRoutes.renameTopic, ({ params, input }) =>
    renameTopic(context, params.id, input),
  );
  router.addRoute(syllabusRoutes.getRemedy, ({ params }) => getRemedy(context, params.id));
  router.addRoute(syllabusRoutes.updateRemedy, ({ params, input }) =>
    updateRemedy(context, params.id, input),
  );
}
