import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import styles from './Badge.module.css';
import toneStyles from './tones.module.css';

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

interface BadgeProps {
  tone: Tone;
  /** Required, since color alone must not carry the meaning. */
  icon: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone, icon: Icon, children }: BadgeProps): ReactElement {
  return (
    <span className={clsx(styles.badge, toneStyles[tone])}>
      <Icon size={14} strokeWidth={2.5} />
      {children}
    </span>
  );
}
