import { chatLimits } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useReducer, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Composer } from '../../../components/Composer';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { useMessages } from '../../../services/chat';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { describeError, isDeadLink } from '../../../utils/errors';
import { nameOf } from '../../../utils/text';
import { userKey } from '../../../utils/userStorage';
import { useSend } from '../pendingWrites';
import { chatLinesOf, quoteOf } from './chatLines';
import { QuotedMessage } from './ChatRow';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { useUnread } from './unread';

interface ChatNoticeProps {
  history: { data: unknown; error: unknown; refetch(): unknown };
  fills: boolean;
}

/** The loading, offline, error and empty states, low enough for the panel at its smallest. */
function ChatNotice({ history: { data, error, refetch }, fills }: ChatNoticeProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const hasFailed = !data && online && !!error;
  const text = data ? t('chat.empty') : online ? hasFailed && describeError(error, t) : t('chat.notSaved');
  return (
    <Row style={[styles.notice, fills && styles.fills]}>
      {text ? (
        <Text variant="meta" centred style={styles.text}>
          {text}
        </Text>
      ) : (
        <Spinner />
      )}
      {hasFailed && <Button compact variant="plain" label={t('general.retry')} onPress={() => refetch()} />}
    </Row>
  );
}

/** What was left in a poll's message box, and a way to keep what is there now. */
function useTypedText({ id, groupId }: Poll): [left: string, keep: (text: string) => void] {
  const key = userKey(useSession().userId, `typed/${groupId}/${id}`);
  const [left, setLeft] = useState('');
  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (text) => setLeft(text ?? ''),
      () => undefined,
    );
  }, [key]);
  // If the device is full, the text is still in the box.
  const keep = (text: string): void =>
    void (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)).catch(() => undefined);
  return [left, keep];
}

interface Props {
  poll: Poll;
  messageId?: string;
  onTyping(): void;
}

const withoutCancelling = { cancelRefetch: false };

export function Chat({ poll, messageId, onTyping }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [targetId, setTargetId] = useState(messageId);
  const history = useMessages(poll.groupId, poll.id, targetId);
  const skipToEnd = (): void => setTargetId(undefined);
  if (targetId && isDeadLink(history.error)) skipToEnd();

  const { firstUnreadId, isSeeking, noteSeen } = useUnread(poll, history, !messageId);
  const messages = isSeeking ? undefined : history.data;
  const unsent = useUnsent('message', poll.id);
  // Once the reader has skipped from a search hit to the end, the chat must not open anywhere else.
  const unreadFrom = targetId === messageId ? firstUnreadId : undefined;
  const lines = useMemo(
    () => chatLinesOf(messages ?? [], unsent, userId, unreadFrom),
    [messages, unsent, userId, unreadFrom],
  );

  const [menu, showMenuOf] = useReducer(
    (last: { id?: string; open: boolean }, id: string | undefined) => ({ id: id ?? last.id, open: !!id }),
    { open: false },
  );
  const held = lines.find(({ id }) => id === menu.id);
  const composer = useRef<{ focus(): void }>(null);
  const [replyToId, setReplyToId] = useState<string>();
  const quote = quoteOf(messages ?? [], replyToId);

  function replyTo(id: string): void {
    setReplyToId(id);
    // A closing sheet first hands the focus back to the message.
    requestAnimationFrame(() => composer.current?.focus());
  }

  const send = useSend(poll);
  const [leftInBox, keepTyped] = useTypedText(poll);
  const fetchNewer = (): void => void history.fetchPreviousPage(withoutCancelling);

  async function fetchOlder(): Promise<void> {
    // Paging must not cancel a catch-up, or the messages that it was bringing would be missed.
    if (history.isRefetching) await history.refetch(withoutCancelling);
    if (history.hasNextPage) await history.fetchNextPage(withoutCancelling);
  }

  return (
    <>
      {(!messages || lines.length === 0) && (
        <ChatNotice
          history={{ data: messages, error: history.error, refetch: history.refetch }}
          fills={lines.length === 0}
        />
      )}
      {lines.length > 0 && (
        <MessageList
          key={`${targetId} ${!messages} ${firstUnreadId}`}
          lines={lines}
          targetId={targetId}
          onHold={showMenuOf}
          onSeen={noteSeen}
          onNearOldest={fetchOlder}
          newer={history.hasPreviousPage ? { fetchMore: fetchNewer, skipToEnd } : undefined}
        />
      )}
      {held && (
        <MessageMenu
          poll={poll}
          line={held}
          open={menu.open}
          onClose={() => showMenuOf(undefined)}
          onReply={replyTo}
        />
      )}
      {quote && (
        <Row
          role="group"
          aria-label={t('chat.replyingTo', { name: nameOf(quote.author, t) })}
          style={styles.reply}
        >
          <View style={styles.fills}>
            <QuotedMessage quote={quote} tone="muted" />
          </View>
          <IconButton
            icon={X}
            size={18}
            tone="muted"
            label={t('chat.cancelReply')}
            onPress={() => setReplyToId(undefined)}
          />
        </Row>
      )}
      <Composer
        ref={composer}
        key={leftInBox}
        label={t('chat.message')}
        maxLength={chatLimits.text}
        initialText={leftInBox}
        onChangeText={keepTyped}
        onFocus={onTyping}
        onSend={(text) => {
          skipToEnd();
          send({ kind: 'message', text, replyToId: quote?.id });
          setReplyToId(undefined);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', paddingHorizontal: space.gutter },
  fills: { flex: 1 },
  reply: { zIndex: 1, paddingLeft: space.xl, paddingRight: 10, marginBottom: -space.sm },
  text: { flexShrink: 1 },
});
