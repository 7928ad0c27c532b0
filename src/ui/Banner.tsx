import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement, useIsLargeText, useIsNarrowWindow } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, useColors, type Tone } from './theme';
import { cameraColors, radius, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const MAX_INLINE_ACTION_LENGTH = 12;

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** White on near-black, with the tone's color on the icon. */
  isOnCamera?: boolean;
}

const CAMERA_ICON_COLORS: Record<Tone, string> = {
  neutral: cameraColors.text,
  success: cameraColors.success,
  warning: cameraColors.duplicate,
  error: cameraColors.error,
};

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  isOnCamera = false,
}: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  useAnnouncement(tone === 'error' ? (title ?? message) : null);

  const color = isOnCamera ? cameraColors.text : colors[TONE_COLORS[tone].foreground];
  const backgroundColor = isOnCamera ? cameraColors.panel : colors[TONE_COLORS[tone].background];
  const isActionInline =
    !isLargeText && !isNarrow && (action?.label.length ?? 0) <= MAX_INLINE_ACTION_LENGTH;

  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, isActionInline ? styles.inlineAction : styles.stackedAction]}
    >
      <Text variant="label" style={[styles.actionLabel, { color }]}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={title && message ? styles.topIcon : null}>
        <Icon icon={icon} color={isOnCamera ? CAMERA_ICON_COLORS[tone] : color} />
      </View>
      <View style={styles.body}>
        <View accessible role="alert">
          {title ? (
            <Text variant="rowTitle" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" style={{ color }}>
              {message}
            </Text>
          ) : null}
        </View>
        {!isActionInline && actionButton}
      </View>
      {isActionInline && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.banner,
  },
  topIcon: { alignSelf: 'flex-start' },
  body: { flex: 1 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  inlineAction: { marginVertical: -spacing.md },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
