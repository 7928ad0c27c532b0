import type { TextStyle } from 'react-native';

import type { WritingSystem } from '@/i18n/writingSystem';

import { typeScale, type FontWeight, type TextMetrics, type TextVariant } from './tokens';

interface Typeface {
  /** Prefix of the names in `FONT_ASSETS`, or `null` for the system font. */
  family: string | null;
  /** Stacked diacritics are clipped below this ratio of line height to font size. */
  minLineHeightRatio: number;
  allowsLetterSpacing: boolean;
}

const TYPEFACES: Record<WritingSystem, Typeface> = {
  latin: { family: 'AtkinsonHyperlegibleNext', minLineHeightRatio: 1, allowsLetterSpacing: true },
  vietnamese: { family: 'BeVietnamPro', minLineHeightRatio: 1.4, allowsLetterSpacing: true },
  thai: { family: 'NotoSansThai', minLineHeightRatio: 1.55, allowsLetterSpacing: false },
  burmese: { family: 'NotoSansMyanmar', minLineHeightRatio: 1.85, allowsLetterSpacing: false },
  chinese: { family: null, minLineHeightRatio: 1.35, allowsLetterSpacing: false },
};

const WEIGHT_NAMES: Record<FontWeight, string> = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
};

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
  codeLarge: 1.5,
  tab: 1.2,
};

/** Headings are large already and tab labels share one row, so they scale less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}

export function getTextStyle(variant: TextVariant, writingSystem: WritingSystem): TextStyle {
  const { fontSize, lineHeight, fontWeight, letterSpacing }: TextMetrics = typeScale[variant];
  const { family, minLineHeightRatio, allowsLetterSpacing } = TYPEFACES[writingSystem];
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * minLineHeightRatio)),
    letterSpacing: allowsLetterSpacing ? letterSpacing : undefined,
    // A bundled family has one weight; setting `fontWeight` too would synthesize bold.
    ...(family
      ? { fontFamily: `${family}_${fontWeight}${WEIGHT_NAMES[fontWeight]}` }
      : { fontWeight }),
  };
}
