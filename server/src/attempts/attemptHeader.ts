import type { Actor } from '@ankpath/core/rules/access';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { defineBatchedOperation } from '../database/batching';
import { NotFoundError } from '../http/errors';
import type { AttemptRow } from './tables';

const MAX_CACHED_HEADERS = 100_000;

/** The fields of an attempt that never change. Times are numbers, which take less memory. */
export interface AttemptHeader {
  id: string;
  testId: string;
  studentId: string;
  startedAtMs: number;
  deadlineMs: number;
}

type HeaderRow = Pick<AttemptRow, 'id' | 'testId' | 'studentId' | 'startedAt' | 'deadline'>;

const headers = new LRUCache<string, AttemptHeader>({ max: MAX_CACHED_HEADERS });

export function cacheAttemptHeader(row: HeaderRow): void {
  headers.set(row.id, {
    id: row.id,
    testId: row.testId,
    studentId: row.studentId,
    startedAtMs: row.startedAt.getTime(),
    deadlineMs: row.deadline.getTime(),
  });
}

const loadAttemptHeader = defineBatchedOperation<string, AttemptHeader | undefined>({
  maxBatchSize: 500,
  maxQueueLength: 10_000,
  async runBatch({ pool }, attemptIds) {
    const { rows } = await pool.query<HeaderRow>({
      name: 'load-attempt-headers',
      text: `
        select header.* from json_array_elements_text($1) as requested (id), lateral (
          select id, test_id as "testId", student_id as "studentId", started_at as "startedAt", deadline
          from attempts where id = requested.id::uuid
          limit 1
        ) header`,
      values: [JSON.stringify(attemptIds)],
    });
    rows.forEach(cacheAttemptHeader);
    return attemptIds.map(id => headers.get(id));
  },
});

/** Throws NotFoundError unless the attempt is `student`'s. */
export async function getOwnAttemptHeader(
  context: ServerContext,
  student: Actor,
  attemptId: string,
): Promise<AttemptHeader> {
  const header = headers.get(attemptId) ?? (await loadAttemptHeader(context, attemptId));
  if (header?.studentId !== student.id) {
    throw new NotFoundError('attempt');
  }
  return header;
}
