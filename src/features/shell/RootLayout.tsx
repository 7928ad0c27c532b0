import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { AlertEffects } from '@/features/alerts/AlertEffects';
import { FailureAnnouncer } from '@/features/commands/FailureAnnouncer';
import { selectLanguage } from '@/features/settings/settingsSlice';
import { i18n } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';

import { RootNavigator } from './RootNavigator';
import { useIsAppReady } from './useIsAppReady';

export function RootLayout(): ReactElement | null {
  const isReady = useIsAppReady();
  const language = useAppSelector(selectLanguage);
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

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
