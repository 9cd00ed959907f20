import type { PostCover } from '@porchlight/common/contracts/postBody';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius, space, struckThrough, TOUCH_SIZE } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';
import { Photo, pictureProps } from '../photos/Photo';

const COVER_SIZE = 64;

function Cover({ cover }: { cover: PostCover }): ReactNode {
  return <Photo {...pictureProps(cover)} width={COVER_SIZE} height={COVER_SIZE} radius={radius.sm} />;
}

/** A last line for its row, and the cover beside the row's words. */
function PostLink({ id, groupId, title, cover }: NonNullable<ShownEntry['post']>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = (): void => navigation.navigate('Post', { groupId, postId: id });
  return (
    <>
      <Touchable role="link" onPress={read} style={[styles.link, cover && styles.besideCover]}>
        <Text variant="label" tone="accent" numberOfLines={1}>
          {t('calendar.readPost', { title })}
        </Text>
      </Touchable>
      {cover && (
        <Pressable accessible={false} tabIndex={-1} onPress={read} style={styles.cover}>
          <Cover cover={cover} />
        </Pressable>
      )}
    </>
  );
}

interface Props {
  entry: ShownEntry;
  facts: string;
  isOver?: boolean;
  onPress(entry: ShownEntry): void;
  /** Ends the row with a way to the entry's post. */
  showsPost?: boolean;
}

export function EntryRow({ entry, facts, isOver, onPress, showsPost }: Props): ReactNode {
  const { t } = useTranslation();
  const inks = entryInks(usePalette(), entry.colour);
  const post = showsPost ? entry.post : undefined;
  const isDeclined = entry.myAnswer === 'no';
  const isFaint = isOver || isDeclined;
  const stripe =
    entry.kind === 'option'
      ? [styles.dashed, { borderColor: inks.open.color }]
      : { backgroundColor: inks.mark };
  return (
    <View>
      <Touchable
        label={joinFacts(entry.title, facts, entry.hasStory && t('calendar.hasPost'))}
        onPress={() => onPress(entry)}
        style={[styles.entry, post && styles.abovePost, post?.cover && styles.besideCover]}
      >
        <View style={[styles.stripe, stripe, isFaint && styles.over, post && styles.longStripe]} />
        <View style={styles.words}>
          <View style={styles.titleLine}>
            {entry.kind === 'birthday' && <Icon icon={Cake} size={16} colour={inks.open.color} />}
            <Text
              variant="strong"
              tone={isFaint ? 'muted' : 'text'}
              numberOfLines={2}
              style={[styles.title, isDeclined && struckThrough]}
            >
              {entry.title}
            </Text>
            {entry.repeats && <Icon icon={Repeat} size={13} tone="muted" />}
            {entry.hasStory && !post && <Icon icon={BookOpen} size={15} tone="accent" />}
          </View>
          <Text variant="meta" numberOfLines={2}>
            {facts}
          </Text>
        </View>
      </Touchable>
      {post && <PostLink {...post} />}
    </View>
  );
}

/** A post that stands on its date by itself. */
export function PostRow({ entry, onPress }: Pick<Props, 'entry' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { title, groupName, colour, post } = entry;
  const backgroundColor = entryInks(usePalette(), colour).mark;
  const facts = joinFacts(t('general.sections.blog'), groupName);
  return (
    <Touchable
      role="link"
      label={joinFacts(title, facts)}
      onPress={() => onPress(entry)}
      style={styles.entry}
    >
      <View style={[styles.stripe, { backgroundColor }]} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {facts}
        </Text>
      </View>
      {post?.cover && <Cover cover={post.cover} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12, paddingVertical: space.sm, borderRadius: radius.xs },
  stripe: { width: 4, borderRadius: 2 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  over: { opacity: 0.45 },
  words: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  abovePost: { paddingBottom: 3 },
  longStripe: { marginBottom: -23 },
  link: {
    minHeight: TOUCH_SIZE,
    marginTop: -8,
    paddingTop: 8,
    paddingLeft: space.md,
    borderRadius: radius.xs,
  },
  besideCover: { marginRight: COVER_SIZE + space.sm },
  cover: { position: 'absolute', top: space.sm, right: 0 },
});
