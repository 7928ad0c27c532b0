import type { ReactElement } from 'react';

import styles from './ProgressBar.module.css';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  return <progress className={styles.bar} aria-label={label} value={fraction} />;
}
