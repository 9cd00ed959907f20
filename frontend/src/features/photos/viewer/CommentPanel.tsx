import { COMMENT_LENGTH, commentsApi } from '@porchlight/common/contracts/comments';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '../../../components/Composer';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { call } from '../../../services/client/api';
import { useComments } from '../../../services/comments';
import { COLUMN_WIDTH, space } from '../../../theme/scales';
import { useSending, type UnsentStore } from '../../comments/useSending';
import { useMarkSeen } from '../../notifications/useMarkSeen';
import { CommentList } from './CommentList';
import type { PhotoKind, ViewerPhoto } from './useShownPhoto';

/** The same for every photo that has comments. One with none keeps the screen. */
const SHARE_OF_SCREEN = 0.42;

interface Props {
  groupId: string;
  kind: PhotoKind;
  photo: ViewerPhoto;
  /** Such as "3 of 14". */
  position?: string;
  unsent: UnsentStore;
  open: boolean;
  onToggle(): void;
}

export function CommentPanel({ groupId, kind, photo, position, unsent, open, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const commented = kind === 'post' ? { postPhotoId: photo.id } : { flashPhotoId: photo.id };
  const thread = useComments(groupId, commented);
  const { typed, outbound, boxKey, onChangeText, send } = useSending(groupId, commented, unsent, thread.data);
  const latestAt = open ? thread.data?.at(-1)?.createdAt : undefined;
  useMarkSeen(latestAt, (upTo) => call(commentsApi.markSeen, { body: { ...commented, upTo } }));
  const count = thread.data && !thread.hasNextPage ? thread.data.length : photo.commentCount;
  const hasComments = !!count || outbound.length > 0;
  const title = count ? t('blog.comments', { count }) : t('blog.thread.title');
  return (
    <View style={[styles.panel, { paddingBottom }, open && hasComments && { height }]}>
      <Touchable aria-expanded={open} onPress={() => onToggle()} style={styles.bar}>
        <Icon icon={MessageCircle} size={20} />
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Text variant="meta" maxFontSizeMultiplier={1.4}>
          {position}
        </Text>
        <Icon icon={open ? ChevronDown : ChevronUp} size={22} tone="muted" />
      </Touchable>
      <View style={open ? hasComments && styles.thread : styles.folded}>
        {hasComments && <CommentList groupId={groupId} thread={thread} outbound={outbound} />}
        <Composer
          key={boxKey}
          label={t('blog.thread.write')}
          maxLength={COMMENT_LENGTH}
          initialText={typed}
          onChangeText={onChangeText}
          onSend={send}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.isDark ? palette.fill : palette.ground,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
  thread: { flex: 1 },
  folded: { display: 'none' },
}));
