import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import { Button } from './Button';
import { Drawing } from './Drawing';
import type { Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  text: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ glyph, text, action }: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <Drawing glyph={glyph} />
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
});
