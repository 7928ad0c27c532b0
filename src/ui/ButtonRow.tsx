import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsLargeText } from './accessibility';
import { spacing } from './tokens';

/** Buttons of equal width and height side by side, stacked when text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        isValidElement<ViewProps>(child) ? cloneElement(child, { style: styles.cell }) : child,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
