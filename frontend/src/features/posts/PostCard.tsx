import type { CornerStyle } from '@porchlight/common/contracts/look';
import { writersOf, type PostSummary } from '@porchlight/common/contracts/posts';
import { contrastOf } from '@porchlight/common/rules/palette';
import { decorOf } from '@porchlight/common/themes/decor';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import type { Pages } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PaletteProvider, usePalette } from '../../contexts/palette';
import { paletteOf } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { useThemeFaces } from '../../theme/useThemeFaces';
import { useDates } from '../../utils/dates';
import { useColumnWidth } from '../../utils/layout';
import { namesOf } from '../../utils/text';
import { Faces } from '../account/Faces';
import { Photo, pictureProps } from '../photos/Photo';
import { Paper } from '../themes/Ornaments';
import { ThemeFrame } from '../themes/ThemeFrame';

const counted = [
  { field: 'photoCount', icon: Image, words: 'blog.photos' },
  { field: 'commentCount', icon: MessageCircle, words: 'blog.comments' },
  { field: 'heartCount', icon: Heart, words: 'blog.hearts' },
] as const;

function PostCounts({ post }: { post: PostSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      {counted.map(
        ({ field, icon, words }) =>
          post[field] > 0 && (
            <Row key={field} gap={space.xs} role="img" aria-label={t(words, { count: post[field] })}>
              <Icon icon={icon} size={16} />
              <Text variant="meta" tone="text">
                {post[field]}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}

const INSET = 12;
const COVER_SHAPE = 1.9;
/** Below this contrast with the page, a card needs an edge. */
const STANDS_OUT = 1.09;
const cardRadius: Record<CornerStyle, number> = { square: radius.xs, soft: radius.lg, round: 28 };

/** A post in a list, in its own theme. It is as wide as the screen between its gutters, and opens the post. */
export function PostCard({ post }: { post: PostSummary }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const { look, cover } = post;
  const writers = writersOf(post);
  const palette = paletteOf(look.colours);
  const faces = useThemeFaces(look.font);
  const coverWidth = useColumnWidth() - 2 * (space.gutter + INSET);
  const coverRect = { left: 0, top: 0, width: coverWidth, height: Math.round(coverWidth / COVER_SHAPE) };
  const decor = decorOf(look);
  const frame = {
    backgroundColor: palette.ground,
    borderColor:
      contrastOf(palette.ground, usePalette().ground) < STANDS_OUT ? palette.hairline : palette.ground,
    borderRadius: cardRadius[look.cornerStyle],
  };
  return (
    <PaletteProvider value={palette}>
      <Touchable
        onPress={() => navigation.navigate('Post', { groupId: post.groupId, postId: post.id })}
        style={[styles.card, frame]}
      >
        <Paper paper={decor.paper} />
        {cover && (
          <ThemeFrame
            frame={decor.frame}
            box={{ ...coverRect, radius: cover.cornerRadius, topRadius: cover.cornerRadius }}
          >
            {({ left, top, ...picture }) => <Photo {...picture} {...pictureProps(cover)} />}
          </ThemeFrame>
        )}
        <View style={styles.words}>
          <Row style={styles.top}>
            <Text
              variant="heading"
              numberOfLines={3}
              style={[
                styles.title,
                faces.title === 'Caveat_700Bold' && styles.handwritten,
                { fontFamily: faces.title },
              ]}
            >
              {post.title}
            </Text>
            {post.unread && (
              <View style={[styles.unread, { backgroundColor: palette.accent }]}>
                <Text variant="tag" tone="onAccent">
                  {t('blog.unread')}
                </Text>
              </View>
            )}
          </Row>
          {!!post.excerpt && (
            <Text numberOfLines={cover ? 2 : 4} style={[styles.excerpt, { fontFamily: faces.regular }]}>
              {post.excerpt}
            </Text>
          )}
          <Row wrap spread style={styles.byline}>
            <Row gap={space.xs} style={styles.author}>
              <Faces authors={writers} size={24} />
              <Text variant="meta" tone="text" numberOfLines={writers.length} style={styles.name}>
                {namesOf(writers, t)}
              </Text>
              <Text variant="meta" tone="text" numberOfLines={1} style={styles.date}>
                · {dates.date(post.date)}
              </Text>
            </Row>
            <PostCounts post={post} />
          </Row>
        </View>
      </Touchable>
    </PaletteProvider>
  );
}

/** A few posts within a page that scrolls by itself, with a button for more. */
export function PostCards({ posts }: { posts: Pages & { data?: PostSummary[] } }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {posts.data?.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {posts.hasNextPage && (
        <Button
          variant="quiet"
          label={t('calendar.entry.morePosts')}
          loading={posts.isFetchingNextPage}
          onPress={() => void posts.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: INSET, padding: INSET - 1, borderWidth: 1, overflow: 'hidden' },
  words: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: 2 },
  top: { alignItems: 'flex-start' },
  title: { flex: 1 },
  // Handwriting runs small.
  handwritten: { fontSize: 27, lineHeight: 30 },
  unread: { marginTop: 2, paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
  excerpt: { fontSize: 15 },
  byline: { marginTop: space.xs, rowGap: 6 },
  author: { maxWidth: '100%' },
  name: { flexShrink: 1, marginLeft: space.xs },
  date: { flexShrink: 0 },
});
