import type { NavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Layer } from '../components/Layer';

/** Browsers have no transitions or swipes back, and the navigators' own views would cost a third of each move. */
export const hasPlainScenes = Platform.OS === 'web';

export interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/** A navigator's screens, one above the other. Each is drawn when first on top, and then keeps its place. */
export function PlainScenes({ state: { routes, index }, descriptors }: ScenesProps): ReactNode {
  const top = routes[index]?.key;
  const [visited, setVisited] = useState([top]);
  const drawn = routes.map(({ key }) => key).filter((key) => key === top || visited.includes(key));
  if (!visited.includes(top)) setVisited(drawn);
  return (
    <View style={styles.stage}>
      {drawn.map((key) => (
        <Layer key={key} shown={key === top}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
