import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { TONE_COLORS, useColors } from './theme';
import type { ColorName } from './tokens';

const TILE_COLORS = {
  ...TONE_COLORS,
  muted: { foreground: 'textPrimary', background: 'surfaceMuted' },
  surface: { foreground: 'textPrimary', background: 'surface' },
  filled: { foreground: 'textOnPrimary', background: 'textPrimary' },
  accent: { foreground: 'textOnAccent', background: 'accent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface IconTileProps {
  icon: LucideIcon;
  variant?: keyof typeof TILE_COLORS;
  size?: number;
}

export function IconTile({ icon, variant = 'muted', size = 44 }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TILE_COLORS[variant];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 5, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={colors[foreground]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
