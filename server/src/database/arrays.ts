import { sql, type RawBuilder } from 'kysely';

/** For `where(column, '=', anyUuid(ids))`. Unlike `in`, it is one parameter and may be empty. */
export function anyUuid(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}
