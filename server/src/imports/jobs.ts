import type { Job } from '../jobs/job';
import { applyImportJob } from './applyImport';
import { expireImportJob } from './expireImport';
import { reissuePasswordsJob } from './passwordSheet';

export const IMPORT_JOBS: Job[] = [applyImportJob, reissuePasswordsJob, expireImportJob];
