import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { TONE_COLORS, useColors, type Tone } from './theme';
import { cameraColors, radius, spacing } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
  /** White on near-black, whatever the tone. The dot keeps the tone's color. */
  isOnCamera?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
  isOnCamera = false,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const color = isOnCamera ? cameraColors.text : colors[TONE_COLORS[tone].foreground];
  const backgroundColor = isOnCamera ? cameraColors.panel : colors[TONE_COLORS[tone].background];

  return (
    <View style={[styles.badge, isOnCamera && styles.onCamera, { backgroundColor }]}>
      {hasDot && <StatusDot tone={tone} size={8} />}
      {icon && <Icon icon={icon} color={color} size={14} strokeWidth={2.25} />}
      <Text variant="badge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
  onCamera: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
