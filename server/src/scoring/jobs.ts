import type { Job } from '../jobs/job';

export const SCORING_JOBS: Job[] = [];
