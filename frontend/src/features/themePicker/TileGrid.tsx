import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/scales';

interface Props {
  caption: string;
  children: ReactNode;
}

export function TileGrid({ caption, children }: Props): ReactNode {
  return (
    <View role="group" aria-label={caption} style={styles.section}>
      <Text kind="caption">{caption}</Text>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  // Each tile keeps room around it for its ring.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -5 },
});
