import type { PostSummary } from '@porchlight/common/contracts/posts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { useWords } from '../../contexts/words';
import { DraftList } from '../../features/drafts/DraftList';
import { PostCard } from '../../features/post/PostCard';
import { useBlogPosts } from '../../services/blog';
import { space } from '../../theme/scales';
import { narrows, type Filtered } from './filtered';
import { MemoryCard } from './MemoryCard';
import { MonthHeading } from './MonthHeading';
import { NothingYet } from './NothingYet';
import { byMonth } from './runsOf';

/** A month's heading, or a post. */
type FeedRow = string | PostSummary;

const keyOf = (row: FeedRow): string => (typeof row === 'string' ? row : row.id);

const typeOf = (row: FeedRow): string => (typeof row === 'string' ? 'month' : row.cover ? 'cover' : 'words');

const drawRow = ({ item }: { item: FeedRow }): ReactElement =>
  typeof item === 'string' ? (
    <MonthHeading month={item} />
  ) : (
    <View style={styles.post}>
      <PostCard post={item} />
    </View>
  );

export function PostFeed(props: Filtered): ReactNode {
  const { groupId, filter } = props;
  const { t } = useWords();
  const query = useBlogPosts(groupId, filter);
  const rows = useMemo(
    () => byMonth(query.data ?? []).flatMap<FeedRow>(({ key, items }) => [key, ...items]),
    [query.data],
  );
  const head = (
    <>
      <DraftList groupId={groupId} />
      {!narrows(filter) && <MemoryCard groupId={groupId} />}
    </>
  );

  if (rows.length) {
    return (
      <List
        data={rows}
        pages={query}
        keyExtractor={keyOf}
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
        {() => <NothingYet {...props} glyph={NotebookPen} text={t('blog.empty')} />}
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: 14 },
  bare: { flexGrow: 1 },
  head: { paddingHorizontal: space.gutter },
});
