import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { DraftRow } from '../../../features/posts/DraftRow';
import { PostCards } from '../../../features/posts/PostCard';
import { useDrafts } from '../../../features/posts/useDrafts';
import { usePostsOfEntry } from '../../../services/posts';
import type { EntryParams } from '../../../utils/routes';
import { EntrySection } from './EntrySection';

export function EntryPosts({ repeats, ...entry }: EntryParams & { repeats?: boolean }): ReactNode {
  const { t } = useTranslation();
  const posts = usePostsOfEntry(entry);
  // An entry that does not repeat is the same one after it has moved.
  const drafts = (useDrafts(undefined, useIsFocused()).data ?? []).filter(
    ({ link }) =>
      link?.entryId === entry.entryId &&
      (!repeats || Date.parse(link.occurrenceStart ?? '') === Date.parse(entry.occurrenceStart)),
  );
  return (
    <>
      {drafts.length > 0 && (
        <EntrySection caption={t('editor.drafts.heading')}>
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </EntrySection>
      )}
      <EntrySection caption={t('calendar.entry.posts')} query={posts}>
        {posts.data?.length === 0 && <Text tone="muted">{t('calendar.entry.noPosts')}</Text>}
        <PostCards posts={posts} />
      </EntrySection>
    </>
  );
}
