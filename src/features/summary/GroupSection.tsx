import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '@/api/types';
import { listFigures } from '@/i18n/listFigures';
import { useIsLargeText } from '@/ui/accessibility';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

interface GroupSectionProps {
  title: string;
  groups: Summary['workstations'];
}

/** The figures of each workstation, or of each packer. */
export function GroupSection({ title, groups }: GroupSectionProps): ReactElement {
  const { t } = useTranslation('summary');
  const isLargeText = useIsLargeText();

  return (
    <Section title={title}>
      <RowGroup>
        {groups.map((group) => (
          <Row
            key={group.id ?? 'desktop'}
            title={group.name ?? t('groups.desktopScans')}
            accessible
          >
            <View style={styles.figures}>
              {listFigures(group).map(({ name, value }) => (
                <View key={name} style={isLargeText ? styles.wideFigure : styles.figure}>
                  <Text
                    variant="label"
                    color={
                      name === 'withVideo' && group.missingVideoCount > 0 ? 'error' : 'textPrimary'
                    }
                  >
                    {value}
                  </Text>
                  <Text variant="caption" color="textSecondary">
                    {t(`shortFigures.${name}`)}
                  </Text>
                </View>
              ))}
            </View>
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  // The labels are the same in each row, so the columns line up.
  figure: { flexGrow: 1 },
  wideFigure: { flexBasis: '45%', flexGrow: 1 },
});
