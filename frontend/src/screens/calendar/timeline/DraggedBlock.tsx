import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { entryInks } from '../../../theme/entryInks';
import { useDates } from '../../../utils/dates';
import { dayRangeOf } from '../../../utils/days';
import { DragLabel, useDragStyles } from '../drag/DragLabel';
import { isSmall, smallTitle } from './EntryBlock';
import { STEP, type TimelineTarget } from './timelineDrag';
import { boxOf, type Timeline } from './timelineLayout';

interface Props {
  timeline: Timeline;
  target: TimelineTarget;
}

/** The event as a drop would leave it, over its faded self. */
export function DraggedBlock({ timeline, target }: Props): ReactNode {
  const palette = usePalette();
  const drag = useDragStyles();
  const dates = useDates();
  const [span, entry] = 'span' in target ? [target.span] : [target.moved, target.entry];
  const { backgroundColor, color } = entry
    ? entryInks(palette, entry.colour).solid
    : { backgroundColor: palette.accent, color: palette.onAccent };
  const { firstDay, lastDay } = dayRangeOf(span);
  const boxes = timeline.columns
    .filter(({ day }) => firstDay <= day && day <= lastDay)
    .map((column) => boxOf(timeline, column, span, STEP));
  const hours = dates.hours(span.from, span.to);
  const text = timeline.columns.length > 1 ? `${dates.shortWeekday(span.from)} ${hours}` : hours;
  return (
    <>
      {timeline.blocks
        .filter(({ entries }) => entries[0]?.key === entry?.key)
        .map(({ column, box }) => (
          <View key={column.day} style={[drag.origin, box]} />
        ))}
      {boxes.map(({ top, left, ...size }, place) => (
        <View
          key={place}
          style={[
            drag.lifted,
            size,
            { backgroundColor, transform: [{ translateX: left }, { translateY: top }] },
          ]}
        >
          <Text
            variant="label"
            numberOfLines={size.height > 48 ? 2 : 1}
            allowFontScaling={false}
            style={[isSmall(size) ? [smallTitle, styles.small] : styles.title, { color }]}
          >
            {entry?.title}
          </Text>
        </View>
      ))}
      {boxes[0] && <DragLabel text={text} box={boxes[0]} areaWidth={timeline.width} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 10, paddingTop: 7 },
  small: { paddingLeft: 3, paddingTop: 2 },
});
