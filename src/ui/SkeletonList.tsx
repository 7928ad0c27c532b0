import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

/** A load that finishes sooner shows no skeleton, so the screen doesn't flicker. */
const SKELETON_DELAY_MS = 180;

interface SkeletonListProps {
  rowCount?: number;
  /** Side of the square at the start of each row. */
  leadingSize?: number;
}

export function SkeletonList({
  rowCount = 5,
  leadingSize = 44,
}: SkeletonListProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, { width: leadingSize, height: leadingSize }]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  block: { backgroundColor: colors.surfaceSelected, borderRadius: radius.control },
  title: { width: '70%', height: 16 },
  subtitle: { width: '45%', height: 12 },
}));
