import type { ThemeColours } from '@porchlight/common/contracts/look';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/scales';

/** A tiny screen in a theme's colours: a title, two rows and a button. */
export function AppMiniature({ colours: { bg, text, accent } }: { colours: ThemeColours }): ReactNode {
  const row = (
    <View style={[styles.row, { backgroundColor: `${text}1A` }]}>
      <View style={[styles.dot, { backgroundColor: accent }]} />
      <View style={[styles.words, { backgroundColor: text }]} />
    </View>
  );
  return (
    <View style={[styles.screen, { backgroundColor: bg }]}>
      <View style={[styles.title, { backgroundColor: text }]} />
      {row}
      {row}
      <View style={[styles.button, { backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: 5, padding: space.sm },
  title: { width: '55%', height: 7, marginBottom: 2, borderRadius: radius.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: 5, borderRadius: 5 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  words: { flex: 0.7, height: 4, borderRadius: radius.pill, opacity: 0.45 },
  button: { height: 14, borderRadius: radius.xs },
});
