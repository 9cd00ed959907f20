import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { radius } from '../../../theme/scales';
import { roughEmsOf } from '../../../utils/text';

export interface Box {
  top: number;
  left: number;
  width: number;
  height: number;
}

interface Props {
  text: string;
  /** What is being dragged. */
  box: Box;
  areaWidth: number;
}

const HEIGHT = 26;
const GAP = 6;

/** Says where a drag would land, clear of the finger. */
export function DragLabel({ text, box, areaWidth }: Props): ReactNode {
  const styles = useDragStyles();
  const width = Math.min(areaWidth, roughEmsOf(text) * 14 + 24);
  const left = clamp(box.left + (box.width - width) / 2, 0, areaWidth - width);
  const top = box.top >= HEIGHT ? Math.max(0, box.top - HEIGHT - GAP) : box.top + box.height + GAP;
  return (
    <View style={[styles.place, { top, left, width }]}>
      <Text variant="tag" tone="ground" numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {text}
      </Text>
    </View>
  );
}

export const useDragStyles = themedStyles((palette) => ({
  place: { position: 'absolute', alignItems: 'center' },
  label: {
    paddingHorizontal: 10,
    lineHeight: HEIGHT,
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: palette.text,
  },
  /** Fades an entry where it was. */
  origin: { position: 'absolute', backgroundColor: palette.ground, opacity: 0.7 },
  lifted: {
    position: 'absolute',
    borderRadius: radius.xs,
    boxShadow: `0 0 0 1.5px ${palette.ground}, 0 6px 14px #00000052`,
  },
}));
