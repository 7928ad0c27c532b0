/** Design tokens as plain data, shared by the phone app and the desktop app. */

const lightColors = {
  background: '#E9ECE7',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F5F2',
  surfaceSelected: '#E4EBE2',
  textPrimary: '#1C211E',
  textOnPrimary: '#FFFFFF',
  textSecondary: '#59625C',
  divider: '#D6DCD5',
  controlBorder: '#7D877F',
  accent: '#FFD23F',
  textOnAccent: '#1D1A0E',
  success: '#1B6B3A',
  successSurface: '#E3F3E8',
  warning: '#7A4100',
  warningSurface: '#FFE2B8',
  error: '#B3361A',
  errorSurface: '#FBECE7',
  successIndicator: '#23914B',
  warningIndicator: '#B86E00',
  errorIndicator: '#E5392B',
  backdrop: '#0C0F0D8C',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

const darkColors: Palette = {
  background: '#141715',
  surface: '#1C201E',
  surfaceMuted: '#242926',
  surfaceSelected: '#2B332E',
  textPrimary: '#E8ECE8',
  textOnPrimary: '#1C201E',
  textSecondary: '#A3ACA5',
  divider: '#2F3632',
  controlBorder: '#6B756E',
  accent: '#F4CA3C',
  textOnAccent: '#1D1A0E',
  success: '#7FD69B',
  successSurface: '#1B3323',
  warning: '#FFC670',
  warningSurface: '#40290A',
  error: '#FF9573',
  errorSurface: '#3A231C',
  successIndicator: '#3DBB6B',
  warningIndicator: '#FF9F1C',
  errorIndicator: '#E5392B',
  backdrop: '#000000A6',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Colors drawn over a camera picture or a video. They don't follow the color scheme. */
export const cameraColors = {
  background: '#101312',
  panel: '#101312E0',
  control: '#1C201EC7',
  controlBorder: '#FFFFFF33',
  text: '#FFFFFF',
  textSecondary: '#D6DCD5',
  textOnLight: '#1C211E',
  accent: '#FFD23F',
  duplicate: '#FF9F1C',
  failure: '#B3261A',
  recording: '#E5392B',
  success: '#7FD69B',
  error: '#FF9573',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 };

export const radius = { label: 4, control: 8, banner: 10, card: 12, sheet: 20, pill: 999 };

export const sizes = {
  border: 1,
  screenPadding: 16,
  maxContentWidth: 640,
  touchTarget: 48,
  cameraTouchTarget: 56,
  textField: 52,
  settingsRow: 56,
  row: 64,
};

export const floatingShadow = '0 6px 24px rgba(0, 0, 0, 0.24)';

export type FontWeight = 400 | 500 | 600 | 700 | 800;

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing?: number;
}

export const typeScale = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: 800, letterSpacing: -0.4 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: 700, letterSpacing: -0.3 },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: 700 },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: 600 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: 400 },
  section: { fontSize: 16, lineHeight: 21, fontWeight: 700 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: 600 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: 600 },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: 500 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 500 },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: 700 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: 600 },
  code: { fontSize: 16, lineHeight: 22, fontWeight: 700, letterSpacing: 0.5 },
  codeLarge: { fontSize: 21, lineHeight: 28, fontWeight: 800, letterSpacing: 1 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof typeScale;
