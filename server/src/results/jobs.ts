import type { Job } from '../jobs/job';

export const RESULT_JOBS: Job[] = [];
