import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';
import { stylePer } from '../../theme/stylePer';

export function DayDots({ colours }: { colours: string[] }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.dots}>
      {colours.map((colour, place) => (
        <View key={place} style={[styles.dot, filled(entryInks(palette, colour).mark)]} />
      ))}
    </View>
  );
}

const filled = stylePer((backgroundColor: string) => ({ backgroundColor }));

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
