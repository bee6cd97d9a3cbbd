import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

/**
 * Background work on one record. Whether it is due is read from the record's own state, so work
 * that a killed process left unfinished is found again on the next poll.
 */
export interface Job {
  name: string;
  /** Polled every second by every process, so it must be a cheap indexed query. */
  findDueIds(context: ServerContext): Promise<string[]>;
  /** Must be safe to run twice, or when no longer due, and is run again if the record stays due. */
  run(context: ServerContext, recordId: string): Promise<void>;
}

export interface JobPayload {
  recordId: string;
}

export function getJobKey(job: Job, recordId: string): string {
  return `${job.name}:${recordId}`;
}

/** Starts a job without waiting for the next poll. In a transaction, it starts on commit. */
export async function enqueueJob(db: Database, job: Job, recordId: string): Promise<void> {
  const payload: JobPayload = { recordId };
  // run_at is the epoch so that a database clock ahead of this process cannot delay the job.
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      job_key => ${getJobKey(job, recordId)}, run_at => 'epoch'
    )`.execute(db);
}
