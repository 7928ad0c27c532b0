import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../ui/Button';
import styles from './ToggleButton.module.css';

type ToggleButtonProps = Omit<ComponentProps<typeof Button>, 'className'> & { isPressed: boolean };

export function ToggleButton({ isPressed, ...props }: ToggleButtonProps): ReactElement {
  return <Button className={styles.toggle} aria-pressed={isPressed} {...props} />;
}
