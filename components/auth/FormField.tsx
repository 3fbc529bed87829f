import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

export interface FormFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

interface Props<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  /** Shown when the value fails the form's schema. `error` is shown otherwise. */
  invalidMessage: string;
}

/** A `TextField` for credentials, bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  error,
  ...textFieldProps
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : error}
    />
  );
}
