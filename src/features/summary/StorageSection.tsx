import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorageUsage } from '@/api/types';
import { selectAccount } from '@/features/auth/authSlice';
import { describeStorageOutlook } from '@/i18n/describeStorageOutlook';
import { formatBytes } from '@/i18n/formatBytes';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/ErrorText';
import { ProgressBar } from '@/ui/ProgressBar';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface StorageSectionProps {
  query: { data?: StorageUsage; isError: boolean };
}

export function StorageSection({ query }: StorageSectionProps): ReactElement | null {
  const { t } = useTranslation('summary');
  if (!query.data && !query.isError) return null;
  return (
    <Section title={t('storage.title')}>
      {query.data ? (
        <StorageCard usage={query.data} />
      ) : (
        <ErrorText message={t('storage.loadFailed')} />
      )}
    </Section>
  );
}

function StorageCard({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation('summary');
  const retentionDays = useAppSelector(selectAccount)?.retentionDays;
  const { usedBytes, freeBytes, videoCount, isLow } = usage;
  const usedText =
    videoCount === 0
      ? t('storage.unused')
      : t('storage.used', { size: formatBytes(usedBytes), count: videoCount });

  return (
    <>
      {isLow && (
        <Banner
          icon={TriangleAlert}
          title={t('storage.lowTitle')}
          message={t('storage.lowMessage')}
        />
      )}
      <Card>
        <Text variant="rowTitle">{usedText}</Text>
        <ProgressBar
          fraction={usedBytes / (usedBytes + freeBytes || 1)}
          label={usedText}
          isWarning={isLow}
        />
        <Text variant="secondary">{describeStorageOutlook(usage, t)}</Text>
        <Text variant="secondary" color="textSecondary">
          {retentionDays
            ? t('storage.retention', { count: retentionDays })
            : t('storage.noRetention')}
        </Text>
      </Card>
    </>
  );
}
