import type { ScanEvent } from '@/api/types';
import { selectUserId } from '@/features/auth/authSlice';
import { selectIsSocketConnected } from '@/features/connection/connectionSlice';
import { selectWorkstationId } from '@/features/pairing/pairingSlice';
import type { ListenerSetup, RootState } from '@/store/types';

import {
  scansTracked,
  selectServerTodayCounts,
  selectTrackedScans,
  selectUnresolvedScans,
} from './activitySlice';
import { fetchWorkstationActivity, lookUpScans } from './activityThunks';
import { announceFailure, receiveScans } from './receiveScans';
import { selectOpenScan } from './selectors';

const ACK_TIMEOUT_MS = 10_000;
const LOOKUP_TIMEOUT_MS = 1000;
const POLL_INTERVAL_MS = 5000;
/** Today's counts add the tracked scans to the server's, and only the latest 100 are tracked. */
const MAX_UNCOUNTED_SCAN_COUNT = 50;

function selectPendingScans(state: RootState, eventIds: string[]): ScanEvent[] {
  return selectTrackedScans(state).filter(
    (scan) => scan.status === 'pending' && !scan.isDeleted && eventIds.includes(scan.id),
  );
}

/**
 * The unresolved scans whose outcome the socket may never deliver: those that have ended, since a
 * server crash can lose a message, and the user's own at a workstation that this phone has left.
 */
function selectOverdueIds(state: RootState): string[] {
  const userId = selectUserId(state);
  const workstationId = selectWorkstationId(state);
  const openScanId = selectOpenScan(state)?.id;
  return selectUnresolvedScans(state)
    .filter((scan) =>
      scan.workstationId === workstationId ? scan.id !== openScanId : scan.userId === userId,
    )
    .map(({ id }) => id);
}

function needsRecount(state: RootState): boolean {
  const countedAt = selectServerTodayCounts(state)?.countedAt;
  if (!countedAt) return false;
  const uncountedScans = selectTrackedScans(state).filter((scan) => scan.receivedAt > countedAt);
  return uncountedScans.length >= MAX_UNCOUNTED_SCAN_COUNT;
}

export const startActivityListeners: ListenerSetup = ({
  startListening,
  dispatch,
  getState,
  socket,
}) => {
  async function tryLookUpScans(eventIds: string[]): Promise<void> {
    await dispatch(lookUpScans(eventIds, { timeout: LOOKUP_TIMEOUT_MS })).catch(() => undefined);
  }

  // The server enforces the same timeout, but its message can't arrive if the connection drops.
  startListening({
    actionCreator: scansTracked,
    effect: async ({ payload: scans }, listener) => {
      const userId = selectUserId(getState());
      const eventIds = scans
        .filter((scan) => scan.status === 'pending' && scan.userId === userId)
        .map(({ id }) => id);
      if (eventIds.length === 0) return;

      await listener.delay(ACK_TIMEOUT_MS);
      if (selectPendingScans(getState(), eventIds).length === 0) return;
      // A suspended app misses the answer and then runs this timer, so ask before concluding.
      await listener.pause(tryLookUpScans(eventIds));
      if (selectUserId(getState()) !== userId) return;
      for (const scan of selectPendingScans(getState(), eventIds)) {
        const failedScan: ScanEvent = {
          ...scan,
          status: 'failed',
          failureReason: 'desktop_no_response',
        };
        dispatch(scansTracked([failedScan]));
        dispatch(announceFailure(failedScan));
      }
    },
  });

  let isPolling = false;
  const shouldPoll = (state: RootState): boolean =>
    selectIsSocketConnected(state) && selectOverdueIds(state).length > 0;
  startListening({
    predicate: (_action, state) => !isPolling && shouldPoll(state),
    effect: async (_action, listener) => {
      isPolling = true;
      while (shouldPoll(getState())) {
        const earlierIds = selectOverdueIds(getState());
        await listener.delay(POLL_INTERVAL_MS);
        await tryLookUpScans(selectOverdueIds(getState()).filter((id) => earlierIds.includes(id)));
      }
      isPolling = false;
    },
  });

  startListening({
    predicate: (action, state) => scansTracked.match(action) && needsRecount(state),
    effect: async (_action, listener) => {
      listener.unsubscribe();
      await listener.pause(dispatch(fetchWorkstationActivity()).catch(() => undefined));
      listener.subscribe();
    },
  });

  return [
    socket.on('scan', (scan) => dispatch(receiveScans([scan], 'live'))),
    socket.on('status', ({ scan }) => dispatch(receiveScans([scan], 'live'))),
  ];
};
