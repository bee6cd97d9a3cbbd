import type { Job } from '../jobs/job';

export const PRACTICE_JOBS: Job[] = [];
