import { chatLimits } from '@porchlight/common/contracts/chat';
import type { Poll } from '@porchlight/common/contracts/polls';
import { SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { Button } from '../../../components/Button';
import { Composer } from '../../../components/Composer';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { markRead, useMessages } from '../../../services/chat';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { space } from '../../../theme/scales';
import { useOnline, whenAppInView } from '../../../utils/appState';
import { describeError, isDeadLink } from '../../../utils/errors';
import { serverNow } from '../../../utils/serverClock';
import { userKey } from '../../../utils/userStorage';
import { useSend } from '../pendingWrites';
import { chatLinesOf, type Visit } from './chatLines';
import { MessageList } from './MessageList';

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

/** Tells the server how far I have read, while this chat is really in front of me. */
function useReadMarker({ id: pollId, groupId, readUpTo }: Poll, shownUpTo: number | undefined): void {
  const client = useQueryClient();
  const isInFront = useIsFocused();
  const online = useOnline();
  // A marker that fails is sent again with the next message or connection.
  const report = useThrottledCallback(
    (sequence: number) => markRead(client, { groupId, pollId, readUpTo: sequence }).catch(() => undefined),
    2 * SECOND,
  );

  useEffect(() => {
    if (!isInFront) return void report.flush();
    if (!online || shownUpTo === undefined || shownUpTo <= (readUpTo ?? -1)) return;
    return whenAppInView(() => void report(shownUpTo));
  }, [isInFront, online, shownUpTo, readUpTo, report]);
  useEffect(() => () => void report.flush(), [report]);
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

  const messages = history.data;
  const unsent = useUnsent('message', poll.id);
  const [visit] = useState<Visit>(() => ({ userId, openedAt: serverNow(), readUpTo: poll.readUpTo ?? 0 }));
  const lines = chatLinesOf(messages ?? [], unsent, visit);
  useReadMarker(poll, messages && (messages.at(-1)?.sequence ?? 0));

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
      {(!messages || lines.length === 0) && <ChatNotice history={history} fills={lines.length === 0} />}
      {lines.length > 0 && (
        <MessageList
          key={`${targetId} ${!messages}`}
          lines={lines}
          targetId={targetId}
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
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', paddingHorizontal: space.gutter },
  fills: { flex: 1 },
  text: { flexShrink: 1 },
});
