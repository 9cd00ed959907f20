import type { Author } from '@porchlight/common/contracts/author';
import { MAX_PARTS, type Post, type RelatedToPost } from '@porchlight/common/contracts/posts';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Faces } from '../../../features/account/Faces';
import { DraftRow } from '../../../features/posts/DraftRow';
import { PostLinkCard } from '../../../features/posts/PostLinkCard';
import { useDrafts } from '../../../features/posts/useDrafts';
import { useGroup } from '../../../services/groups';
import { isNewPartOf } from '../../../services/stores/drafts';
import { space } from '../../../theme/scales';
import { namesOf } from '../../../utils/text';
import { Hearts } from './Hearts';

function AddPart({ post: { id, groupId, closed, parts } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDrafts(groupId, useIsFocused()).data?.find(isNewPartOf(id));
  if (draft) return <DraftRow draft={draft} />;
  if (closed) return null;
  if (parts.length >= MAX_PARTS)
    return (
      <Text variant="meta" centred>
        {t('errors.tooManyParts', { limit: MAX_PARTS })}
      </Text>
    );
  return (
    <Button
      variant="outlined"
      icon={PenLine}
      label={t('blog.part.add')}
      onPress={() => navigation.navigate('PostEditor', { groupId, partOf: id })}
    />
  );
}

/** Between the last words of a post and its thread. */
export function PostEnding({ post, attendees = [] }: { post: Post; attendees?: Author[] }): ReactNode {
  const { t } = useTranslation();
  const me = useGroup(post.groupId).data?.activeProfile;
  return (
    <View style={styles.ending}>
      <AddPart post={post} />
      {attendees.length > 0 && (
        <Row gap={space.md}>
          <View style={styles.names}>
            <Text variant="caption">{t('blog.post.attendees')}</Text>
            <Text>{namesOf(attendees, t)}</Text>
          </View>
          <Faces authors={attendees} size={32} />
        </Row>
      )}
      {me && <Hearts post={post} me={me} />}
    </View>
  );
}

/** Each takes this post's place, so that Back leads to the blog however far one reads. */
export function AdjacentPosts({ related }: { related: RelatedToPost }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.adjacent}>
      {(['previous', 'next'] as const).map((side) => {
        const post = related[side];
        return (
          post && (
            <PostLinkCard
              key={side}
              post={post}
              caption={t(`blog.post.${side}`)}
              icon={BookOpen}
              onPress={() =>
                navigation.dispatch(StackActions.replace('Post', { groupId: post.groupId, postId: post.id }))
              }
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { gap: space.md, paddingTop: space.sm },
  names: { flex: 1, gap: 2 },
  adjacent: { gap: space.sm, paddingTop: space.md },
});
