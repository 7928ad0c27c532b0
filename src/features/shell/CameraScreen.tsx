import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { cameraColors, sizes, spacing } from '@/ui/tokens';

interface CameraScreenProps {
  /** The camera view, which fills the window. */
  background: ReactNode;
  children: ReactNode;
}

/** The frame of a full-screen camera: `children` lie over the picture, inside the safe area. */
export function CameraScreen({ background, children }: CameraScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.content}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  content: {
    flex: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
  },
});
