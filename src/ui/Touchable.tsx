import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

/** Mid grey shows on light, dark and filled surfaces alike. */
const RIPPLE = { color: '#80808047', foreground: true };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** A button with the platform's press feedback: a ripple on Android, dimming elsewhere. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      {...props}
      style={({ pressed }) => [
        styles.clipped,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
