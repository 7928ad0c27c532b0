import type { ReactElement } from 'react';

import { detectWritingSystem } from '@/i18n/writingSystem';

import styles from './UserText.module.css';

/** Draws a name in one font, even when it is Vietnamese and the page isn't. */
export function UserText({ children }: { children: string }): ReactElement {
  const isVietnamese = detectWritingSystem(children, 'en') === 'vietnamese';
  return <span className={isVietnamese ? styles.vietnamese : undefined}>{children}</span>;
}
