import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetStorageUsageQuery } from '@/api/endpoints/summaryApi';
import { describeStorageOutlook } from '@/i18n/describeStorageOutlook';
import { formatBytes } from '@/i18n/formatBytes';

import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryContent } from '../QueryContent';
import styles from './SummaryView.module.css';

export function StorageCard({ retentionDays }: { retentionDays: number | null }): ReactElement {
  const { t } = useTranslation('summary');
  const query = useGetStorageUsageQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Card className={styles.storageCard}>
      <h2>{t('storage.title')}</h2>
      <QueryContent query={query}>
        {(usage) => (
          <>
            <p className={styles.storageUsed}>
              {t('storage.used', { size: formatBytes(usage.usedBytes), count: usage.videoCount })}
            </p>
            <ProgressBar
              label={t('storage.title')}
              fraction={usage.usedBytes / (usage.usedBytes + usage.freeBytes || 1)}
            />
            <p className={styles.note}>{describeStorageOutlook(usage, t)}</p>
            <p className={styles.note}>
              {retentionDays
                ? t('storage.retention', { count: retentionDays })
                : t('storage.noRetention')}
            </p>
            {usage.isLow && (
              <Banner tone="warning" title={t('storage.lowTitle')}>
                {t('storage.lowMessage')}
              </Banner>
            )}
          </>
        )}
      </QueryContent>
    </Card>
  );
}
