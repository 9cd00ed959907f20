import type { PhotoComment } from '@porchlight/common/contracts/comments';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button } from '../../../components/Button';
import { space } from '../../../theme/scales';
import { CommentRow } from '../../comments/CommentRow';
import { ThreadStatus } from '../../comments/ThreadStatus';
import { withOutbound, type Outbound } from '../../comments/useSending';

interface Props {
  groupId: string;
  thread: UseInfiniteQueryResult<PhotoComment[]>;
  outbound: Outbound[];
}

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < space.xxl;

export function CommentList({ groupId, thread, outbound }: Props): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const followsLatest = useRef(true);

  const comments = withOutbound(thread.data, outbound);
  const isSending = outbound.length > 0;
  const latestId = comments.at(-1)?.id;
  const showLatest = useCallback(() => {
    if (followsLatest.current || isSending) scroller.current?.scrollToEnd({ animated: false });
  }, [isSending]);
  // A new comment may push the earliest off the page, which leaves the size as it was.
  useEffect(showLatest, [showLatest, latestId]);
  if (!comments.length) {
    // Without the key, the list would take over this scroller, which in browsers never gains a ref.
    return (
      <ScrollView
        key="status"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.none}
      >
        <ThreadStatus error={thread.error} refetch={thread.refetch} />
      </ScrollView>
    );
  }

  function showEarlier(): void {
    followsLatest.current = false;
    void thread.fetchNextPage();
  }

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
          variant="plain"
          compact
          loading={thread.isFetchingNextPage}
          onPress={showEarlier}
        />
      )}
      <View role="list" style={styles.list}>
        {comments.map((comment) => (
          <CommentRow key={comment.id} role="listitem" groupId={groupId} comment={comment} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  none: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.gutter },
  list: { paddingHorizontal: space.gutter },
});
