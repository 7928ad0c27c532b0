import type { AxiosRequestConfig } from 'axios';

import type { Schemas } from '@/api/types';
import { selectUserId } from '@/features/auth/authSlice';
import { selectWorkstationId } from '@/features/pairing/pairingSlice';
import type { AppThunk, RootState } from '@/store/types';

import { missedScansReceived } from './actions';
import {
  selectServerTodayCounts,
  selectTrackedScans,
  selectUnresolvedScans,
  todayCountsReceived,
} from './activitySlice';
import { receiveScans } from './receiveScans';
import { selectOwnNotices } from './selectors';

const MAX_LOOKUP_COUNT = 250;

export function lookUpScans(
  eventIds: string[],
  options: AxiosRequestConfig,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    for (let start = 0; start < eventIds.length; start += MAX_LOOKUP_COUNT) {
      const request: Schemas['ScanLookupRequest'] = {
        eventIds: eventIds.slice(start, start + MAX_LOOKUP_COUNT),
      };
      const { data } = await http.post<Schemas['ScanList']>('/scans/lookup', request, options);
      dispatch(receiveScans(data.items, 'fetch'));
    }
  };
}

/** Fetches the paired workstation's recent scans and today's counts. */
export function fetchWorkstationActivity(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const workstationId = selectWorkstationId(getState());
    if (!workstationId) return;
    const { data } = await http.get<Schemas['WorkstationActivity']>(
      `/workstations/${workstationId}/activity`,
      { signal },
    );

    const state = getState();
    if (selectWorkstationId(state) !== workstationId) return;
    const lastFetch = selectServerTodayCounts(state);
    const knownIds = new Set(selectTrackedScans(state).map(({ id }) => id));
    const missedScans = data.recentScans.filter(
      (scan) => !knownIds.has(scan.id) && scan.userId !== selectUserId(state),
    );

    dispatch(receiveScans(data.recentScans, 'fetch'));
    dispatch(
      todayCountsReceived({ workstationId, countedAt: data.serverTime, counts: data.todayCounts }),
    );
    if (lastFetch?.workstationId === workstationId && missedScans.length > 0) {
      dispatch(missedScansReceived(missedScans));
    }
  };
}

/** The scans whose outcome can still change: open ones, and failures that may be disproved. */
function selectWatchedIds(state: RootState): string[] {
  const userId = selectUserId(state);
  const workstationId = selectWorkstationId(state);
  const scanIds = selectUnresolvedScans(state)
    .filter((scan) => scan.userId === userId || scan.workstationId === workstationId)
    .map(({ id }) => id);
  const failureIds = selectOwnNotices(state)
    .filter(({ cause }) => cause.type === 'failed')
    .map(({ eventId }) => eventId);
  return [...scanIds, ...failureIds];
}

/** Brings the paired workstation's scans, and this user's scans anywhere, up to date. */
export function refreshActivity(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(fetchWorkstationActivity(signal));
    await dispatch(lookUpScans(selectWatchedIds(getState()), { signal }));
  };
}
