import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/**
 * Fills the window and shrinks above the keyboard. Android needs the padding too, because it
 * doesn't resize an edge-to-edge window.
 */
export function KeyboardAvoider({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
