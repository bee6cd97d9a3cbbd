import { DEFAULT_PAGE_SIZE, type List, type PageQuery } from '@ankpath/core/contract/common';
import type { SelectQueryBuilder, Simplify } from 'kysely';

/** Runs one page of `query`, which must have a total order. The cursor is a row offset. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor = '0', limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<List<Simplify<Row>>> {
  const offset = Number(cursor);
  const rows = await query
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return { items: rows.slice(0, limit), next: rows.length > limit ? String(offset + limit) : null };
}
