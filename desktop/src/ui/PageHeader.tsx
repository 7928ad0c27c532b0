import { PackageCheck } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import styles from './PageHeader.module.css';

interface PageHeaderProps {
  title: ReactNode;
  /** Follows the title, such as a connection state. */
  status?: ReactNode;
  /** Controls at the right edge. */
  children?: ReactNode;
}

export function PageHeader({ title, status, children }: PageHeaderProps): ReactElement {
  return (
    <header className={styles.header}>
      <Logo />
      <h1 className={styles.title}>{title}</h1>
      {status}
      <div className={styles.controls}>{children}</div>
    </header>
  );
}

export function Logo(): ReactElement {
  return (
    <span className={styles.logo}>
      <PackageCheck size={24} />
    </span>
  );
}
