import type { ScanEvent } from '@/api/types';
import { selectUserId } from '@/features/auth/authSlice';
import { selectIsSocketConnected } from '@/features/connection/connectionSlice';
import { selectWorkstationId } from '@/features/pairing/pairingSlice';
import type { ListenerSetup, RootState } from '@/store/types';

import { scansTracked, selectTrackedScans, selectUnresolvedScans } from './activitySlice';
import { lookUpScans } from './activityThunks';
import { announceFailure, receiveScans } from './receiveScans';

const ACK_TIMEOUT_MS = 10_000;
const LOOKUP_TIMEOUT_MS = 1000;
const POLL_INTERVAL_MS = 5000;

function selectPendingScans(state: RootState, eventIds: string[]): ScanEvent[] {
  return selectTrackedScans(state).filter(
    (scan) => scan.status === 'pending' && !scan.isDeleted && eventIds.includes(scan.id),
  );
}

/** The user's unresolved scans at a workstation whose events this phone no longer receives. */
function selectUnsubscribedIds(state: RootState): string[] {
  const userId = selectUserId(state);
  const workstationId = selectWorkstationId(state);
  return selectUnresolvedScans(state)
    .filter((scan) => scan.userId === userId && scan.workstationId !== workstationId)
    .map(({ id }) => id);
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

  // After the phone leaves a workstation, only polling reveals how its last scans there ended.
  let isPolling = false;
  const shouldPoll = (state: RootState): boolean =>
    selectIsSocketConnected(state) && selectUnsubscribedIds(state).length > 0;
  startListening({
    predicate: (_action, state) => !isPolling && shouldPoll(state),
    effect: async (_action, listener) => {
      isPolling = true;
      while (shouldPoll(getState())) {
        await listener.delay(POLL_INTERVAL_MS);
        await tryLookUpScans(selectUnsubscribedIds(getState()));
      }
      isPolling = false;
    },
  });

  return [
    socket.on('scan', (scan) => dispatch(receiveScans([scan], 'live'))),
    socket.on('status', ({ scan }) => dispatch(receiveScans([scan], 'live'))),
  ];
};
