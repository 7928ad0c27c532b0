import { ChartColumn, VideoOff } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SummaryRange, useGetSummaryQuery } from '@/api/endpoints/summaryApi';
import type { ScanFilter, Summary } from '@/api/types';
import { listFigures } from '@/i18n/listFigures';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryContent } from '../QueryContent';
import { ToggleButton } from '../ToggleButton';
import { GroupTable } from './GroupTable';
import { ScanChart } from './ScanChart';
import { StorageCard } from './StorageCard';
import styles from './SummaryView.module.css';

const RANGES = ['today', '7d'] as const;
const POLLING_INTERVAL_MS = 60_000;

interface SummaryViewProps {
  retentionDays: number | null;
  onShowScans: (filter: ScanFilter) => void;
}

export function SummaryView({ retentionDays, onShowScans }: SummaryViewProps): ReactElement {
  const { t } = useTranslation(['summary', 'orders']);
  const [range, setRange] = useState<SummaryRange>('today');
  const query = useGetSummaryQuery(range, {
    pollingInterval: POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });

  const renderSummary = ({ totals, buckets, workstations, packers }: Summary): ReactElement => (
    <div className={styles.grid}>
      {totals.missingVideoCount > 0 && (
        <div className={styles.fullWidth}>
          <Banner
            tone="warning"
            icon={VideoOff}
            action={
              <Button onClick={() => onShowScans({ range, noVideo: true })}>
                {t('showScans')}
              </Button>
            }
          >
            {t('missingVideos', { count: totals.missingVideoCount })}
          </Banner>
        </div>
      )}
      {listFigures(totals).map(({ name, value }) => (
        <Card key={name} className={styles.figure}>
          <h2>{t(`figures.${name}`)}</h2>
          <p>{value}</p>
        </Card>
      ))}
      <Card className={styles.chartCard}>
        {totals.scanCount > 0 ? (
          <ScanChart buckets={buckets} range={range} />
        ) : (
          <EmptyState icon={ChartColumn} title={t(`empty.${range}`)} message={t('empty.message')} />
        )}
      </Card>
      <StorageCard retentionDays={retentionDays} />
      <GroupTable
        title={t('groups.workstations')}
        groups={workstations}
        onSelect={(workstationId) => onShowScans({ range, workstationId })}
      />
      <GroupTable
        title={t('groups.packers')}
        groups={packers}
        onSelect={(userId) => onShowScans({ range, userId })}
      />
    </div>
  );

  return (
    <>
      <div role="group" aria-label={t('orders:filters.dates')} className={styles.ranges}>
        {RANGES.map((name) => (
          <ToggleButton key={name} isPressed={name === range} onClick={() => setRange(name)}>
            {t(`orders:filters.ranges.${name}`)}
          </ToggleButton>
        ))}
      </div>
      <QueryContent query={query}>{renderSummary}</QueryContent>
    </>
  );
}
