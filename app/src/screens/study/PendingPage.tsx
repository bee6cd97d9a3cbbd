import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import type { QueryResult } from '../../hooks/queries/combineQueries';

interface PendingPageProps {
  title: string;
  query: QueryResult<unknown>;
}

/** The loading or failed state of a form whose initial values come from `query`. */
export function PendingPage({ title, query }: PendingPageProps): ReactElement {
  return (
    <Page title={title} background="plain">
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
