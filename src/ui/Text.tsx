import { Children, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FALLBACK_LANGUAGE } from '@/i18n/languages';
import { detectWritingSystem } from '@/i18n/writingSystem';

import { useColors } from './theme';
import type { ColorName, TextVariant } from './tokens';
import { getMaxFontScale, getTextStyle } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for times and counters that change in place. */
  isTabular?: boolean;
}

/** Text in the font and line height of its own script. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { i18n } = useTranslation();
  const content = Children.toArray(props.children).filter((child) => typeof child === 'string');
  const isCode = variant === 'code' || variant === 'codeLarge';
  const language = isCode ? FALLBACK_LANGUAGE : i18n.language;

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        getTextStyle(variant, detectWritingSystem(content.join(''), language)),
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
