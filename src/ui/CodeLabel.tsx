import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { cameraColors, radius, spacing } from './tokens';

/** A longer code wraps on a narrow phone at the large size. */
const MAX_LARGE_CODE_LENGTH = 22;

interface CodeLabelProps {
  code: string;
  /** `white` is for colored panels, where yellow would clash. */
  variant?: 'accent' | 'white';
}

/** The one code that a screen is about. */
export function CodeLabel({ code, variant = 'accent' }: CodeLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, styles[variant]]}>
      <Text
        variant={code.length > MAX_LARGE_CODE_LENGTH ? 'code' : 'codeLarge'}
        color="textOnAccent"
      >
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
