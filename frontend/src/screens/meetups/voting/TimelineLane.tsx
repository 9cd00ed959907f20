import type { Span } from '@porchlight/common/rules/clash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { radius } from '../../../theme/scales';
import { useRoughWidth } from '../../../utils/text';
import { shareOf } from './timeline';

export const LANE_HEIGHT = 24;
const FONT_SIZE = 12;
const INSET = 5;

interface Props {
  span: Span;
  timeline: Span;
  width: number;
  label: string;
  paint: { backgroundColor?: string; borderColor: string; color: string };
  isDashed?: boolean;
}

/** One bar on the timeline. A label too long for it goes where there is most room. */
export function TimelineLane({
  span,
  timeline,
  width,
  label,
  paint: { color, ...fill },
  isDashed,
}: Props): ReactNode {
  const roughWidthOf = useRoughWidth();
  const left = shareOf(span.from, timeline) * width;
  const length = Math.max(INSET, shareOf(span.to, timeline) * width - left);
  const right = width - left - length;
  const isInside = length >= Math.min(roughWidthOf(label, FONT_SIZE) * 0.95, Math.max(left, right));
  const beside =
    right >= left
      ? { marginLeft: left + length, width: right }
      : ({ width: left, textAlign: 'right' } as const);
  return (
    <View style={styles.lane}>
      <View style={[styles.bar, fill, { left, width: length }, isDashed && styles.dashed]} />
      <Text
        variant="meta"
        tone="text"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.label, isInside ? { marginLeft: left, width: length, color } : beside]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { minHeight: LANE_HEIGHT, justifyContent: 'center' },
  bar: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1, borderRadius: radius.xs },
  dashed: { borderStyle: 'dashed' },
  label: { fontSize: FONT_SIZE, paddingHorizontal: INSET },
});
