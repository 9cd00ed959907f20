import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { Photo } from '../../features/photos/Photo';
import { useMemory } from '../../services/blog';
import { radius, space } from '../../theme/scales';
import { useToday } from '../../utils/days';

const THUMBNAIL = 52;

/** Brings back a post from about this day in an earlier year. */
export function MemoryCard({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: memory } = useMemory(groupId, useToday());
  if (!memory) return null;
  const { id: postId, title, cover } = memory.post;
  return (
    <Touchable onPress={() => navigation.navigate('Post', { groupId, postId })} style={styles.card}>
      <View style={styles.thumbnail}>
        {cover ? (
          <Photo
            mediaId={cover.mediaId}
            placeholder={cover.placeholder}
            shape={cover}
            width={THUMBNAIL}
            height={THUMBNAIL}
            radius={radius.sm}
          />
        ) : (
          <Icon icon={Sparkles} tone="accent" />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="caption" tone="accent">
          {t('blog.yearsAgo', { count: memory.yearsAgo })}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: space.xs,
    marginBottom: space.sm,
    padding: 10,
    borderRadius: radius.lg,
    backgroundColor: palette.accentWash,
  },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
}));
