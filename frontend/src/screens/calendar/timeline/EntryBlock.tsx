import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { factsOnDay, originOf, timeOnDay } from '../../../features/calendar/entryLabels';
import { paintOf } from '../../../theme/entryInks';
import { radius } from '../../../theme/scales';
import { isEditable, type ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import type { Box } from '../drag/DragLabel';

interface Props {
  entry: ShownEntry;
  day: string;
  /** Its day in words, for a screen reader, where there are several. */
  dayName?: string;
  now: number;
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

/** Says as much about an entry as its block has lines for. */
export function EntryBlock({ entry, day, dayName, now, box, isIndented, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { color, textDecorationLine, ...paint } = paintOf(palette, entry, now);
  const frame = [paint, isIndented && { boxShadow: `0 0 0 1px ${palette.ground}` }];
  const { fontScale } = useWindowDimensions();
  const lines = Math.floor((box.height - 12) / (LINE_HEIGHT * Math.min(fontScale, MAX_TEXT)));
  const facts = factsOnDay(entry, day, now, t);
  const label = joinFacts(entry.title, dayName, facts);
  if (isSmall(box)) {
    return (
      <Touchable label={label} onPress={() => onPress(entry)} style={[styles.small, frame, box]}>
        <Text
          variant="label"
          numberOfLines={Math.floor((box.height - 3) / smallTitle.lineHeight)}
          allowFontScaling={false}
          style={[styles.smallTitle, { color, textDecorationLine }]}
        >
          {entry.title}
        </Text>
      </Touchable>
    );
  }
  const details =
    lines > 2 ? [joinFacts(timeOnDay(entry, day, t), entry.place), originOf(entry, now, t)] : [facts];
  const words = { maxFontSizeMultiplier: MAX_TEXT, style: [styles.words, { color }] };
  return (
    <Touchable
      label={label}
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
  // A sliver cuts its title off, which reads better than a letter on each line.
  smallTitle: { ...smallTitle, minWidth: 43 },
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
