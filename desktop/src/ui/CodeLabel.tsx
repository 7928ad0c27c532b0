import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import styles from './CodeLabel.module.css';

interface CodeLabelProps {
  code: string;
  /** Yellow and large, for the one code that a screen is about. */
  isHighlighted?: boolean;
}

export function CodeLabel({ code, isHighlighted = false }: CodeLabelProps): ReactElement {
  return (
    <span translate="no" className={clsx(styles.code, isHighlighted && styles.highlighted)}>
      {code}
    </span>
  );
}
