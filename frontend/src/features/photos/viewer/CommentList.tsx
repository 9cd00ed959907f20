import type { PhotoComment } from '@porchlight/common/contracts/comments';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button } from '../../../components/Button';
import { confirm, showError } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { LinkedText } from '../../../components/LinkedText';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { useDeleteComment } from '../../../services/comments';
import { useGroup } from '../../../services/groups';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { useDates } from '../../../utils/dates';
import { describeError } from '../../../utils/errors';
import { useNow } from '../../../utils/serverClock';
import { nameOf } from '../../../utils/text';
import { ProfileAvatar } from '../../account/ProfileAvatar';
import type { Outbound } from './useSending';

interface CommentRowProps extends Pick<PhotoComment, 'author' | 'text'> {
  /** When it was written, or that it is on its way. */
  note: string;
  onDelete?(): void;
}

function CommentRow({ author, text, note, onDelete }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="listitem" style={styles.row}>
      <ProfileAvatar author={author} size={32} style={styles.face} />
      <View style={styles.words}>
        <Row>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {nameOf(author, t)}
          </Text>
          <Text variant="meta" style={styles.note}>
            {note}
          </Text>
        </Row>
        <LinkedText selectable text={text} />
      </View>
      {onDelete && (
        <IconButton
          icon={Trash}
          label={t('blog.thread.delete')}
          size={18}
          tone="muted"
          onPress={() => onDelete()}
        />
      )}
    </View>
  );
}

interface Props {
  groupId: string;
  thread: UseInfiniteQueryResult<PhotoComment[]>;
  outbound: Outbound[];
}

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < space.xxl;

function NoComments({ thread: { data, error, refetch } }: Pick<Props, 'thread'>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!data && !error && online) return <Skeleton heights={[44, 44]} />;
  const why = online ? describeError(error, t) : t('general.offlineEmpty');
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.none}>
      <Text tone="muted" centred>
        {data ? t('blog.thread.empty') : why}
      </Text>
      {!data && online && (
        <Button label={t('general.retry')} variant="plain" compact onPress={() => void refetch()} />
      )}
    </ScrollView>
  );
}

export function CommentList({ groupId, thread, outbound }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { userId } = useSession();
  const { data: group } = useGroup(groupId);
  const deletion = useDeleteComment(groupId);
  const scroller = useRef<ScrollView>(null);
  const followsLatest = useRef(true);
  const now = useNow();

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
    await deletion.mutateAsync(comment).catch(showError);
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
          variant="plain"
          compact
          loading={thread.isFetchingNextPage}
          onPress={showEarlier}
        />
      )}
      <View role="list">
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            author={comment.author}
            text={comment.text}
            note={dates.ago(comment.createdAt, now)}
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
  none: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.gutter },
  row: { flexDirection: 'row', paddingLeft: space.gutter, paddingRight: 10, paddingVertical: 6 },
  face: { marginTop: space.xs },
  words: { flex: 1, paddingHorizontal: 10 },
  name: { flexShrink: 1 },
  note: { flexShrink: 0 },
});
