import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

import styles from './Button.module.css';
import { Spinner } from './Spinner';

interface Appearance {
  /** One `primary` per screen; `danger` is for destructive actions. */
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  size?: 'medium' | 'large';
  icon?: LucideIcon;
}

const ICON_SIZE = 20;

type ButtonProps = Appearance & ComponentProps<'button'> & { isBusy?: boolean };

export function Button({
  variant = 'secondary',
  size = 'medium',
  icon: Icon,
  isBusy = false,
  disabled,
  className,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant], styles[size], className)}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy ? <Spinner /> : Icon && <Icon size={ICON_SIZE} />}
      {children}
    </button>
  );
}

type IconButtonProps = Omit<ButtonProps, 'children'> & { icon: LucideIcon; label: string };

export function IconButton({ label, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Button
      aria-label={label}
      title={label}
      className={clsx(styles.square, className)}
      {...props}
    />
  );
}

/** A link that looks like a button. */
export function LinkButton({
  variant = 'secondary',
  size = 'medium',
  icon: Icon,
  className,
  children,
  ...props
}: Appearance & ComponentProps<'a'>): ReactElement {
  return (
    <a className={clsx(styles.button, styles[variant], styles[size], className)} {...props}>
      {Icon && <Icon size={ICON_SIZE} />}
      {children}
    </a>
  );
}
