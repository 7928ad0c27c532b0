import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import styles from './EmptyState.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ReactNode;
}

/** Fills an area that has nothing to show, and says what to do next. */
export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <div className={styles.container}>
      <Icon size={32} className={styles.icon} />
      <p className={styles.title}>{title}</p>
      {message && <p className={styles.message}>{message}</p>}
      {action}
    </div>
  );
}
