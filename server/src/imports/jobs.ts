import type { Job } from '../jobs/job';
import { applyImportJob } from './applyImport';
import { expireImportJob } from './expireImport';
import { reissuePasswordsJob } from './reissuePasswords';

export const IMPORT_JOBS: Job[] = [applyImportJob, reissuePasswordsJob, expireImportJob];
