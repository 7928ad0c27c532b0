import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type ColorName, type Palette } from './tokens';

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
};

function useSchemeName(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useSchemeName()];
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = { light: createStyles(palettes.light), dark: createStyles(palettes.dark) };
  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
