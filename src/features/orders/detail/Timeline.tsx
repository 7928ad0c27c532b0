import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanDetail, ScanStatus } from '@/api/types';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { StatusDot } from '@/ui/StatusDot';
import { Text } from '@/ui/Text';
import { createThemedStyles, type Tone } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { DuplicateBadge } from '../StatusBadge';

/** The color of the latest step. Earlier steps are neutral. */
const STATUS_TONES: Partial<Record<ScanStatus, Tone>> = {
  recording: 'error',
  saved: 'success',
  failed: 'error',
};

export function Timeline({ scan }: { scan: ScanDetail }): ReactElement {
  const { t } = useTranslation(['orders', 'domain']);
  const styles = useStyles();
  const { formatTimeWithSeconds, formatDate, getDayKey } = useDateFormatter();
  // A scan that the server stored as failed, or that the desktop made, was never pending.
  const steps = [
    { status: 'pending', failureReason: null, occurredAt: scan.createdAt } as const,
    ...scan.timeline.filter(({ status }) => status !== 'pending'),
  ];

  return (
    <Section title={t('timeline.title')}>
      <Card style={styles.card}>
        {steps.map(({ status, failureReason, occurredAt }, index) => {
          const isLast = index === steps.length - 1;
          const isOtherDay = getDayKey(occurredAt) !== getDayKey(scan.createdAt);
          return (
            <View key={index} accessible style={styles.step}>
              <View style={styles.track}>
                <View style={[styles.connector, index > 0 && styles.line]} />
                <StatusDot tone={(isLast && STATUS_TONES[status]) || 'neutral'} />
                <View style={[styles.connector, !isLast && styles.line]} />
              </View>
              <View style={styles.description}>
                <View style={styles.label}>
                  <Text variant="label">{t(`timeline.${status}`)}</Text>
                  {index === 0 && scan.isDuplicate && <DuplicateBadge />}
                </View>
                {failureReason && (
                  <Text variant="caption" color="textSecondary">
                    {t(`domain:failureReasons.${failureReason}`)}
                  </Text>
                )}
              </View>
              <Text variant="secondary" color="textSecondary" align="right" isTabular>
                {`${isOtherDay ? `${formatDate(occurredAt)}\n` : ''}${formatTimeWithSeconds(occurredAt)}`}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  line: { backgroundColor: colors.divider },
  description: { flex: 1, paddingVertical: spacing.xs + spacing.xxs },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
