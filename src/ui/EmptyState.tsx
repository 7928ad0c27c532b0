import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, and explains why. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} variant="surface" size={72} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
