import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { spacing } from './tokens';

/** The error line of a field or a form. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color={colors.error} size={18} />
      <Text variant="secondary" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
