import { useMemo, useState } from 'react';

import {
  SIGNED_URL_REFRESH_INTERVAL_MS,
  useGetScanPagesInfiniteQuery,
} from '@/api/endpoints/ordersApi';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useAppSelector } from '@/store/hooks';

import type { Order } from '../order';
import { createFilterPredicate, type GetDayKey, type OrderFilter } from '../orderFilter';
import { selectOutboxOrders, selectReceivedScans } from '../selectors';
import { memoizeDayKey } from './groupByDay';
import { mergeOrders } from './mergeOrders';

export interface OrderListState {
  /** Undefined while there is neither a response nor, after a failure, a local scan to show. */
  orders: Order[] | undefined;
  getDayKey: GetDayKey;
  /** The failure of the latest load from the start of the list. */
  error: unknown;
  isFetching: boolean;
  nextPageState: 'none' | 'available' | 'failed';
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => void;
}

/** Returns the fetched, live and queued scans that match `filter`. Remount it for a new filter. */
export function useOrderList(filter: OrderFilter): OrderListState {
  const query = useGetScanPagesInfiniteQuery(filter, {
    refetchOnMountOrArgChange: true,
    pollingInterval: SIGNED_URL_REFRESH_INTERVAL_MS,
  });
  const receivedScans = useAppSelector(selectReceivedScans);
  const outboxOrders = useAppSelector(selectOutboxOrders);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const dateFormatter = useDateFormatter();
  const getDayKey = useMemo(() => memoizeDayKey(dateFormatter.getDayKey), [dateFormatter]);

  const [mountedAt] = useState(Date.now);
  const requestedAt = (query.startedTimeStamp ?? mountedAt) + clockOffsetMs;
  const pages = query.data?.pages;
  const orders = useMemo(
    () =>
      mergeOrders({
        pages: pages ?? [],
        receivedScans,
        outboxOrders,
        matchesFilter: createFilterPredicate(filter, requestedAt, getDayKey),
      }),
    [pages, receivedScans, outboxOrders, filter, requestedAt, getDayKey],
  );

  const hasNextPageFailed = query.isFetchNextPageError;
  const error = hasNextPageFailed || query.isFetchingNextPage ? undefined : query.error;
  const nextPageState = hasNextPageFailed ? 'failed' : 'available';
  return {
    orders: pages || (error && orders.length > 0) ? orders : undefined,
    getDayKey,
    error,
    isFetching: query.isFetching,
    nextPageState: query.hasNextPage ? nextPageState : 'none',
    refetch: query.refetch,
    fetchNextPage: () => void query.fetchNextPage(),
  };
}
