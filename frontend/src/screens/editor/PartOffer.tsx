import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { PostCard } from '../../features/posts/PostCard';
import { usePostsOfEntry } from '../../services/posts';
import { space } from '../../theme/scales';
import type { ScreenProps } from '../../utils/routes';

/** Offers a meetup's posts to add to. With none, or no way to know, it goes straight on to a new one. */
export function PartOffer({ meetupId, onNewPost }: { meetupId: string; onNewPost(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  const { data = [], isFetching, failureCount } = usePostsOfEntry({ kind: 'meetup', entryId: meetupId });
  const posts = data.filter(({ closed }) => !closed);
  const hasNoOffer = posts.length === 0 && (!isFetching || failureCount > 0);
  useEffect(() => {
    if (hasNoOffer) onNewPost();
  }, [hasNoOffer, onNewPost]);

  return (
    <Screen>
      <Header closes onBack={navigation.goBack} />
      {posts.length === 0 ? (
        <Skeleton heights={[38, 28, 120]} />
      ) : (
        <ScrollBody gap={space.sm}>
          <View style={styles.words}>
            <ScreenTitle variant="heading">{t('blog.part.offerTitle')}</ScreenTitle>
            <Text tone="muted">{t('blog.part.offerText')}</Text>
          </View>
          {posts.map((post) => (
            <View key={post.id} style={styles.offer}>
              <PostCard post={post} />
              <Button
                icon={PenLine}
                label={t('blog.part.add')}
                onPress={() => navigation.replace('PostEditor', { groupId: post.groupId, partOf: post.id })}
              />
            </View>
          ))}
          <Button variant="quiet" label={t('blog.part.separate')} onPress={onNewPost} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, marginBottom: space.sm },
  offer: { gap: space.md },
});
