import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';

/** A group's or calendar's colour, in the place of a row's icon. */
export function ColourDot({ colour }: { colour: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: entryInks(usePalette(), colour).mark }]} />;
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, margin: 3, borderRadius: radius.pill } });
