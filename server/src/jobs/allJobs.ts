import { DELETION_JOBS } from '../deletion/jobs';
import { IMPORT_JOBS } from '../imports/jobs';
import { regradePracticeAnswersJob } from '../practice/regradeAnswers';
import { SCORING_JOBS } from '../scoring/jobs';
import { SERIES_JOBS } from '../series/jobs';
import type { Job } from './job';

export const ALL_JOBS: Job[] = [
  ...SCORING_JOBS,
  ...SERIES_JOBS,
  regradePracticeAnswersJob,
  ...IMPORT_JOBS,
  ...DELETION_JOBS,
];
