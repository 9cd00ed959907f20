import type { PostComment } from '@porchlight/common/contracts/comments';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { CommentRow } from '../../../features/comments/CommentRow';
import { ThreadStatus } from '../../../features/comments/ThreadStatus';
import type { Outbound } from '../../../features/comments/useSending';
import { Photo, pictureProps } from '../../../features/photos/Photo';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { nameOf } from '../../../utils/text';

interface HeadingProps {
  thread: UseInfiniteQueryResult<PostComment[]>;
  /** As the post has it, for when not all are loaded. */
  total: number;
}

export function ThreadHeading({ thread, total }: HeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { data, error, hasNextPage } = thread;
  const count = data && !hasNextPage ? data.length : total;
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="caption">
        {count ? t('blog.comments', { count }) : t('blog.thread.title')}
      </Text>
      {!count && <Text tone="muted">{t('blog.thread.first')}</Text>}
      {count > 0 && !data && <ThreadStatus error={error} refetch={thread.refetch} />}
      {hasNextPage && (
        <Button
          label={t('blog.thread.earlier')}
          variant="plain"
          compact
          disabled={!online}
          loading={thread.isFetchingNextPage}
          onPress={() => void thread.fetchNextPage()}
        />
      )}
    </View>
  );
}

interface CommentProps {
  groupId: string;
  comment: PostComment | Outbound;
  /** A search led to it. */
  highlighted: boolean;
  onOpenPhoto(photoId: string): void;
}

export function ThreadComment({ groupId, comment, highlighted, onOpenPhoto }: CommentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo, postPhotoId, author }: Partial<PostComment> = comment;
  const thumbnail = photo && postPhotoId && (
    <Touchable
      label={t('blog.thread.openPhoto', { name: nameOf(author, t) })}
      onPress={() => onOpenPhoto(postPhotoId)}
    >
      <Photo {...pictureProps(photo)} width={TOUCH_SIZE} height={TOUCH_SIZE} radius={radius.sm} />
    </Touchable>
  );
  return (
    <CommentRow
      role="article"
      groupId={groupId}
      comment={comment}
      thumbnail={thumbnail}
      style={highlighted && styles.highlighted}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { gap: space.xs, paddingTop: space.lg, paddingBottom: space.xs },
  highlighted: {
    marginHorizontal: -10,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
}));
