import { clsx } from 'clsx';
import { CircleAlert } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';

import styles from './Field.module.css';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface ControlProps {
  id: string;
  'aria-label': string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** The label, border and message that text fields and selects share. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }): ReactElement {
  const id = useId();
  const messageId = useId();
  return (
    <div className={clsx(styles.field, className)}>
      {!isLabelHidden && (
        <label htmlFor={id} className={styles.label}>
          {label}
        </label>
      )}
      <div className={clsx(styles.control, error && styles.invalid)}>
        {children({
          id,
          'aria-label': isLabelHidden ? label : undefined,
          'aria-invalid': Boolean(error),
          'aria-describedby': (error ?? hint) ? messageId : undefined,
        })}
      </div>
      {error && (
        <p id={messageId} role="alert" className={styles.error}>
          <CircleAlert size={16} />
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className={styles.hint}>
          {hint}
        </p>
      )}
    </div>
  );
}
