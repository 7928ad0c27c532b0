import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';

import styles from './Card.module.css';

/** A flat bordered surface. It has no padding, so that rows can reach its edges. */
export function Card({ className, ...props }: ComponentProps<'section'>): ReactElement {
  return <section className={clsx(styles.card, className)} {...props} />;
}
