import { Eye, EyeOff, type LucideIcon } from 'lucide-react';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';

type TextFieldProps = FieldProps &
  ComponentProps<'input'> & {
    icon?: LucideIcon;
    /** A control inside the field's right edge. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon: Icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      {(controlProps) => (
        <>
          {Icon && <Icon size={20} />}
          <input {...controlProps} {...inputProps} />
          {trailing}
        </>
      )}
    </Field>
  );
}

export function PasswordField(props: Omit<TextFieldProps, 'type' | 'trailing'>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      type={isVisible ? 'text' : 'password'}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
