import { useContext, type ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { IsFirstFrameContext } from '../Page/firstFrame';
import { Skeleton } from '../Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  isEmpty?: (data: Data) => boolean;
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading, failed, offline or empty state. Loaded data outlives a failed refetch. */
export function QueryState<Data>({
  query: { data, error, refetch },
  isEmpty,
  empty,
  skeleton = <Skeleton />,
  offlineMessage,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (useContext(IsFirstFrameContext)) {
    return null;
  }
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} offlineMessage={offlineMessage} />
    ) : (
      skeleton
    );
  }
  return empty && isEmpty?.(data) ? <EmptyState {...empty} /> : children(data);
}
