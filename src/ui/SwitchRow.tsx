import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import { createThemedStyles } from './theme';
import { radius } from './tokens';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb can't miss it. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  trackOn: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 5,
    backgroundColor: colors.controlBorder,
    borderRadius: radius.pill,
  },
  thumbOn: { width: 24, height: 24, marginLeft: 22, backgroundColor: colors.textOnPrimary },
}));
