import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from './accessibility';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useColors } from './theme';
import { spacing } from './tokens';

interface OverlayProps {
  isVisible: boolean;
  /** Called for the backdrop, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  position: 'center' | 'bottom';
  children: ReactNode;
}

/**
 * The modal backdrop that sheets and dialogs share. Never close one together with another that is
 * inside it: iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export function Overlay({ isVisible, onClose, position, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // A tap that is meant to hide the keyboard must not discard what was typed.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoider style={{ backgroundColor: colors.backdrop }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, styles[position], { paddingTop: insets.top + spacing.xl }]}
        >
          {children}
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: spacing.xl },
  bottom: { justifyContent: 'flex-end' },
});
