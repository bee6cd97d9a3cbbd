import { useContext, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ListQuery } from '../../types/listQuery';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { IsFirstFrameContext } from '../Page/firstFrame';
import { PageFrame, type PageFrameProps } from '../Page/PageFrame';
import { useRefreshControl } from '../Page/useRefreshControl';
import { QueryState } from '../QueryState';
import { Spinner } from '../Spinner';

/** About one screen of cards. */
const INITIAL_ITEM_COUNT = 4;
/** In screens. The default of 21 is more than a cheap phone draws quickly. */
const MOUNTED_WINDOW_SIZE = 5;

interface ListPageProps<Item> extends PageFrameProps {
  /** The result of `usePagedQuery`, or of any query whose data is an array. */
  query: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** Null where `listHeader` is a whole page without any item. */
  empty: EmptyStateProps | null;
  /** Scrolls with the items, above the first. */
  listHeader?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A Page whose content is a virtualised list that loads its next page near the end. */
export function ListPage<Item>({
  query,
  renderItem,
  getKey,
  empty,
  listHeader,
  onRefresh = query.refetch,
  ...frameProps
}: ListPageProps<Item>): ReactElement {
  const isFirstFrame = useContext(IsFirstFrameContext);
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }

  const nextPageState = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={loadNextPage} />
  ) : (
    <Spinner />
  );
  return (
    <PageFrame {...frameProps}>
      {contentStyle =>
        !isFirstFrame && (
          <FlatList
            data={query.data}
            initialNumToRender={INITIAL_ITEM_COUNT}
            windowSize={MOUNTED_WINDOW_SIZE}
            keyExtractor={getKey}
            renderItem={({ item, index }) => renderItem(item, index)}
            ItemSeparatorComponent={ItemSeparator}
            ListHeaderComponent={
              listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null
            }
            ListEmptyComponent={
              <View>
                <QueryState query={{ ...query, refetch: onRefresh }}>
                  {() => empty && <EmptyState {...empty} />}
                </QueryState>
              </View>
            }
            ListFooterComponent={query.hasNextPage ? nextPageState : null}
            onEndReached={query.isFetchNextPageError || query.isFetching ? undefined : loadNextPage}
            onEndReachedThreshold={1}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
          />
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.gap },
  listHeader: { gap: spacing.gap, marginBottom: spacing.gap },
});
