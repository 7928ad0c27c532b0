import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { radius, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 44;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a list of choices. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const foreground = isSelected ? 'textOnPrimary' : 'textPrimary';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} color={colors[foreground]} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
