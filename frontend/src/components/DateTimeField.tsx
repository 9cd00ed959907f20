import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../contexts/device';
import { momentOfInput, type DateTimeInputProps } from '../device/Device';
import { useDates } from '../utils/dates';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

interface Props extends DateTimeInputProps {
  error?: string;
  /** Leaves the icon out, for fields that share a narrow row. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DateTimeField({ error, bare, style, ...input }: Props): ReactNode {
  const { DateTimeInput } = useDevice();
  const dates = useDates();
  const isDate = input.mode === 'date';
  const icon = isDate ? CalendarDays : Clock;
  return (
    <FieldFrame label={input.label} error={error} icon={bare ? undefined : icon} style={style}>
      <Text style={styles.value}>
        {(isDate ? dates.day : dates.time)(momentOfInput(input.mode, input.value))}
      </Text>
      <DateTimeInput {...input} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
