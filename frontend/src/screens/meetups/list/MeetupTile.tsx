import CalendarX from 'lucide-react-native/icons/calendar-x';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { radius } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';

interface Props {
  /** Left out until a date is chosen. */
  start?: string;
  /** The group's cover colour. */
  colour: string;
  isOver: boolean;
}

/** A calendar leaf for a meetup, or a ballot box for a poll. */
export function MeetupTile({ start, colour, isOver }: Props): ReactNode {
  const palette = usePalette();
  const dates = useDates();
  const backgroundColor = isOver ? palette.ground : start ? colour : palette.accentWash;
  const ink = { color: isOver ? palette.muted : '#FFFFFF' };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {start ? (
        <>
          <Text kind="tag" allowFontScaling={false} style={[styles.month, ink]}>
            {dates.shortMonth(start)}
          </Text>
          <Text kind="heading" allowFontScaling={false} style={ink}>
            {new Date(start).getDate()}
          </Text>
        </>
      ) : (
        <Icon glyph={isOver ? CalendarX : Vote} tone={isOver ? 'muted' : 'accent'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 52, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  month: { textTransform: 'uppercase', fontSize: 11, marginTop: 2, marginBottom: -3 },
});
