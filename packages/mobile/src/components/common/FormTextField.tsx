// A `TextField` bound to one field of the enclosing react-hook-form.

import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

export function FormTextField({ name, ...fieldProps }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
