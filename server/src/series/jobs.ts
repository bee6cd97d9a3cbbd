import type { Job } from '../jobs/job';
import { findDueSeriesIds, rebuildStandings } from './standings';

export const SERIES_JOBS: Job[] = [
  { name: 'rebuildSeriesStandings', findDueIds: findDueSeriesIds, run: rebuildStandings },
];
