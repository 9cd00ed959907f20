import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { PostCard } from '../../../features/post/PostCard';
import { usePostsOfEntry } from '../../../services/posts';
import type { EntryParams } from '../../../utils/routes';
import { EntrySection } from './EntrySection';

export function Stories(entry: EntryParams): ReactNode {
  const { t } = useWords();
  const posts = usePostsOfEntry(entry);
  return (
    <EntrySection caption={t('calendar.entry.stories')} query={posts}>
      {posts.data?.length === 0 && <Text tone="muted">{t('calendar.entry.noStories')}</Text>}
      {posts.data?.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {posts.hasNextPage && (
        <Button
          look="quiet"
          label={t('calendar.entry.moreStories')}
          busy={posts.isFetchingNextPage}
          onPress={() => void posts.fetchNextPage()}
        />
      )}
    </EntrySection>
  );
}
