import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/palette';
import { radius } from '../theme/scales';
import { Icon, type Glyph } from './Icon';

interface Props {
  glyph: Glyph;
  tone?: 'accent' | 'danger' | 'good';
  children?: ReactNode;
}

export function IconDisc({ glyph, tone = 'accent', children }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Icon glyph={glyph} size={20} tone={tone} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
