import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { cameraColors, radius, sizes, spacing, type Palette } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'text'
  | 'destructive'
  | 'destructiveFilled'
  | 'camera'
  | 'cameraPrimary';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLarge?: boolean;
  isPill?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

interface ButtonColors {
  foreground: string;
  background?: string;
  border?: string;
}

const getVariantColors = (colors: Palette): Record<ButtonVariant, ButtonColors> => ({
  primary: { foreground: colors.textOnPrimary, background: colors.textPrimary },
  secondary: {
    foreground: colors.textPrimary,
    background: colors.surface,
    border: colors.controlBorder,
  },
  text: { foreground: colors.textPrimary },
  destructive: { foreground: colors.error },
  destructiveFilled: { foreground: colors.textOnPrimary, background: colors.error },
  camera: {
    foreground: cameraColors.text,
    background: cameraColors.control,
    border: cameraColors.controlBorder,
  },
  cameraPrimary: { foreground: cameraColors.textOnLight, background: cameraColors.text },
});

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLarge = false,
  isPill = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background, border } = getVariantColors(useColors())[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border ?? 'transparent' },
        (variant === 'camera' || variant === 'cameraPrimary') && styles.onCamera,
        isLarge && styles.large,
        isPill && styles.pill,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={isLarge ? 24 : 20} />}
      <Text
        variant={isLarge ? 'heading' : 'button'}
        align="center"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
  onCamera: { minHeight: sizes.cameraTouchTarget, borderRadius: radius.banner },
  large: { minHeight: sizes.row, borderRadius: radius.card },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
