import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useGetStorageUsageQuery,
  useGetSummaryQuery,
  type SummaryRange,
} from '@/api/endpoints/summaryApi';
import type { Summary } from '@/api/types';
import type { OrderFilter } from '@/features/orders/orderFilter';
import { filterReplaced } from '@/features/orders/ordersSlice';
import { QueryContent } from '@/features/shell/QueryContent';
import { Screen } from '@/features/shell/Screen';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { useAppDispatch } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { spacing } from '@/ui/tokens';

import { GroupSection } from './GroupSection';
import { ScanChart } from './ScanChart';
import { StorageSection } from './StorageSection';
import { Totals } from './Totals';

const RANGES: SummaryRange[] = ['today', '7d'];
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnReconnect: true };

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation(['summary', 'orders']);
  const [range, setRange] = useState<SummaryRange>('today');
  const summaryQuery = useGetSummaryQuery(range, QUERY_OPTIONS);
  const storageQuery = useGetStorageUsageQuery(undefined, QUERY_OPTIONS);
  const refetch = () => Promise.all([summaryQuery.refetch(), storageQuery.refetch()]);
  const refreshControl = useRefreshControl(refetch);

  return (
    <Screen title={t('title')} hasBack refreshControl={refreshControl}>
      <View style={styles.ranges}>
        {RANGES.map((option) => (
          <Chip
            key={option}
            label={t(`orders:filters.ranges.${option}`)}
            isSelected={option === range}
            onPress={() => setRange(option)}
          />
        ))}
      </View>
      <QueryContent query={{ ...summaryQuery, data: summaryQuery.currentData, refetch }}>
        {(summary) => (
          <>
            <ScanFigures key={range} summary={summary} range={range} />
            <StorageSection query={storageQuery} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ScanFigures({ summary, range }: { summary: Summary; range: SummaryRange }): ReactElement {
  const { t } = useTranslation('summary');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { scanCount, missingVideoCount } = summary.totals;

  function openOrders(filter: OrderFilter): void {
    dispatch(filterReplaced({ range, ...filter }));
    router.dismissTo('/orders');
  }

  if (scanCount === 0) {
    return (
      <EmptyState icon={ChartColumn} title={t(`empty.${range}`)} message={t('empty.message')} />
    );
  }
  return (
    <>
      {missingVideoCount > 0 && (
        <Banner
          icon={VideoOff}
          message={t('missingVideos', { count: missingVideoCount })}
          action={{ label: t('showScans'), onPress: () => openOrders({ noVideo: true }) }}
        />
      )}
      <Totals totals={summary.totals} />
      <ScanChart buckets={summary.buckets} range={range} />
      <GroupSection title={t('groups.workstations')} groups={summary.workstations} />
      <GroupSection title={t('groups.packers')} groups={summary.packers} />
    </>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
