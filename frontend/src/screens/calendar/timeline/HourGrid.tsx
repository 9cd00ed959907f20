import { HOUR } from '@porchlight/common/durations';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { momentOfInput } from '../../../device/Device';
import { dayOf, timeOf, twoDigits, useDates, type Moment } from '../../../utils/dates';
import type { ShownEntry } from '../../../utils/shownEntry';
import { unlessSwiped } from '../Swipeable';
import { EntryBlock, isSmall, SmallBlock } from './EntryBlock';
import { PileBlock, PileSheet, type Pile } from './PileBlock';
import { columnAt } from './timelineDrag';
import { TOP_PADDING, topOf, type Timeline } from './timelineLayout';

function hoursOf({ columns: [first, second] }: Timeline): Moment[] {
  if (first && !second)
    return Array.from({ length: Math.ceil(first.length / HOUR) }, (_, row) => first.instantAt(row * HOUR));
  return Array.from({ length: 24 }, (_, row) => momentOfInput('time', `${twoDigits(row)}:00`));
}

interface Props {
  timeline: Timeline;
  /** Where a keyboard or a screen reader adds an event. */
  chosen: string;
  now: number;
  onOpen(entry: ShownEntry): void;
}

/** The hours of a day or of a week, with their entries. */
export function HourGrid({ timeline, chosen, now, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const { columns, columnWidth, hourHeight, labels, margin, blocks } = timeline;
  const open = unlessSwiped(onOpen);
  // Kept here, since a new entry or a turn of the phone makes other piles.
  const [listed, setListed] = useState<Pile & { open: boolean }>();
  const list = unlessSwiped((pile: Pile) => setListed({ ...pile, open: true }));
  const today = columns.find(({ day }) => day === dayOf(now));
  const dayNames = new Map(columns.length > 1 ? columns.map(({ day }) => [day, dates.weekday(day)]) : []);
  const row = { height: hourHeight, marginLeft: labels, marginRight: margin };
  const label = [styles.label, { left: -labels, width: labels - 5 }, columns.length > 1 && styles.smallLabel];

  // One button spans each hour of a week, since 168 of them would be slow to draw and to tab through.
  const addAt = (hour: Moment): ((event: GestureResponderEvent) => void) =>
    unlessSwiped(({ nativeEvent: { pageX } }) =>
      navigation.navigate('EventEditor', {
        date: pageX ? columnAt(timeline, pageX).day : chosen,
        start: timeOf(hour),
      }),
    );

  return (
    <View style={styles.grid}>
      {columns.slice(1).map(({ left }) => (
        <View key={left} style={[styles.divider, { left }]} />
      ))}
      {hoursOf(timeline).map((hour, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t('calendar.addAt', { time: dates.time(hour) })}
          onPress={addAt(hour)}
          style={({ pressed }) => [styles.hour, row, pressed && styles.pressed]}
        >
          <Text variant="meta" numberOfLines={2} allowFontScaling={false} style={label}>
            {dates.hour(hour)}
          </Text>
        </Pressable>
      ))}
      {blocks.map(({ column: { day, left }, entries, box }) => {
        const [first] = entries;
        const key = `${day} ${first?.key}`;
        const Block = isSmall(box) ? SmallBlock : EntryBlock;
        return first && entries.length === 1 ? (
          <Block
            t={t}
            key={key}
            entry={first}
            isIndented={box.left > left + 2}
            day={day}
            dayName={dayNames.get(day)}
            now={now}
            box={box}
            onPress={open}
          />
        ) : (
          <PileBlock t={t} dates={dates} key={key} entries={entries} day={day} box={box} onPress={list} />
        );
      })}
      {today && (
        <View
          style={[
            styles.now,
            { top: topOf(timeline, today.offsetOf(now)), left: today.left, width: columnWidth },
          ]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
      {listed && (
        <PileSheet {...listed} onClose={() => setListed({ ...listed, open: false })} onOpen={onOpen} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { paddingVertical: TOP_PADDING },
  hour: { borderTopWidth: 1, borderColor: palette.hairline },
  divider: {
    position: 'absolute',
    top: TOP_PADDING,
    bottom: TOP_PADDING,
    width: 1,
    backgroundColor: palette.fill,
  },
  pressed: { backgroundColor: palette.fill },
  label: { position: 'absolute', top: -10, fontSize: 12, letterSpacing: -0.1, textAlign: 'right' },
  smallLabel: { top: -7, fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
  now: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 10,
    height: 10,
    marginTop: -4,
    marginLeft: -5,
    borderRadius: 5,
    backgroundColor: palette.accent,
  },
}));
