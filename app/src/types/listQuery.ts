export interface ListQuery<Item> {
  /** Undefined until the first page has loaded. */
  data: readonly Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}
