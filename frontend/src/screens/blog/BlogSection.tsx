import type { Group } from '@porchlight/common/contracts/groups';
import type { PostSummary } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { DraftList } from '../../features/posts/DraftList';
import { MemoryCard } from '../../features/posts/MemoryCard';
import { PostCard } from '../../features/posts/PostCard';
import { PostLinkCard } from '../../features/posts/PostLinkCard';
import { useBlogOutline, useBlogPosts, useMemory, type BlogFilter } from '../../services/blog';
import { space } from '../../theme/scales';
import { useToday } from '../../utils/days';
import { BlogFilters, narrows, type Filtered } from './BlogFilters';
import { EmptyBlog } from './EmptyBlog';
import { byMonth, MonthHeading, YearHeading } from './MonthHeading';
import { PhotoWall } from './PhotoWall';

/** A month's heading, or a post. */
type FeedRow = { id: string; groupId: string; heads: 'month' | 'year' } | PostSummary;

const typeOf = (row: FeedRow): string => ('heads' in row ? row.heads : row.cover ? 'cover' : 'words');

const drawRow = ({ item }: { item: FeedRow }): ReactElement =>
  'heads' in item ? (
    item.heads === 'year' ? (
      <YearHeading groupId={item.groupId} month={item.id} />
    ) : (
      <MonthHeading month={item.id} />
    )
  ) : (
    <View style={styles.post}>
      <PostCard post={item} />
    </View>
  );

function PinnedPost({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const post = useBlogOutline(groupId).data?.pinned;
  if (!post) return null;
  return (
    <PostLinkCard
      post={post}
      caption={t('blog.post.pinned')}
      icon={Pin}
      onPress={() => navigation.navigate('Post', { groupId, postId: post.id })}
      style={styles.aboveFeed}
    />
  );
}

function BlogMemory({ groupId }: { groupId: string }): ReactNode {
  const { data: memory } = useMemory(groupId, useToday());
  return memory && <MemoryCard memory={memory} style={styles.aboveFeed} />;
}

function PostFeed(props: Filtered): ReactNode {
  const { groupId, filter } = props;
  const { t } = useTranslation();
  const query = useBlogPosts(groupId, filter);
  const rows = byMonth(query.data ?? []).flatMap<FeedRow>(({ key, items }, index, months) => [
    { id: key, groupId, heads: months[index - 1]?.key.startsWith(key.slice(0, 4)) ? 'month' : 'year' },
    ...items,
  ]);
  const head = (
    <>
      <DraftList groupId={groupId} />
      {!narrows(filter) && <PinnedPost groupId={groupId} />}
      {!narrows(filter) && <BlogMemory groupId={groupId} />}
    </>
  );

  if (rows.length) {
    return (
      <List
        data={rows}
        pages={query}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        renderItem={drawRow}
        ListHeaderComponent={head}
      />
    );
  }
  // Drafts are on the device, so they show even when the posts cannot.
  return (
    <ScrollView contentContainerStyle={styles.bare}>
      <View style={styles.head}>{head}</View>
      <Loaded query={query} skeleton={[300, 300]}>
        {() => <EmptyBlog {...props} icon={NotebookPen} text={t('blog.empty')} />}
      </Loaded>
    </ScrollView>
  );
}

export function BlogSection({ group }: { group: Group }): ReactNode {
  const [filter, setFilter] = useState<BlogFilter>({});
  const [showsPhotos, setShowsPhotos] = useState(false);
  const Body = showsPhotos ? PhotoWall : PostFeed;
  return (
    <>
      <BlogFilters
        groupId={group.id}
        filter={filter}
        onFilter={setFilter}
        showsPhotos={showsPhotos}
        onShowsPhotos={setShowsPhotos}
      />
      {/* The key starts each choice of filters at the top. */}
      <Body key={JSON.stringify(filter)} groupId={group.id} filter={filter} onFilter={setFilter} />
    </>
  );
}

export function NewPostButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      label={t('blog.newPost')}
      onPress={() => navigation.navigate('PostEditor', { groupId: group.id })}
    />
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: 14 },
  aboveFeed: { marginVertical: space.xs },
  bare: { flexGrow: 1 },
  head: { paddingHorizontal: space.gutter },
});
