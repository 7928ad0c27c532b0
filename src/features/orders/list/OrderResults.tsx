import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { selectConnectionStatus } from '@/features/connection/connectionSlice';
import { QueryContent } from '@/features/shell/QueryContent';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { spacing } from '@/ui/tokens';

import type { OrderFilter } from '../orderFilter';
import { NoOrders } from './NoOrders';
import { OrderList } from './OrderList';
import { useOrderList } from './useOrderList';

/** The scans that match one filter, in each state of their request. */
export function OrderResults({ filter }: { filter: OrderFilter }): ReactElement {
  const { t } = useTranslation('orders');
  const list = useOrderList(filter);
  const refreshControl = useRefreshControl(list.refetch);
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  // One notice stands for both the lost connection and the failed refresh.
  const hasOfflineNotice = isOffline && list.orders !== undefined;

  const content = (
    <>
      {hasOfflineNotice && <Banner icon={WifiOff} message={t('list.offline')} />}
      <QueryContent
        query={{ ...list, data: list.orders, error: hasOfflineNotice ? undefined : list.error }}
      >
        {(orders) =>
          orders.length > 0 ? (
            <OrderList orders={orders} list={list} />
          ) : (
            <NoOrders filter={filter} />
          )
        }
      </QueryContent>
    </>
  );
  if (list.orders?.length) return content;
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.placeholder}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, gap: spacing.md } });
