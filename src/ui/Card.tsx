import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.segment, styles.first, styles.last, styles.padded, style]} />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, so that a virtualized list can look like a single card. */
export function CardSegment({ isFirst, isLast, style, ...props }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}

/** A card of rows with dividers between them. Each direct child is one row. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: sizes.border,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  padded: { gap: spacing.sm, padding: spacing.lg },
}));
