import { postSpacing } from '@porchlight/common/rules/postType';
import type { QuoteStyle } from '@porchlight/common/themes/decor';
import { quoteMark } from '@porchlight/common/themes/ornaments';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { OrnamentView } from './Ornaments';

interface Props {
  style: QuoteStyle;
  pull?: boolean;
  /** A long quote is drawn a paragraph at a time. These say whether this is its first, and its last. */
  starts?: boolean;
  ends?: boolean;
  rightToLeft?: boolean;
  scale?: number;
  children: ReactNode;
}

export function QuoteBox({
  style,
  pull,
  starts = true,
  ends = true,
  rightToLeft,
  scale = 1,
  children,
}: Props): ReactNode {
  const { bar, rule, radius, padding } = style;
  const [start, end, corner] = [padding.start * scale, padding.end * scale, radius * scale];
  const box: (ViewStyle | false)[] = [
    { backgroundColor: style.fill, borderColor: style.lineColour },
    rightToLeft
      ? { borderRightWidth: bar, paddingRight: start, paddingLeft: end }
      : { borderLeftWidth: bar, paddingLeft: start, paddingRight: end },
    starts && {
      borderTopWidth: rule,
      paddingTop: padding.top * scale,
      borderTopLeftRadius: corner,
      borderTopRightRadius: corner,
    },
    ends && {
      borderBottomWidth: rule,
      paddingBottom: padding.bottom * scale,
      borderBottomLeftRadius: corner,
      borderBottomRightRadius: corner,
    },
  ];
  return (
    <View style={box}>
      {starts && style.hasMark && (
        <View
          style={[styles.mark, { alignItems: pull ? 'center' : rightToLeft ? 'flex-end' : 'flex-start' }]}
        >
          <OrnamentView ornament={quoteMark} scale={scale} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: postSpacing.inner, left: 0, right: 0, pointerEvents: 'none' },
});
