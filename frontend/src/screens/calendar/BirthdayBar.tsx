import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';
import type { ShownEntry } from '../../utils/shownEntry';

interface Props {
  entry: ShownEntry;
  height: number;
  fontSize: number;
  style?: StyleProp<ViewStyle>;
}

/** A friend's name behind a cake, tinted in their group's colour. */
export function BirthdayBar({ entry, height, fontSize, style }: Props): ReactNode {
  const { backgroundColor, color } = entryInks(usePalette(), entry.colour).past;
  const gap = fontSize / 4;
  return (
    <View style={[styles.bar, { backgroundColor, gap, paddingLeft: gap }, style, { height }]}>
      <Icon icon={Cake} size={fontSize} colour={color} />
      <Text
        variant="meta"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { color, fontSize, lineHeight: height }]}
      >
        {entry.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.xs },
  name: { flex: 1 },
});
