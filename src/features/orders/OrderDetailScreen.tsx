import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/store/hooks';

import { StoredOrderDetail } from './detail/StoredOrderDetail';
import { UnsentOrderDetail } from './detail/UnsentOrderDetail';
import { selectOutboxOrders } from './selectors';
import { useAccountUpdates } from './useAccountUpdates';

export function OrderDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const unsentOrder = useAppSelector(selectOutboxOrders).find((order) => order.id === id);
  useAccountUpdates();

  return unsentOrder ? (
    <UnsentOrderDetail order={unsentOrder} />
  ) : (
    <StoredOrderDetail key={id} scanId={id} />
  );
}
