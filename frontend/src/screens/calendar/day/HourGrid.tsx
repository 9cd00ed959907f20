import { HOUR } from '@porchlight/common/durations';
import { layOutOverlaps } from '@porchlight/common/rules/calendarLayout';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { radius, space } from '../../../theme/scales';
import { timeOf, useDates } from '../../../utils/dates';
import { spanOfDay } from '../../../utils/days';
import { useColumnWidth } from '../../../utils/layout';
import type { ShownEntry } from '../../../utils/shownEntry';
import { unlessSwiped } from '../Swipeable';
import { EntryBlock } from './EntryBlock';
import { LABEL_WIDTH, SEAM, type Block } from './hourScale';
import { PileBlock, PileSheet, type Pile } from './PileBlock';

interface Props {
  day: string;
  blocks: Block[];
  hourHeight: number;
  now: number;
  onOpen(entry: ShownEntry): void;
}

const GAP = 3;
/** Enough for a thumb, and for the start of a title. */
const NARROWEST_BLOCK = 56;

/** Heights are elapsed time, so a day on which the clocks change has 23 or 25 rows. */
export function HourGrid({ day, blocks, hourHeight, now, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const open = unlessSwiped(onOpen);
  // Kept here, since a new entry or a turn of the phone makes other piles.
  const [listed, setListed] = useState<Pile & { open: boolean }>();
  const list = unlessSwiped((pile: Pile) => setListed({ ...pile, open: true }));
  const addAt = unlessSwiped((hour: number) =>
    navigation.navigate('EventEditor', { date: day, start: timeOf(hour) }),
  );
  const room = useColumnWidth() - LABEL_WIDTH - space.gutter + GAP;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_BLOCK + GAP)));
  const whole = spanOfDay(day);
  const hours = Array.from(
    { length: Math.ceil((whole.to - whole.from) / HOUR) },
    (_, index) => whole.from + index * HOUR,
  );
  const heightOf = (milliseconds: number): number => (milliseconds / HOUR) * hourHeight;

  return (
    <View>
      {hours.map((hour, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t('calendar.addAt', { time: dates.time(hour) })}
          onPress={() => addAt(hour)}
          style={({ pressed }) => [styles.hour, { height: hourHeight }, pressed && styles.pressed]}
        >
          <Text variant="meta" numberOfLines={1} allowFontScaling={false} style={styles.label}>
            {dates.hour(hour)}
          </Text>
        </Pressable>
      ))}
      {layOutOverlaps(blocks, columns).map(({ items, from, to, left, width }) => {
        const entries = items.map(({ entry }) => entry);
        const [first] = entries;
        const box = {
          top: heightOf(from - whole.from) + SEAM / 2,
          height: heightOf(to - from) - SEAM,
          left: LABEL_WIDTH + left * room,
          width: width * room - GAP,
        };
        return first && entries.length === 1 ? (
          <EntryBlock key={first.key} entry={first} day={day} now={now} box={box} onPress={open} />
        ) : (
          <PileBlock
            key={first?.key}
            entries={entries}
            hours={dates.hours(from, to)}
            box={box}
            onPress={list}
          />
        );
      })}
      {whole.from <= now && now < whole.to && (
        <View style={[styles.now, { top: heightOf(now - whole.from) }]}>
          <View style={styles.nowDot} />
        </View>
      )}
      {listed && (
        <PileSheet
          {...listed}
          day={day}
          onClose={() => setListed({ ...listed, open: false })}
          onOpen={onOpen}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  hour: {
    marginLeft: LABEL_WIDTH - space.xs,
    marginRight: space.gutter,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  pressed: { backgroundColor: palette.accentWash },
  label: {
    position: 'absolute',
    top: -10,
    left: space.xs - LABEL_WIDTH,
    width: LABEL_WIDTH - space.sm,
    fontSize: 12,
    letterSpacing: -0.1,
    textAlign: 'right',
  },
  now: {
    position: 'absolute',
    left: LABEL_WIDTH,
    right: space.gutter,
    height: 1,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 10,
    height: 10,
    marginTop: -4.5,
    marginLeft: -6,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
