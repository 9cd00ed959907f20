import type { TFunction } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text, withFallback } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { factsOnDay, originOf, timeOnDay } from '../../../features/calendar/entryLabels';
import { paintOf } from '../../../theme/entryInks';
import type { Palette } from '../../../theme/palettes';
import { dimmed, faces, heavy, radius } from '../../../theme/scales';
import { isEditable, type ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import type { Box } from '../drag/DragLabel';

interface Props {
  entry: ShownEntry;
  day: string;
  /** Its day in words, for a screen reader, where there are several. */
  dayName?: string;
  now: number;
  /** Handed down, since `useTranslation` costs more to mount than the rest of a block. */
  t: TFunction;
  box: Box;
  /** It may lie over another block, from which a rim sets it off. */
  isIndented: boolean;
  onPress(entry: ShownEntry): void;
}

const LINE_HEIGHT = 19;
const MAX_TEXT = 1.3;

/** Such a block shows its title alone, in small type. */
export const isSmall = ({ width, height }: Pick<Box, 'width' | 'height'>): boolean =>
  width < 72 || height < 32;
export const smallTitle = { fontSize: 11, lineHeight: 14 };

const forPageCss = { dataSet: { block: '' } };

const rimOn = ({ ground }: Palette): ViewStyle => ({ boxShadow: `0 0 0 1px ${ground}` });

const labelOf = ({ entry, dayName, day, now, t }: Props): string =>
  joinFacts(entry.title, dayName, factsOnDay(entry, day, now, t));

/** A busy week has a hundred of these, so they use as few parts and hooks as they can. */
export function SmallBlock(props: Props): ReactNode {
  const { entry, now, box, isIndented, onPress } = props;
  const palette = usePalette();
  const paint = paintOf(palette, entry, now);
  const isSliver = box.width < 28;
  const rim = isIndented && rimOn(palette);
  return (
    <Pressable
      role="button"
      aria-label={labelOf(props)}
      {...forPageCss}
      onPress={() => onPress(entry)}
      style={({ pressed }) => [styles.small, paint, rim, box, pressed && dimmed.pressed]}
    >
      <NativeText
        // A sliver cuts its title off, which reads better than a letter on each line.
        ellipsizeMode={isSliver ? 'clip' : 'tail'}
        numberOfLines={isSliver ? 1 : Math.floor((box.height - 3) / smallTitle.lineHeight)}
        allowFontScaling={false}
        style={[paint, styles.smallTitle]}
      >
        {entry.title}
      </NativeText>
    </Pressable>
  );
}

/** Says as much about an entry as its block has lines for. */
export function EntryBlock(props: Props): ReactNode {
  const { entry, day, now, t, box, isIndented, onPress } = props;
  const palette = usePalette();
  const { color, textDecorationLine, ...paint } = paintOf(palette, entry, now);
  const frame = [paint, isIndented && rimOn(palette)];
  const { fontScale } = useWindowDimensions();
  const lines = Math.floor((box.height - 12) / (LINE_HEIGHT * Math.min(fontScale, MAX_TEXT)));
  const details =
    lines > 2
      ? [joinFacts(timeOnDay(entry, day, t), entry.place), originOf(entry, now, t)]
      : [factsOnDay(entry, day, now, t)];
  const words = { maxFontSizeMultiplier: MAX_TEXT, style: [styles.words, { color }] };
  return (
    <Touchable
      label={labelOf(props)}
      onPress={() => onPress(entry)}
      style={[styles.block, lines < 2 && styles.low, frame, box]}
    >
      <View style={styles.titleLine}>
        <Text
          variant="label"
          numberOfLines={lines > 3 ? 2 : 1}
          {...words}
          style={[words.style, { textDecorationLine }]}
        >
          {entry.title}
        </Text>
        {entry.hasStory && <Icon icon={BookOpen} size={14} colour={color} />}
      </View>
      {lines > 1 &&
        details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="meta" numberOfLines={lines > 4 + index ? 2 : 1} {...words}>
            {detail}
          </Text>
        ))}
      {isEditable(entry) && lines > 1 && <View style={[styles.grip, { backgroundColor: color }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    gap: 1,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  low: { justifyContent: 'center', paddingVertical: 0 },
  small: {
    position: 'absolute',
    paddingLeft: 2,
    paddingTop: 1,
    borderWidth: 1,
    borderRadius: radius.xs,
    overflow: 'hidden',
  },
  smallTitle: {
    ...smallTitle,
    ...heavy,
    fontFamily: withFallback(faces.bold),
    backgroundColor: 'transparent',
  },
  grip: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 20,
    height: 2,
    borderRadius: 1,
    opacity: 0.5,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
