import type { PhotoComment } from '@porchlight/common/contracts/comments';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button } from '../../components/Button';
import { confirm, showFault } from '../../components/feedback';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/session';
import { useWords } from '../../contexts/words';
import { useDeleteComment } from '../../services/comments';
import { useGroup } from '../../services/groups';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { describeFault } from '../../utils/faults';
import { useOnline } from '../../utils/online';
import { useNow } from '../../utils/serverClock';
import { CommentRow } from './CommentRow';
import type { Outbound } from './useSending';

interface Props {
  groupId: string;
  thread: UseInfiniteQueryResult<PhotoComment[]>;
  outbound: Outbound[];
}

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < space.xxl;

function NoComments({ thread: { data, error, refetch } }: Pick<Props, 'thread'>): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  if (!data && !error && online) return <Skeleton heights={[44, 44]} />;
  const why = online ? describeFault(error) : t('general.offlineEmpty');
  return (
    <View style={styles.none}>
      <Text tone="muted" centred>
        {data ? t('blog.thread.empty') : why}
      </Text>
      {!data && online && (
        <Button label={t('general.retry')} look="plain" compact onPress={() => void refetch()} />
      )}
    </View>
  );
}

export function CommentList({ groupId, thread, outbound }: Props): ReactNode {
  const { t } = useWords();
  const dates = useDates();
  const { userId } = useSession();
  const { data: group } = useGroup(groupId);
  const deletion = useDeleteComment(groupId);
  const scroller = useRef<ScrollView>(null);
  const followsLatest = useRef(true);
  // Keeps "5 min ago" true while the viewer stays open.
  useNow();

  const comments = thread.data ?? [];
  const sending = outbound.filter(({ id }) => !comments.some((comment) => comment.id === id));
  const isSending = sending.length > 0;
  const latestId = comments.at(-1)?.id;
  const showLatest = useCallback(() => {
    if (followsLatest.current || isSending) scroller.current?.scrollToEnd({ animated: false });
  }, [isSending]);
  // A new comment may push the earliest off the page, which leaves the size as it was.
  useEffect(showLatest, [showLatest, latestId]);
  if (!comments.length && !isSending) return <NoComments thread={thread} />;

  async function remove(comment: PhotoComment): Promise<void> {
    const question = { title: t('blog.thread.deleteTitle'), quote: comment.text };
    if (!(await confirm({ ...question, action: t('general.delete'), danger: true }))) return;
    await deletion.mutateAsync(comment).catch(showFault);
  }

  function showEarlier(): void {
    followsLatest.current = false;
    void thread.fetchNextPage();
  }

  const mayDelete = ({ author }: PhotoComment): boolean =>
    author?.userId === userId || group?.role === 'owner';
  return (
    <ScrollView
      tabIndex={0}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (followsLatest.current = isAtEnd(nativeEvent))}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
    >
      {thread.hasNextPage && (
        <Button
          label={t('blog.thread.earlier')}
          look="plain"
          compact
          busy={thread.isFetchingNextPage}
          onPress={showEarlier}
        />
      )}
      <View role="list">
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            author={comment.author}
            text={comment.text}
            note={dates.ago(comment.createdAt)}
            onDelete={mayDelete(comment) ? () => void remove(comment) : undefined}
          />
        ))}
        {group &&
          sending.map(({ id, text }) => (
            <CommentRow key={id} author={group.activeProfile} text={text} note={t('blog.thread.sending')} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  none: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xxl, overflow: 'hidden' },
});
