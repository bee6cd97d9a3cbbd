import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';
import { ErrorState } from '../../../components/ErrorState';
import { Spinner } from '../../../components/Spinner';
import type { ListQuery } from '../../../types/listQuery';
import { Exchange } from './Exchange';
import type { ChatMessage } from './useConversation';

interface MessageListProps {
  ref: Ref<FlatList<ChatMessage>>;
  /** Newest first. */
  messages: ChatMessage[];
  history: ListQuery<unknown>;
  canRetry: boolean;
  onRetry: (message: ChatMessage) => void;
}

export function MessageList({
  ref,
  messages,
  history,
  canRetry,
  onRetry,
}: MessageListProps): ReactElement {
  const loadOlderMessages = (): unknown => history.fetchNextPage?.();
  const canLoadOlder = history.hasNextPage && !history.isFetching && !history.isFetchNextPageError;
  const olderState = history.isFetchNextPageError ? (
    <ErrorState error={history.error} onRetry={loadOlderMessages} />
  ) : (
    <Spinner />
  );
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({ item }) => (
        <Exchange message={item} canRetry={canRetry} onRetry={() => onRetry(item)} />
      )}
      ListFooterComponent={history.hasNextPage ? olderState : null}
      onEndReached={canLoadOlder ? loadOlderMessages : undefined}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    />
  );
}
