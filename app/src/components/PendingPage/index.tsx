import type { ReactElement } from 'react';
import { ErrorState } from '../ErrorState';
import { Page } from '../Page';
import type { PageFrameProps } from '../Page/PageFrame';
import { Skeleton } from '../Skeleton';

interface PendingPageProps extends PageFrameProps {
  query: { error: unknown; refetch: () => unknown };
  offlineMessage?: string;
}

/** The loading or failed state of a screen that cannot mount until `query` has data. */
export function PendingPage({
  query,
  offlineMessage,
  ...pageProps
}: PendingPageProps): ReactElement {
  return (
    <Page {...pageProps}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} offlineMessage={offlineMessage} />
      ) : (
        <Skeleton />
      )}
    </Page>
  );
}
