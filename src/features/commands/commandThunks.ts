import type { CommandType } from '@/api/types';
import { parseCode } from '@/core/code';
import { selectUserId } from '@/features/auth/authSlice';
import { selectIsSocketConnected } from '@/features/connection/connectionSlice';
import { selectWorkstation } from '@/features/pairing/pairingSlice';
import type { AppThunk, RootState } from '@/store/types';

import { commandAdded, scanQueued, type ScanRefusal, scanRefused } from './actions';
import { selectOpenScan, selectUnsentEntries } from './selectors';

export const MAX_OUTBOX_SCAN_COUNT = 200;

function selectNewEntryStatus(state: RootState): 'sending' | 'queued' {
  const isBlocked = selectUnsentEntries(state).some((entry) => entry.status === 'queued');
  return selectIsSocketConnected(state) && !isBlocked ? 'sending' : 'queued';
}

/** Puts a scan of `input` in the outbox. Returns null, or the reason why it didn't. */
export function submitScan(input: string, commandType: CommandType): AppThunk<ScanRefusal | null> {
  return (dispatch, getState, { services }) => {
    const refuse = (reason: ScanRefusal): ScanRefusal => {
      dispatch(scanRefused({ reason }));
      return reason;
    };

    const state = getState();
    const userId = selectUserId(state);
    const workstation = selectWorkstation(state);
    const parsed = parseCode(input);
    const scanCount = selectUnsentEntries(state).filter((entry) => entry.type === 'scan').length;
    if (!userId || !workstation) return refuse('not_paired');
    if (!parsed.isValid) return refuse(parsed.reason);
    if (scanCount >= MAX_OUTBOX_SCAN_COUNT) return refuse('outbox_full');

    const status = selectNewEntryStatus(state);
    dispatch(
      commandAdded({
        type: 'scan',
        eventId: services.generateId(),
        userId,
        workstationId: workstation.id,
        workstationName: workstation.name,
        code: parsed.code,
        commandType,
        createdAt: Date.now(),
        status,
      }),
    );
    if (status === 'queued') dispatch(scanQueued());
    return null;
  };
}

/** Puts a Stop for the open scan in the outbox, even a full one. Returns false if none is open. */
export function stopRecording(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const userId = selectUserId(state);
    const openScan = selectOpenScan(state);
    if (!userId || !openScan) return false;
    dispatch(
      commandAdded({
        type: 'stop',
        eventId: openScan.id,
        userId,
        workstationId: (openScan.entry ?? openScan.event).workstationId,
        createdAt: Date.now(),
        status: selectNewEntryStatus(state),
      }),
    );
    return true;
  };
}
