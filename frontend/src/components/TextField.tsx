import { InputField } from '@gluestack-ui/themed/build/components/Input';
import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../contexts/palette';
import { faces, noFocusRing, TOUCH_SIZE } from '../theme/scales';
import { describeFieldError } from '../utils/errors';
import { FieldFrame } from './FieldFrame';
import type { IconComponent } from './Icon';
import { withFallback } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  icon,
  trailing,
  style,
  placeholder,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={input.value || placeholder ? label : undefined}
      error={error}
      icon={icon}
      focused={focused}
      style={style}
    >
      <InputField
        // gluestack types this ref as the input's props, though it is the input.
        ref={ref as ComponentProps<typeof InputField>['ref']}
        aria-label={label}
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
    fontFamily: withFallback(faces.regular),
    fontSize: 16,
    ...noFocusRing,
  },
  lines: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field of a react-hook-form form whose resolver is a contract's schema. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fieldError = fieldState.error?.message;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldError ? describeFieldError(fieldError, t) : error}
    />
  );
}
