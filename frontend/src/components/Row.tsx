import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/scales';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Row({ gap, wrap, spread, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        gap !== undefined && { columnGap: gap },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
