import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/scales';
import { stylePer } from '../theme/stylePer';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

const gapOf = stylePer((columnGap: number) => ({ columnGap }));

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, gapOf(gap), style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
