import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SummaryRange } from '@/api/endpoints/summaryApi';
import type { Summary } from '@/api/types';
import { CHART_SERIES, getVisibleBuckets } from '@/core/summary';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

type Bucket = Summary['buckets'][number];

const PLOT_HEIGHT = 128;
/** Keeps a single missing video visible beside hundreds of scans. */
const MIN_SEGMENT_HEIGHT = 3;
const MAX_AXIS_LABEL_COUNT = 8;

interface ScanChartProps {
  buckets: Bucket[];
  range: SummaryRange;
}

/** Scans by hour or day as stacked bars. The legend gives the selected bar's counts. */
export function ScanChart({ buckets, range }: ScanChartProps): ReactElement | null {
  const { t } = useTranslation('summary');
  const colors = useColors();
  const styles = useStyles();
  const { formatTime, formatDay, getDayKey } = useDateFormatter();
  const [selectedStart, setSelectedStart] = useState<string>();

  const bars = getVisibleBuckets(buckets);
  const selectedBar =
    bars.find(({ startsAt }) => startsAt === selectedStart) ??
    bars.findLast(({ scanCount }) => scanCount > 0);
  if (!selectedBar) return null;

  const heightPerScan = PLOT_HEIGHT / Math.max(...bars.map(({ scanCount }) => scanCount));
  const axisLabelStep = Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT);
  const formatAxisLabel = ({ startsAt }: Bucket): string =>
    range === 'today'
      ? formatTime(startsAt).slice(0, 2)
      : String(Number(getDayKey(startsAt).slice(-2)));
  const describeBar = ({ startsAt, scanCount }: Bucket): string =>
    t('chart.bar', {
      period: (range === 'today' ? formatTime : formatDay)(startsAt),
      count: scanCount,
    });

  return (
    <Section title={t(`chart.${range}`)}>
      <Card>
        <Text variant="rowTitle">{describeBar(selectedBar)}</Text>
        <View style={styles.legend}>
          {CHART_SERIES.filter(({ getCount }) => bars.some((bar) => getCount(bar) > 0)).map(
            ({ name, color, getCount }) => (
              <View key={name} style={styles.legendItem}>
                <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                <Text variant="caption" color="textSecondary">
                  {t(`chart.${name}`, { total: getCount(selectedBar) })}
                </Text>
              </View>
            ),
          )}
        </View>
        <View>
          <View style={styles.plot}>
            {bars.map((bar) => (
              <Touchable
                key={bar.startsAt}
                aria-label={describeBar(bar)}
                aria-selected={bar === selectedBar}
                onPress={() => setSelectedStart(bar.startsAt)}
                style={[styles.column, bar === selectedBar && styles.selectedColumn]}
              >
                <View style={styles.bar}>
                  {CHART_SERIES.filter(({ getCount }) => getCount(bar) > 0).map(
                    ({ name, color, getCount }) => (
                      <View
                        key={name}
                        style={{
                          height: Math.max(MIN_SEGMENT_HEIGHT, getCount(bar) * heightPerScan),
                          backgroundColor: colors[color],
                        }}
                      />
                    ),
                  )}
                </View>
              </Touchable>
            ))}
          </View>
          <View aria-hidden style={styles.axis}>
            {bars.map((bar, index) => (
              <View key={bar.startsAt} style={styles.axisCell}>
                {index % axisLabelStep === 0 && (
                  <Text variant="tab" color="textSecondary" align="center" style={styles.axisLabel}>
                    {formatAxisLabel(bar)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: -spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  plot: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + spacing.md,
    borderBottomColor: colors.controlBorder,
    borderBottomWidth: sizes.border,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  selectedColumn: { backgroundColor: colors.surfaceSelected },
  bar: {
    flexDirection: 'column-reverse',
    gap: sizes.border,
    width: '64%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.label,
    borderTopRightRadius: radius.label,
  },
  axis: { flexDirection: 'row', paddingTop: spacing.xs },
  axisCell: { flex: 1, alignItems: 'center' },
  // A label is wider than a narrow bar, and overflows into its unlabeled neighbors.
  axisLabel: { width: spacing.xxl },
}));
