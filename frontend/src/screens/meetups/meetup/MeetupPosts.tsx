import type { OptionTime, Poll } from '@porchlight/common/contracts/polls';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftRow } from '../../../features/posts/DraftRow';
import { PostCards } from '../../../features/posts/PostCard';
import { useDrafts } from '../../../features/posts/useDrafts';
import { usePostsOfEntry } from '../../../services/posts';
import { space } from '../../../theme/scales';
import { DetailRow } from './DetailRow';

export function MeetupPosts({
  poll: { id, groupId },
  option,
}: {
  poll: Pick<Poll, 'id' | 'groupId'>;
  option: OptionTime;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = { kind: 'meetup', entryId: id } as const;
  const posts = usePostsOfEntry(entry);
  const drafts = useDrafts(groupId, useIsFocused()).data?.filter(({ link }) => link?.entryId === id);
  return (
    <View style={styles.stack}>
      <DetailRow
        icon={BookOpen}
        text={t(posts.data?.length === 0 ? 'meetup.noPost' : 'meetup.posts')}
        action={t('calendar.write.action')}
        onPress={() =>
          navigation.navigate('PostEditor', {
            groupId,
            ...entry,
            occurrenceStart: option.day ?? option.start,
          })
        }
      />
      {drafts?.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      <PostCards posts={posts} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
