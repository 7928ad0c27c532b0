import type { ScanEvent } from '@/api/types';
import { isFinalStatus } from '@/core/scanStatus';
import { selectUserId } from '@/features/auth/authSlice';
import { selectWorkstationId } from '@/features/pairing/pairingSlice';
import type { AppThunk, RootState } from '@/store/types';

import {
  clipInterrupted,
  noticeAdded,
  scanFailed,
  scansReceived,
  scanVerdictReceived,
} from './actions';
import { mergeScan, scansTracked, selectTrackedScans } from './activitySlice';
import { selectOpenScan } from './selectors';
import type { NoticeCause, OutboxEntry } from './types';

/** After this long the packer has moved on, and a tone would seem to be about another parcel. */
const MAX_VERDICT_DELAY_MS = 10_000;

/** `live` is a socket event or a confirmation; `fetch` is a query for what has already happened. */
type Origin = 'live' | 'fetch';

/** A scan's new copy, with what the phone knew of it before. */
interface ScanChange {
  scan: ScanEvent;
  previous: ScanEvent | undefined;
  entry: OutboxEntry | undefined;
}

function getChanges(state: RootState, scans: ScanEvent[]): ScanChange[] {
  const workstationId = selectWorkstationId(state);
  return scans.flatMap((incoming) => {
    const previous = selectTrackedScans(state).find(({ id }) => id === incoming.id);
    const entry = state.outbox.entries.find(
      ({ type, eventId }) => type === 'scan' && eventId === incoming.id,
    );
    const scan = mergeScan(previous, incoming);
    const hasNotice = state.notices.some(({ eventId }) => eventId === incoming.id);
    const isRelevant = previous || entry || hasNotice || scan.workstationId === workstationId;
    return isRelevant && scan !== previous ? [{ scan, previous, entry }] : [];
  });
}

function addNotice(scan: ScanEvent, cause: NoticeCause): AppThunk {
  return (dispatch) => {
    const { id: eventId, userId, code, commandType } = scan;
    if (userId) dispatch(noticeAdded({ eventId, userId, code, commandType, cause }));
  };
}

export function announceFailure(scan: ScanEvent): AppThunk {
  return (dispatch, getState) => {
    const isOwn = scan.userId === selectUserId(getState());
    const reason = scan.failureReason ?? 'recorder_error';
    if (isOwn) dispatch(addNotice(scan, { type: 'failed', reason }));
    dispatch(scanFailed({ scan, isOwn }));
  };
}

function announceVerdict({ scan, entry }: ScanChange, stateBefore: RootState): AppThunk {
  return (dispatch) => {
    const userId = selectUserId(stateBefore);
    const interruptedScan = selectOpenScan(stateBefore)?.event;
    const isOtherUser = scan.userId !== null && scan.userId !== userId;
    if (
      isOtherUser &&
      interruptedScan?.userId === userId &&
      interruptedScan.createdAt < scan.createdAt
    ) {
      dispatch(addNotice(interruptedScan, { type: 'interrupted', userName: scan.userName ?? '' }));
      dispatch(clipInterrupted({ scan, interruptedScan }));
    } else {
      dispatch(scanVerdictReceived({ scan, isOwn: entry !== undefined }));
    }
  };
}

function isFreshScan({ scan, previous, entry }: ScanChange, origin: Origin): boolean {
  if (previous) return false;
  if (entry) return Date.now() - entry.createdAt <= MAX_VERDICT_DELAY_MS;
  const delayMs = Date.parse(scan.receivedAt) - Date.parse(scan.createdAt);
  return origin === 'live' && !isFinalStatus(scan.status) && delayMs <= MAX_VERDICT_DELAY_MS;
}

function announceChange(change: ScanChange, origin: Origin, stateBefore: RootState): AppThunk {
  return (dispatch) => {
    const { scan, previous, entry } = change;
    if (scan.isDeleted) return;
    const isOwn = scan.userId === selectUserId(stateBefore);
    // A scan that had already ended when the phone first saw it is not announced.
    const wasKnown = entry !== undefined || previous !== undefined;

    if (scan.status === 'failed') {
      const isNewFailure = wasKnown && previous?.status !== 'failed';
      if (isNewFailure && (isOwn || origin === 'live')) dispatch(announceFailure(scan));
      return;
    }
    if (isFreshScan(change, origin)) {
      dispatch(announceVerdict(change, stateBefore));
    } else if (entry && scan.isDuplicate) {
      // The verdict of a long-queued scan is too late for a tone, but a duplicate must be noticed.
      dispatch(addNotice(scan, { type: 'duplicate' }));
    }
    if (wasKnown && isOwn && scan.isPartial && !previous?.isPartial) {
      dispatch(addNotice(scan, { type: 'partial' }));
    }
  };
}

/** The only way in for the server's copies of scans: stores them, and announces changes. */
export function receiveScans(scans: ScanEvent[], origin: Origin): AppThunk {
  return (dispatch, getState) => {
    const stateBefore = getState();
    // After a sign-out the entry stays in the outbox, and its user gets the outcome on a retry.
    if (!selectUserId(stateBefore)) return;

    const changes = getChanges(stateBefore, scans);
    if (changes.length > 0) dispatch(scansTracked(changes.map(({ scan }) => scan)));
    dispatch(scansReceived(scans));

    for (const change of changes) dispatch(announceChange(change, origin, stateBefore));
  };
}
