import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../contexts/device';
import { momentOfInput, type DateTimeInputProps } from '../device/dateTimeInput';
import { useDates } from '../utils/dates';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

interface Props extends DateTimeInputProps {
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function DateTimeField({ error, style, ...input }: Props): ReactNode {
  const { DateTimeInput } = useDevice();
  const dates = useDates();
  const isDate = input.mode === 'date';
  return (
    <FieldFrame label={input.label} error={error} glyph={isDate ? CalendarDays : Clock} style={style}>
      <Text style={styles.value}>
        {(isDate ? dates.day : dates.time)(momentOfInput(input.mode, input.value))}
      </Text>
      <DateTimeInput {...input} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
