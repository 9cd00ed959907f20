import { chatLimits } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { Composer } from '../../../components/Composer';
import { useSession } from '../../../contexts/session';
import { useWords } from '../../../contexts/words';
import { useMessages } from '../../../services/chat';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { statusOf } from '../../../utils/faults';
import { serverNow } from '../../../utils/serverClock';
import { useSend } from '../useSend';
import { chatLinesOf, type Visit } from './chatLines';
import { ChatNotice } from './ChatNotice';
import { MessageList } from './MessageList';
import { useReadMarker } from './useReadMarker';
import { useTypedText } from './useTypedText';

interface Props {
  poll: Poll;
  messageId?: string;
  onTyping(): void;
}

const politely = { cancelRefetch: false };

export const Chat = memo(function Chat({ poll, messageId, onTyping }: Props): ReactNode {
  const { t } = useWords();
  const { userId } = useSession();
  const [soughtId, setSoughtId] = useState(messageId);
  const history = useMessages(poll.groupId, poll.id, soughtId);
  const skipToEnd = (): void => setSoughtId(undefined);
  if (soughtId && [400, 404].includes(statusOf(history.error))) skipToEnd();

  const messages = history.data;
  const unsent = useUnsent('message', poll.id);
  const [visit] = useState<Visit>(() => ({ userId, openedAt: serverNow(), readUpTo: poll.readUpTo ?? 0 }));
  const lines = useMemo(() => chatLinesOf(messages ?? [], unsent, visit), [messages, unsent, visit]);
  useReadMarker(poll, messages && (messages.at(-1)?.sequence ?? 0));

  const send = useSend(poll);
  const [leftInBox, keepTyped] = useTypedText(poll);
  const fetchNewer = (): void => void history.fetchPreviousPage(politely);

  async function fetchOlder(): Promise<void> {
    // Paging must not cancel a catch-up, or the messages that it was bringing would be missed.
    if (history.isRefetching) await history.refetch(politely);
    if (history.hasNextPage) await history.fetchNextPage(politely);
  }

  return (
    <>
      {(!messages || lines.length === 0) && <ChatNotice history={history} fills={lines.length === 0} />}
      {lines.length > 0 && (
        <MessageList
          key={`${soughtId} ${!messages}`}
          lines={lines}
          soughtId={soughtId}
          onNearOldest={fetchOlder}
          newer={history.hasPreviousPage ? { fetchMore: fetchNewer, skipToEnd } : undefined}
        />
      )}
      <Composer
        key={leftInBox}
        label={t('chat.message')}
        maxLength={chatLimits.text}
        initialText={leftInBox}
        onChangeText={keepTyped}
        onFocus={onTyping}
        onSend={(text) => {
          skipToEnd();
          send({ kind: 'message', text });
        }}
      />
    </>
  );
});
