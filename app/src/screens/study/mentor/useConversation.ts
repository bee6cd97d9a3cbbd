import type { MessageInput, StudentMessage } from '@ankpath/core/contract/mentor';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { useEffect, useState } from 'react';
import {
  invalidateMentor,
  useMentorMessages,
  useSendMessage,
} from '../../../hooks/queries/useMentor';
import type { ListQuery } from '../../../types/listQuery';

const PENDING_POLL_INTERVAL_MS = 3_000;

export interface ChatMessage extends WithGlyphs<Omit<StudentMessage, 'role' | 'at'>> {
  /** Why the last send from this screen failed. */
  error?: unknown;
}

interface Conversation {
  history: ListQuery<unknown>;
  /** Newest first. */
  messages: ChatMessage[];
  /** Whether a failed message exists only on this screen, because it never reached the server. */
  hasUnsentMessage: boolean;
  isAwaitingReply: boolean;
  sendMessage: (input: MessageInput) => Promise<void>;
}

/** The server's history, merged with the messages sent since the screen opened. */
export function useConversation(): Conversation {
  const history = useMentorMessages();
  const { mutateAsync: postMessage } = useSendMessage();
  const [sentMessages, setSentMessages] = useState<ChatMessage[]>([]);
  const storedById = new Map(history.data?.map(message => [message.id, message]));
  const earlierMessages = [...storedById.values()].filter(
    stored => !sentMessages.some(sent => sent.id === stored.id),
  );
  const messages = [
    // The server may have answered a message whose reply never reached this device.
    ...sentMessages.map(sent => {
      const stored = storedById.get(sent.id);
      return stored?.reply ? stored : sent;
    }),
    ...earlierMessages,
  ];

  const shouldPoll =
    !history.isFetching && Boolean(history.data?.some(message => message.status === 'pending'));
  useEffect(() => {
    if (shouldPoll) {
      const timer = setInterval(invalidateMentor, PENDING_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [shouldPoll]);

  async function sendMessage({ id, text }: MessageInput): Promise<void> {
    function showMessage(fields: Pick<ChatMessage, 'status'> & Partial<ChatMessage>): void {
      const message = { id, text, reply: null, glyphs: {}, ...fields };
      setSentMessages(current => [message, ...current.filter(other => other.id !== id)]);
    }

    showMessage({ status: 'pending' });
    try {
      const { glyphs, ...reply } = await postMessage({ id, text });
      showMessage({ status: 'answered', reply, glyphs });
    } catch (error) {
      showMessage({ status: 'failed', error });
    }
  }

  return {
    history,
    messages,
    hasUnsentMessage: sentMessages.some(
      sent => sent.status === 'failed' && !storedById.has(sent.id),
    ),
    isAwaitingReply: messages.some(message => message.status === 'pending'),
    sendMessage,
  };
}
