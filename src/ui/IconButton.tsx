import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { cameraColors, radius, sizes } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  /** `cameraPrimary` is the "on" state of a camera toggle such as the torch. */
  variant?: 'plain' | 'camera' | 'cameraPrimary';
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const iconColors = {
    plain: useColors().textPrimary,
    camera: cameraColors.text,
    cameraPrimary: cameraColors.textOnLight,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} color={iconColors[variant]} />
    </Touchable>
  );
}

const cameraSize = { width: sizes.cameraTouchTarget, height: sizes.cameraTouchTarget };

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  camera: {
    ...cameraSize,
    backgroundColor: cameraColors.control,
    borderColor: cameraColors.controlBorder,
    borderWidth: sizes.border,
  },
  cameraPrimary: { ...cameraSize, backgroundColor: cameraColors.text },
  disabled: { opacity: 0.4 },
});
