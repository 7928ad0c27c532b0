import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Spoken by screen readers. */
  label: string;
  isWarning?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  isWarning = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, isWarning && styles.warning, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.divider,
    borderRadius: radius.pill,
  },
  fill: {
    minWidth: 8,
    height: '100%',
    backgroundColor: colors.textPrimary,
    borderRadius: radius.pill,
  },
  warning: { backgroundColor: colors.warningIndicator },
}));
