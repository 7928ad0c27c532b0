import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/i18n/formatDuration';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

interface TimeSliderProps {
  label: string;
  valueSec: number;
  maximumSec: number;
  stepSec: number;
  isDisabled: boolean;
  onChange: (valueSec: number) => void;
}

export function TimeSlider({
  label,
  valueSec,
  maximumSec,
  stepSec,
  isDisabled,
  onChange,
}: TimeSliderProps): ReactElement {
  const colors = useColors();
  const time = formatDuration(valueSec);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="rowTitle" isTabular>
          {time}
        </Text>
      </View>
      <Slider
        aria-label={label}
        aria-valuetext={time}
        value={valueSec}
        maximumValue={maximumSec}
        step={stepSec}
        disabled={isDisabled}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.textPrimary}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { minWidth: sizes.touchTarget },
  slider: { flex: 1, height: sizes.touchTarget },
});
