import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface IconProps {
  icon: LucideIcon;
  color: string;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon: hidden from screen readers, and never shrunk by the text beside it. */
export function Icon({ icon: Glyph, color, size = 22, strokeWidth = 2 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
