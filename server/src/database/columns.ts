import type { ColumnType } from 'kysely';

/** Read as `Value`, written as `JSON.stringify(value)`: pg would send an array as a SQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;
