import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { selectIsRestored } from '@/features/auth/authSlice';
import { useAppSelector } from '@/store/hooks';
import { FONT_ASSETS } from '@/ui/fontAssets';

/** Returns whether the fonts and the persisted state have loaded, and then hides the splash. */
export function useIsAppReady(): boolean {
  const isRestored = useAppSelector(selectIsRestored);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the system font replaces it.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
