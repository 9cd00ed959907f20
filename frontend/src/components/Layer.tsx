import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

// For a rule in page.css. React Native's types lack this prop.
const marked = { dataSet: { layer: '' } };

/** Fills its parent. Out of sight it keeps its place, and is quick to show again. */
export function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  return (
    <View {...marked} aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.away]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  away: Platform.select({ web: { zIndex: -1 }, default: { display: 'none' } }),
});
