import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '@/api/types';
import { listFigures } from '@/i18n/listFigures';
import { useIsLargeText } from '@/ui/accessibility';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function Totals({ totals }: { totals: Summary['totals'] }): ReactElement {
  const { t } = useTranslation('summary');
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.grid}>
      {listFigures(totals).map(({ name, value }) => (
        <Card
          key={name}
          accessible
          aria-label={`${t(`figures.${name}`)}: ${value}`}
          style={[styles.tile, isLargeText && styles.fullWidth]}
        >
          <Text variant="display">{value}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`figures.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '40%', flexGrow: 1, gap: 0, padding: spacing.md },
  fullWidth: { flexBasis: '100%' },
});
