import { addAccountRoutes } from './accounts/routes';
import { addAttemptRoutes } from './attempts/routes';
import { addChallengeRoutes } from './challenges/routes';
import { addCoachRoutes } from './coach/routes';
import type { ServerContext } from './context';
import { addDeletionRoutes } from './deletion/routes';
import { addFigureRoutes } from './figures/routes';
import { addHealthRoute } from './http/health';
import type { Router } from './http/router';
import { addImportRoutes } from './imports/routes';
import { addLibraryRoutes } from './library/routes';
import { addPracticeRoutes } from './practice/routes';
import { addQuestionRoutes } from './questions/routes';
import { addResultRoutes } from './results/routes';
import { addScoringRoutes } from './scoring/routes';
import { addSeriesRoutes } from './series/routes';
import { addStatRoutes } from './stats/routes';
import { addSyllabusRoutes } from './syllabus/routes';
import { addTestRoutes } from './tests/routes';

export function addAllRoutes(router: Router, context: ServerContext): void {
  addHealthRoute(router, context);
  addAccountRoutes(router, context);
  addImportRoutes(router, context);
  addDeletionRoutes(router, context);
  addSyllabusRoutes(router, context);
  addFigureRoutes(router, context);
  addQuestionRoutes(router, context);
  addTestRoutes(router, context);
  addAttemptRoutes(router, context);
  addScoringRoutes(router, context);
  addResultRoutes(router, context);
  addSeriesRoutes(router, context);
  addChallengeRoutes(router, context);
  addPracticeRoutes(router, context);
  addStatRoutes(router, context);
  addLibraryRoutes(router, context);
  addCoachRoutes(router, context);
}
