import { createSelector } from '@reduxjs/toolkit';

import { selectTrackedScans } from '@/features/commands/activitySlice';
import { selectOutboxScans } from '@/features/commands/selectors';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import type { RootState } from '@/store/types';

import { convertEntryToOrder } from './order';

export const selectOutboxOrders = createSelector(
  [selectOutboxScans, selectClockOffsetMs],
  (entries, clockOffsetMs) => entries.map((entry) => convertEntryToOrder(entry, clockOffsetMs)),
);

/** The server's copies that may be newer than the fetched pages. An id can occur repeatedly. */
export const selectReceivedScans = createSelector(
  [
    (state: RootState) => state.orders.liveScans,
    (state: RootState) => state.orders.earlierScans,
    selectTrackedScans,
  ],
  (liveScans, earlierScans, trackedScans) => [
    ...Object.values(liveScans),
    ...Object.values(earlierScans),
    ...trackedScans,
  ],
);
