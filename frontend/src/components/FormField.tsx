import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { describeFieldFault } from '../utils/faults';
import { TextField, type TextFieldProps } from './TextField';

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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fault = fieldState.error?.message;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fault ? describeFieldFault(fault) : error}
    />
  );
}
