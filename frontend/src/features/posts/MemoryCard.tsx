import type { PostPreview } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../theme/scales';
import { useColumnWidth } from '../../utils/layout';
import { PhotoBanner } from '../photos/PhotoBanner';

interface Props {
  memory: { yearsAgo: number; post: PostPreview };
  /** Left out inside the group. */
  groupName?: string;
  style?: StyleProp<ViewStyle>;
}

/** Brings back a post from about this day in an earlier year. */
export function MemoryCard({ memory: { yearsAgo, post }, groupName, style }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useColumnWidth() - 2 * space.gutter;
  return (
    <Touchable
      onPress={() => navigation.navigate('Post', { groupId: post.groupId, postId: post.id })}
      style={[styles.card, style]}
    >
      <PhotoBanner
        photo={post.cover}
        width={width}
        height={Math.round(width / (groupName ? 2 : 2.8))}
        style={styles.words}
      >
        <Text variant="caption" tone="accent" numberOfLines={2}>
          {[t('blog.yearsAgo', { count: yearsAgo }), groupName].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {post.title}
        </Text>
      </PhotoBanner>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, overflow: 'hidden' },
  words: { gap: 2, paddingHorizontal: space.md, paddingBottom: 14 },
});
