import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryRange } from '@/api/endpoints/summaryApi';
import type { Summary } from '@/api/types';
import { CHART_SERIES, getVisibleBuckets } from '@/core/summary';

import { useAccountDates } from '../useAccountDates';
import styles from './ScanChart.module.css';

type Bucket = Summary['buckets'][number];

interface ScanChartProps {
  buckets: Bucket[];
  range: SummaryRange;
}

/** Scans by hour or day as stacked bars. The legend counts the bar under the pointer, or all. */
export function ScanChart({ buckets, range }: ScanChartProps): ReactElement {
  const { t } = useTranslation('summary');
  const { formatTime, formatDay } = useAccountDates();
  const [hoveredBar, setHoveredBar] = useState<Bucket | null>(null);
  const bars = getVisibleBuckets(buckets);
  const maxScanCount = Math.max(...bars.map(({ scanCount }) => scanCount));
  const formatPeriod = range === 'today' ? formatTime : formatDay;
  const listSegments = (countedBars: Bucket[]): { name: string; count: number; label: string }[] =>
    CHART_SERIES.map(({ name, getCount }) => {
      const count = countedBars.reduce((sum, bar) => sum + getCount(bar), 0);
      return { name, count, label: t(`chart.${name}`, { total: count }) };
    }).filter(({ count }) => count > 0);

  return (
    <>
      <header className={styles.header}>
        <h2>{t(`chart.${range}`)}</h2>
        {listSegments(hoveredBar ? [hoveredBar] : bars).map(({ name, label }) => (
          <p key={name} className={styles.legendItem}>
            <span className={styles.swatch} data-series={name} />
            {label}
          </p>
        ))}
      </header>
      <ol className={styles.plot} onPointerLeave={() => setHoveredBar(null)}>
        {bars.map((bar) => {
          const period = formatPeriod(bar.startsAt);
          const segments = listSegments([bar]);
          const title = t('chart.bar', { period, count: bar.scanCount });
          return (
            <li
              key={bar.startsAt}
              className={styles.column}
              aria-label={[title, ...segments.map(({ label }) => label)].join(', ')}
              onPointerEnter={() => setHoveredBar(bar)}
            >
              <div className={styles.stack}>
                {segments.map(({ name, count }) => (
                  <div
                    key={name}
                    className={styles.segment}
                    data-series={name}
                    style={{ height: `calc(var(--plot-height) * ${count / maxScanCount})` }}
                  />
                ))}
                {bar.scanCount > 0 && <span>{bar.scanCount}</span>}
              </div>
              <span className={styles.period}>{period}</span>
            </li>
          );
        })}
      </ol>
    </>
  );
}
