export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** One result for several named queries. It has data once all of them have. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queries);
  const isLoaded = entries.every(([, query]) => query.data !== undefined);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data;
  return {
    data: isLoaded ? data : undefined,
    error: entries.map(([, query]) => query.error).find(Boolean),
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
