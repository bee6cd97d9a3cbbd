import { DAILY_MESSAGE_LIMIT, type MessageInput } from '@ankpath/core/contract/mentor';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import uuid from 'react-native-uuid';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { invalidateMentor, useMentorStatus } from '../../../hooks/queries/useMentor';
import { Composer } from './Composer';
import { Helpline } from './Helpline';
import { MessageList } from './MessageList';
import { useConversation, type ChatMessage } from './useConversation';
import { Welcome } from './Welcome';

export function MentorScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useMentorStatus().data;
  const { history, messages, hasUnsentMessage, isAwaitingReply, sendMessage } = useConversation();
  const [draft, setDraft] = useState('');
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const isAtLimit = status?.remainingCount === 0;
  const canSend = !isAtLimit && !isAwaitingReply;
  const pageProps = {
    title: t('study.mentor.title'),
    subtitle: t('study.mentor.subtitle'),
    background: 'plain',
    toolbar: <Helpline />,
  } as const;

  function sendAndScroll(input: MessageInput): void {
    void sendMessage(input);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function sendDraft(): void {
    sendAndScroll({ id: uuid.v4(), text: draft.trim() });
    setDraft('');
  }

  if (status?.isClosed) {
    return (
      <Page {...pageProps} onRefresh={invalidateMentor}>
        <EmptyState
          icon={Lock}
          title={t('study.mentor.closed')}
          message={t('study.mentor.closedMessage')}
        />
      </Page>
    );
  }
  const footer = isAtLimit ? (
    <Notice message={t('study.mentor.limitReached', { limit: DAILY_MESSAGE_LIMIT })} />
  ) : (
    <>
      {status && (
        <Text variant="caption" color="textMuted">
          {t('study.mentor.remaining', { count: status.remainingCount })}
        </Text>
      )}
      <Composer value={draft} canSend={canSend} onChange={setDraft} onSend={sendDraft} />
    </>
  );
  return (
    <Page {...pageProps} scroll={messages.length === 0} footer={footer}>
      {messages.length === 0 ? (
        <QueryState query={history} offlineMessage={t('study.mentor.offline')}>
          {() => <Welcome onChooseText={setDraft} />}
        </QueryState>
      ) : (
        <MessageList
          ref={listRef}
          messages={messages}
          history={history}
          canRetry={canSend}
          onRetry={sendAndScroll}
        />
      )}
      <UnsavedChangesGuard hasChanges={draft.trim() !== '' || hasUnsentMessage} />
    </Page>
  );
}
