import type { PostPreview } from '@porchlight/common/contracts/posts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { radius } from '../../theme/scales';
import { Photo, pictureProps } from '../photos/Photo';

const thumbnail = { width: 68, height: 52 };

interface Props {
  post: PostPreview;
  /** Why the post is offered. */
  caption: string;
  /** Stands in for a cover. */
  icon: IconComponent;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A post in one line: its cover, a caption and its title. */
export function PostLinkCard({ post: { title, cover }, caption, icon, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      {cover ? (
        <Photo {...pictureProps(cover)} {...thumbnail} radius={radius.sm} />
      ) : (
        <View style={styles.noCover}>
          <Icon icon={icon} tone="accent" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="meta">{caption}</Text>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  noCover: {
    ...thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: palette.accentWash,
  },
  words: { flex: 1 },
}));
