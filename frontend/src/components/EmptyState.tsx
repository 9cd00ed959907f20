import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { usePalette } from '../contexts/palette';
import { space } from '../theme/scales';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A porch lamp shining on the thing that is missing. */
export function Illustration({ icon }: { icon: IconComponent }): ReactNode {
  const { accent, accentWash, hairline, text } = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={168} height={140} viewBox="0 0 168 140" fill="none">
        <Path d="M68 34h32l44 92H24z" fill={accentWash} />
        <Ellipse cx={84} cy={126} rx={60} ry={9} fill={accentWash} />
        <Ellipse cx={84} cy={126} rx={60} ry={9} fill={accent} opacity={0.16} />
        <Circle cx={84} cy={35} r={7} fill={accent} />
        <Path
          d="M84 2v14M64 34a20 18 0 0 1 40 0z"
          fill={text}
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M22 44v10M17 49h10M146 26v8M142 30h8M152 72v6M149 75h6"
          stroke={hairline}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.subject}>
        <Icon icon={icon} size={44} tone="accent" />
      </View>
    </View>
  );
}

interface Props {
  icon: IconComponent;
  text: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, text, action }: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <Illustration icon={icon} />
      <Text tone="muted" centred style={styles.text}>
        {text}
      </Text>
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  text: { maxWidth: 300 },
  action: { minWidth: 180, maxWidth: '100%' },
  frame: { alignSelf: 'center' },
  subject: { position: 'absolute', left: 62, top: 74 },
});
