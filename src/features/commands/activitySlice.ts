import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ScanEvent, Schemas } from '@/api/types';
import { pickLatest } from '@/core/merge';
import { isFinalStatus } from '@/core/scanStatus';
import { signedOut } from '@/features/auth/actions';
import { stateRestored } from '@/store/actions';

/** More than the server's list of recent scans, so that no listed scan is mistaken for a new one. */
const MAX_RECENT_SCAN_COUNT = 100;

interface TodayCounts {
  workstationId: string;
  countedAt: string;
  counts: Schemas['CommandTypeCount'][];
}

interface ActivityState {
  /** The recent scans of the paired workstation and of this user, newest first. */
  scans: ScanEvent[];
  today: TodayCounts | null;
}

const initialState: ActivityState = { scans: [], today: null };

/** Tells whether `scan` was made on a phone whose user may not have learned its outcome. */
function isUnresolved(scan: ScanEvent): boolean {
  return scan.source === 'mobile' && !scan.isDeleted && !isFinalStatus(scan.status);
}

function compareNewestFirst(a: ScanEvent, b: ScanEvent): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt < b.createdAt ? 1 : -1;
}

export function mergeScan(current: ScanEvent | undefined, incoming: ScanEvent): ScanEvent {
  const latest = pickLatest(current, incoming);
  // Only the recorder's answer undoes this phone's timeout; a Stop leaves the scan pending.
  return current?.status === 'failed' && latest.status === 'pending'
    ? { ...latest, status: 'failed', failureReason: current.failureReason }
    : latest;
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    /** Replaces the stored copies. `receiveScans` decides which scans and copies to keep. */
    scansTracked(state, { payload: scans }: PayloadAction<ScanEvent[]>) {
      const scansById = new Map(
        [...original(state.scans), ...scans].map((scan) => [scan.id, scan]),
      );
      state.scans = [...scansById.values()]
        .sort(compareNewestFirst)
        .filter((scan, index) => index < MAX_RECENT_SCAN_COUNT || isUnresolved(scan));
    },
    todayCountsReceived(state, { payload }: PayloadAction<TodayCounts>) {
      state.today = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.scans = payload.outbox?.unresolvedScans ?? [];
      })
      .addCase(signedOut, (state) => ({
        scans: original(state.scans).filter(isUnresolved),
        today: null,
      }));
  },
  selectors: {
    selectTrackedScans: (state) => state.scans,
    selectServerTodayCounts: (state) => state.today,
  },
});

export const { scansTracked, todayCountsReceived } = activitySlice.actions;

export const { selectTrackedScans, selectServerTodayCounts } = activitySlice.selectors;

export const selectUnresolvedScans = createSelector([selectTrackedScans], (scans) =>
  scans.filter(isUnresolved),
);
