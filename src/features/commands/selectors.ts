import { createSelector } from '@reduxjs/toolkit';

import type { CommandType, ScanEvent } from '@/api/types';
import { isOpenStatus } from '@/core/scanStatus';
import { selectUserId } from '@/features/auth/authSlice';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { selectWorkstationId } from '@/features/pairing/pairingSlice';
import type { RootState } from '@/store/types';

import { selectServerTodayCounts, selectTrackedScans } from './activitySlice';
import type { ScanEntry } from './types';

/** A scan as the packer sees it, whether it is in the outbox (`entry`) or on the server (`event`). */
export type ScanView = {
  id: string;
  code: string;
  commandType: CommandType;
  /** In milliseconds on the server's clock. */
  scannedAt: number;
  hasStop: boolean;
} & ({ entry: ScanEntry; event?: undefined } | { entry?: undefined; event: ScanEvent });

const selectOwnEntries = createSelector(
  [(state: RootState) => state.outbox.entries, selectUserId],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

/** The signed-in user's commands that the server has yet to confirm, oldest first. */
export const selectUnsentEntries = createSelector([selectOwnEntries], (entries) =>
  entries.filter((entry) => entry.status !== 'rejected'),
);

/** The signed-in user's unconfirmed and rejected scans, oldest first. */
export const selectOutboxScans = createSelector([selectOwnEntries], (entries) =>
  entries.filter((entry) => entry.type === 'scan'),
);

export const selectQueuedScans = createSelector([selectOutboxScans], (entries) =>
  entries.filter((entry) => entry.status === 'queued'),
);

export const selectOwnNotices = createSelector(
  [(state: RootState) => state.notices, selectUserId],
  (notices, userId) => notices.filter((notice) => notice.userId === userId),
);

/** The paired workstation's scans, newest first. */
const selectWorkstationScans = createSelector(
  [selectOwnEntries, selectTrackedScans, selectWorkstationId, selectClockOffsetMs],
  (entries, events, workstationId, clockOffsetMs): ScanView[] => {
    const stoppedIds = new Set(
      entries.filter((entry) => entry.type === 'stop').map((entry) => entry.eventId),
    );
    const entryViews = entries
      .filter((entry) => entry.type === 'scan')
      .filter((entry) => entry.workstationId === workstationId)
      .map((entry) => ({
        id: entry.eventId,
        code: entry.code,
        commandType: entry.commandType,
        scannedAt: entry.createdAt + clockOffsetMs,
        hasStop: stoppedIds.has(entry.eventId),
        entry,
      }))
      .reverse();
    const eventViews = events
      .filter((event) => event.workstationId === workstationId && !event.isDeleted)
      .map((event) => ({
        id: event.id,
        code: event.code,
        commandType: event.commandType,
        scannedAt: Date.parse(event.createdAt),
        hasStop: event.stoppedAt !== null || stoppedIds.has(event.id),
        event,
      }));
    return [...entryViews, ...eventViews].sort((a, b) => b.scannedAt - a.scannedAt);
  },
);

export function selectLatestScan(state: RootState): ScanView | null {
  return selectWorkstationScans(state)[0] ?? null;
}

export function hasFailed({ entry, event }: ScanView): boolean {
  return entry ? entry.status === 'rejected' : event.status === 'failed';
}

/** The scan that a Stop would end. A failed scan doesn't hide a recording that continues. */
export const selectOpenScan = createSelector([selectWorkstationScans], (scans) => {
  const latest = scans.find((scan) => !hasFailed(scan));
  if (!latest || latest.hasStop) return null;
  return latest.entry || isOpenStatus(latest.event.status) ? latest : null;
});

/** The server's count for the paired workstation, plus the scans that it didn't include. */
export const selectTodayCounts = createSelector(
  [selectServerTodayCounts, selectWorkstationScans, selectWorkstationId],
  (today, scans, workstationId) => {
    const counts: Partial<Record<CommandType, number>> = {};
    if (!today || today.workstationId !== workstationId) return counts;
    for (const { commandType, count } of today.counts) counts[commandType] = count;
    for (const { commandType, entry, event } of scans) {
      const isUncounted = entry ? entry.status !== 'rejected' : event.receivedAt > today.countedAt;
      if (isUncounted) counts[commandType] = (counts[commandType] ?? 0) + 1;
    }
    return counts;
  },
);
