import pg from 'pg';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** PostgreSQL rejects the NUL character in text (22021) and in JSON (22P05). */
export function isUnstorableTextError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code === '22021' || error.code === '22P05');
}
