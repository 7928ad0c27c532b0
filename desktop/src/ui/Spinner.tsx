import { LoaderCircle } from 'lucide-react';
import type { ReactElement } from 'react';

import styles from './Spinner.module.css';

/** Decorative: the text beside it, or `aria-busy`, tells a screen reader what is loading. */
export function Spinner({ size = 20 }: { size?: number }): ReactElement {
  return <LoaderCircle size={size} className={styles.spinner} />;
}
