import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './api/apiError';
import { reportError } from './crashReports';

function reportUnexpectedError(error: Error): void {
  if (!(error instanceof ApiError)) {
    reportError(error);
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportUnexpectedError }),
  mutationCache: new MutationCache({ onError: reportUnexpectedError }),
  // NetInfo can report offline while the network works, so it triggers requests but never blocks one.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      // By default a query reports only the fields read so far. Deferred content reads them late,
      // and would miss a reply that arrived first.
      notifyOnChangeProps: 'all',
    },
    mutations: { networkMode: 'always' },
  },
});
