import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { AlertEffects } from '@/features/alerts/AlertEffects';
import { FailureAnnouncer } from '@/features/commands/FailureAnnouncer';
import { useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';

import { RootNavigator } from './RootNavigator';
import { useIsAppReady } from './useIsAppReady';

export function RootLayout(): ReactElement | null {
  const isReady = useIsAppReady();
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  if (!isReady) return null;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <ToastProvider>
        <RootNavigator />
        <FailureAnnouncer />
        <AlertEffects />
      </ToastProvider>
    </ThemeProvider>
  );
}
