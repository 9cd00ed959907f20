import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  glyph: Glyph;
  title?: string;
  text: string;
  tone?: 'accent' | 'danger' | 'good';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice. With `onPress` it leads somewhere. */
export function Banner({ glyph, title, text, tone = 'accent', onPress, style }: Props): ReactNode {
  useAnnouncement(tone === 'danger' && text);
  const frame = [styles.banner, { backgroundColor: usePalette()[`${tone}Wash`] }, style];
  const content = (
    <>
      <Icon glyph={glyph} tone={tone} size={title ? 24 : 20} />
      <View style={styles.words}>
        {title !== undefined && <Text kind="strong">{title}</Text>}
        <Text kind="meta" tone={title ? 'muted' : 'text'}>
          {text}
        </Text>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={frame}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={frame}>
      {content}
      <Icon glyph={ChevronRight} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
