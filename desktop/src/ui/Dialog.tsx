import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  isWide?: boolean;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, onClose, actions, isWide, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={clsx(styles.dialog, isWide && styles.wide)}
      onClose={onClose}
    >
      <header className={styles.header}>
        <h2 id={titleId}>{title}</h2>
        <IconButton
          variant="plain"
          icon={X}
          label={t('close')}
          onClick={() => dialogRef.current?.close()}
        />
      </header>
      <div className={styles.body}>{children}</div>
      {actions && <footer className={styles.actions}>{actions}</footer>}
    </dialog>
  );
}
