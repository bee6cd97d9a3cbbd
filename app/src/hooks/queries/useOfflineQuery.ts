import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { QueryResult } from './combineQueries';

interface OfflineQueryOptions<Data> {
  queryKey: QueryKey;
  fetchData: (signal: AbortSignal) => Promise<Data>;
  readStoredData: () => Promise<Data | null>;
}

/** Returns the stored copy until the server's arrives, so a dead connection delays nothing. */
export function useOfflineQuery<Data>({
  queryKey,
  fetchData,
  readStoredData,
}: OfflineQueryOptions<Data>): QueryResult<Data> {
  const stored = useQuery({
    queryKey: ['stored', ...queryKey],
    queryFn: readStoredData,
    gcTime: 0,
  });
  const remote = useQuery({ queryKey, queryFn: ({ signal }) => fetchData(signal) });
  return {
    data: remote.data ?? stored.data ?? undefined,
    error: stored.isPending ? null : remote.error,
    refetch: remote.refetch,
  };
}
