import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';

export function DayDots({ colours }: { colours: string[] }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.dots}>
      {colours.map((colour, place) => (
        <View key={place} style={[styles.dot, { backgroundColor: entryInks(palette, colour).mark }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
