import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryContent } from '@/features/shell/QueryContent';
import { usePullToRefresh } from '@/features/shell/usePullToRefresh';
import { spacing } from '@/ui/tokens';

import type { OrderFilter } from '../orderFilter';
import { NoOrders } from './NoOrders';
import { OrderList } from './OrderList';
import { useOrderList } from './useOrderList';

/** The scans that match one filter, in each state of their request. */
export function OrderResults({ filter }: { filter: OrderFilter }): ReactElement {
  const list = useOrderList(filter);
  const refreshControl = usePullToRefresh(list.refetch);

  const content = (
    <QueryContent query={{ ...list, data: list.orders }}>
      {(orders) =>
        orders.length > 0 ? <OrderList orders={orders} list={list} /> : <NoOrders filter={filter} />
      }
    </QueryContent>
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
