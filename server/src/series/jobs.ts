import type { Job } from '../jobs/job';

export const SERIES_JOBS: Job[] = [];
