import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts/palette';
import { faces, noFocusRing, TOUCH_SIZE } from '../theme/scales';
import { FieldFrame } from './FieldFrame';
import type { Glyph } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string;
  glyph?: Glyph;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  glyph,
  trailing,
  style,
  placeholder,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={input.value || placeholder ? label : undefined}
      error={error}
      glyph={glyph}
      focused={focused}
      style={style}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholder={placeholder ?? label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        // An iPhone keeps the caret above the keyboard only when the form scrolls, and not the field.
        scrollEnabled={false}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.lines, { color: palette.text }]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows focus, so the browser's own ring is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontFamily: faces.regular,
    fontSize: 16,
    ...noFocusRing,
  },
  lines: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
