import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useAppPalette } from '../../contexts/palette';
import { dayOf, timeOf } from '../../utils/dates';
import { momentOfInput, type DateTimeInputProps } from '../Device';

export function PhoneDateTimeInput({ mode, value, label, onChange }: DateTimeInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const palette = useAppPalette();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const choose = (date: Date): void => onChange(mode === 'date' ? dayOf(date) : timeOf(date));
  const current = dayjs(momentOfInput(mode, value)).toDate();

  function show(): void {
    if (Platform.OS === 'ios') return setOpen(true);
    // As a component, Android's dialog jumps back to `value` whenever the form draws again.
    DateTimePickerAndroid.open({
      mode,
      value: current,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Touchable label={label} style={StyleSheet.absoluteFill} onPress={show} />
      <Sheet open={open} onClose={close} title={label}>
        <DateTimePicker
          mode={mode}
          value={current}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={mode === 'date' ? language : undefined}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          accentColor={palette.accent}
          onValueChange={(_, date) => choose(date)}
          style={styles.picker}
        />
        <Button label={t('general.done')} onPress={close} />
      </Sheet>
    </>
  );
}

// An iPhone's picker keeps a width of its own.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
