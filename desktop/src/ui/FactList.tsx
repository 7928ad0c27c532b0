import type { ReactElement, ReactNode } from 'react';

import styles from './FactList.module.css';

/** Labeled values, each a `Fact`. */
export function FactList({ children }: { children: ReactNode }): ReactElement {
  return <dl className={styles.list}>{children}</dl>;
}

interface FactProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function Fact({ label, hint, children }: FactProps): ReactElement {
  return (
    <div>
      <dt className={styles.label}>{label}</dt>
      <dd className={styles.value}>{children}</dd>
      {hint && <dd className={styles.label}>{hint}</dd>}
    </div>
  );
}
