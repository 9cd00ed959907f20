import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { faces, radius } from '../../../theme/scales';

interface Props {
  title: string;
  paint: TextStyle;
  lane: number;
  column: number;
  length: number;
  /** These square off the end at which the entry runs on into another week. */
  begunBefore: boolean;
  goesOn: boolean;
}

const NUMBER_HEIGHT = 31;
const LANE_HEIGHT = 17;

export const topOfLane = (lane: number): number => NUMBER_HEIGHT + lane * LANE_HEIGHT;

export const EntryBar = memo(function EntryBar({
  title,
  paint,
  lane,
  column,
  length,
  begunBefore,
  goesOn,
}: Props): ReactNode {
  const place: TextStyle = {
    top: topOfLane(lane),
    left: `${(column * 100) / 7}%`,
    right: `${((7 - column - length) * 100) / 7}%`,
  };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.bar, paint, place, begunBefore && styles.begunBefore, goesOn && styles.goesOn]}
    >
      {title}
    </Text>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    marginHorizontal: 1,
    paddingLeft: 3,
    borderWidth: 1,
    borderRadius: radius.xs,
    overflow: 'hidden',
    fontFamily: faces.regular,
    fontSize: 11,
    lineHeight: LANE_HEIGHT - 3,
  },
  begunBefore: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  goesOn: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
