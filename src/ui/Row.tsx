import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { useIsLargeText } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Short text at the end, such as the current setting. */
  value?: string;
  icon?: LucideIcon;
  /** An `IconTile` or a thumbnail, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A red text button at the end. Not for a row that has `onPress`. */
  destructiveAction?: { label: string; accessibilityLabel?: string; onPress: () => void };
  /** Content under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to whether the row has `onPress`. */
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructiveAction,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  isSelected = false,
  isDestructive = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'error' : 'textPrimary';

  const detail = (
    <>
      {value ? (
        <Text variant="secondary" color="textSecondary" style={!isLargeText && styles.value}>
          {value}
        </Text>
      ) : null}
      {destructiveAction && (
        <Touchable
          aria-label={destructiveAction.accessibilityLabel ?? destructiveAction.label}
          onPress={destructiveAction.onPress}
          style={[styles.action, !isLargeText && styles.inlineAction]}
        >
          <Text variant="button" color="error">
            {destructiveAction.label}
          </Text>
        </Touchable>
      )}
    </>
  );

  const content = (
    <>
      {isSelected && <View style={styles.selectionBar} />}
      {icon && <Icon icon={icon} color={colors[color]} />}
      {leading}
      <View style={styles.body}>
        <Text variant="rowTitle" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isLargeText && detail}
      </View>
      {!isLargeText && detail}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color={colors.textSecondary} size={20} />}
    </>
  );

  const style = [styles.row, leading ? styles.withLeading : null, isSelected && styles.selected];
  return onPress ? (
    <Touchable aria-selected={isSelected} {...accessibilityProps} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.settingsRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  withLeading: { minHeight: sizes.row, paddingLeft: spacing.md },
  selected: { backgroundColor: colors.surfaceSelected },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.textPrimary,
  },
  body: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  inlineAction: { maxWidth: '40%', marginVertical: -spacing.sm },
}));
