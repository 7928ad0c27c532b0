import type { ReactElement } from 'react';
import { Controller, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & { isPassword?: boolean };

/** A text or password field bound to a react-hook-form value and its error. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  isPassword = false,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const Field = isPassword ? PasswordField : TextField;
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <Field
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
