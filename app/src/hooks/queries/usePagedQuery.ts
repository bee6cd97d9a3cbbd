import type { List } from '@ankpath/core/contract/common';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<List<Item>>;
  enabled?: boolean;
  gcTime?: number;
  refetchInterval?: number | false;
}

function flattenPages<Item>(data: InfiniteData<List<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Queries a route that replies with `{items, next}`. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    select: flattenPages<Item>,
  });
}

/** Gives each item the glyph table of its page, which flattening the pages would lose. */
export function attachPageGlyphs<Item>(page: WithGlyphs<List<Item>>): List<WithGlyphs<Item>> {
  return { items: page.items.map(item => ({ ...item, glyphs: page.glyphs })), next: page.next };
}
