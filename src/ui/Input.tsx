import type { LucideIcon } from 'lucide-react-native';
import {
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FALLBACK_LANGUAGE } from '@/i18n/languages';
import { detectWritingSystem } from '@/i18n/writingSystem';

import { Icon } from './Icon';
import { createThemedStyles, useColors } from './theme';
import { radius, sizes, spacing } from './tokens';
import { getMaxFontScale, getTextStyle } from './typography';

export interface InputProps extends Omit<ComponentProps<typeof TextInput>, 'style' | 'ref'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: LucideIcon;
  /** Icon buttons at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Uses the code font, and turns off autocorrection. */
  isCode?: boolean;
}

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** The bordered box that `TextField` and `SearchField` share. */
export function Input({
  icon,
  trailing,
  isInvalid = false,
  isCode = false,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { i18n } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  const writingSystem = detectWritingSystem(
    props.value || props.placeholder || '',
    isCode ? FALLBACK_LANGUAGE : i18n.language,
  );
  // iOS misaligns an input that has a line height.
  const { lineHeight, ...font } = getTextStyle('body', writingSystem);
  const highlightColor = isInvalid ? colors.error : colors.textPrimary;

  return (
    <View
      style={[
        styles.box,
        (isFocused || isInvalid) && [
          styles.highlighted,
          { borderColor: highlightColor, outlineColor: highlightColor },
        ],
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={colors.textSecondary} size={20} />
        </View>
      )}
      <TextInput
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textPrimary}
        {...(isCode && CODE_INPUT_PROPS)}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, font, props.multiline && [styles.multiline, { lineHeight }]]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.textField,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
  // An outline thickens the border without moving the content.
  highlighted: { outlineStyle: 'solid', outlineWidth: sizes.border, outlineOffset: -2 },
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
