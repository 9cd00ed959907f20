/** The platform's own picker, laid invisibly over a field that draws the value. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, on the device's own clock. */
  value: string;
  label: string;
  onChange(value: string): void;
}

/** A time is put on a day when no zone changed its clocks. */
export const momentOfInput = (mode: DateTimeInputProps['mode'], value: string): string =>
  mode === 'date' ? value : `2024-01-10T${value}`;
