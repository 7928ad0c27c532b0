import { ChevronDown, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';

interface SelectProps<Value extends string> extends FieldProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Select<Value extends string>({
  value,
  options,
  onChange,
  icon: Icon,
  disabled,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <>
          {Icon && <Icon size={18} />}
          <select
            {...controlProps}
            value={value}
            disabled={disabled}
            onChange={(event) => onChange(event.target.value as Value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={16} />
        </>
      )}
    </Field>
  );
}
