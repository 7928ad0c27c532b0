import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { cameraColors, radius, spacing } from './tokens';

const LARGE_CHARACTER_WIDTH = 14.5;
/** The padding of a screen, a card and the label, on both sides. */
const HORIZONTAL_PADDING = 2 * (spacing.lg + spacing.lg + spacing.md);

interface CodeLabelProps {
  code: string;
  /** `white` is for colored panels, where yellow would clash. */
  variant?: 'accent' | 'white';
}

/** The one code that a screen is about. */
export function CodeLabel({ code, variant = 'accent' }: CodeLabelProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fitsLarge = code.length * LARGE_CHARACTER_WIDTH + HORIZONTAL_PADDING <= width;
  return (
    <View style={[styles.label, styles[variant]]}>
      <Text variant={fitsLarge ? 'codeLarge' : 'code'} color="textOnAccent">
        {code}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.label,
  },
  accent: { backgroundColor: colors.accent },
  white: { backgroundColor: cameraColors.text },
}));
