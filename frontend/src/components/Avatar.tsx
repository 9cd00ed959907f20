import { Avatar as BaseAvatar } from '@gluestack-ui/themed/build/components/Avatar';
import { coverColours } from '@porchlight/common/contracts/groups';
import { initialOf } from '@porchlight/common/rules/avatars';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../theme/scales';
import { Text } from './Text';

interface Props {
  name: string;
  size?: 24 | 32 | 40 | 80;
  /** Replaces the colour that the name gives. */
  colour?: string;
  style?: StyleProp<ViewStyle>;
  /** A picture to lay over the initial. */
  children?: ReactNode;
}

export function Avatar({ name, size = 32, colour, style, children }: Props): ReactNode {
  const letters = Array.from(name);
  const sum = letters.reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), letters.length * 3);
  const backgroundColor = colour ?? coverColours[sum % coverColours.length];
  return (
    <BaseAvatar aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        selectable={false}
        style={[styles.initial, { fontSize: size * 0.44, lineHeight: size * 0.6 }]}
      >
        {initialOf(name)}
      </Text>
      {!!children && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </BaseAvatar>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: '#FFFFFF' },
});
