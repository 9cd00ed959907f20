import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space, TOUCH_SIZE } from '../../theme/scales';

interface Props {
  label: string;
  note?: string;
  /** From 0 to 1. */
  share: number;
  action?: { label: string; onPress(): void };
}

export function Meter({ label, note, share, action }: Props): ReactNode {
  return (
    <View>
      <Row style={styles.top}>
        <View style={styles.words}>
          <Text kind="meta" tone="text">
            {label}
          </Text>
          {!!note && <Text kind="meta">{note}</Text>}
        </View>
        {action && <Button compact look="plain" {...action} style={styles.action} />}
      </Row>
      <ProgressBar share={share} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: TOUCH_SIZE, marginBottom: 2 },
  words: { flex: 1 },
  action: { marginRight: -space.sm },
});
