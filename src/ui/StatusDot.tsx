import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type Tone } from './theme';
import { radius, type ColorName } from './tokens';

const DOT_COLORS: Record<Tone, ColorName> = {
  neutral: 'controlBorder',
  success: 'successIndicator',
  warning: 'warningIndicator',
  error: 'errorIndicator',
};

interface StatusDotProps {
  /** `error` is also the recording dot. */
  tone: Tone;
  size?: number;
  testID?: string;
}

/** Always shown beside a word, so screen readers skip it. */
export function StatusDot({ tone, size = 10, testID }: StatusDotProps): ReactElement {
  const backgroundColor = useColors()[DOT_COLORS[tone]];
  return (
    <View
      testID={testID}
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }}
    />
  );
}
