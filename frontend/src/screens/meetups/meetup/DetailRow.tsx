import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, TOUCH_SIZE } from '../../../theme/scales';

interface Props {
  icon: IconComponent;
  text: string;
  /** A button at the far end. Without it, the whole row takes the tap. */
  action?: string;
  /** For screen readers, where the action's own word says too little. */
  actionLabel?: string;
  onPress?(): void;
}

/** One line of a meetup's page. */
export function DetailRow({ icon, text, action, actionLabel, onPress }: Props): ReactNode {
  const mark = <Icon icon={icon} size={20} tone="muted" />;
  if (!onPress) {
    return (
      <View style={[styles.row, styles.prose]}>
        {mark}
        <LinkedText selectable text={text} style={styles.text} />
      </View>
    );
  }
  if (action) {
    return (
      <View style={styles.row}>
        {mark}
        <Text style={styles.text}>{text}</Text>
        <Touchable label={actionLabel} onPress={onPress} style={[styles.row, styles.action]}>
          <Text variant="label" tone="accent" style={styles.actionText}>
            {action}
          </Text>
        </Touchable>
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {mark}
      <Text style={styles.text}>{text}</Text>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.sm,
  },
  prose: { alignItems: 'flex-start', paddingVertical: 11 },
  text: { flex: 1 },
  action: { minWidth: TOUCH_SIZE, maxWidth: '45%', justifyContent: 'flex-end' },
  actionText: { flexShrink: 1, textAlign: 'right' },
});
