import { isAnyOf } from '@reduxjs/toolkit';

import { type ApiErrorCode, isRetryableError, toApiError } from '@/api/errors';
import { signedIn } from '@/features/auth/actions';
import { selectUser } from '@/features/auth/authSlice';
import {
  appStateChanged,
  networkChanged,
  socketConnected,
} from '@/features/connection/connectionSlice';
import type { AppThunk, ListenerSetup, RootState } from '@/store/types';

import { commandRejected, noticeAdded, scanQueued } from './actions';
import { selectTrackedScans } from './activitySlice';
import { deliveryFailed, stopConfirmed } from './outboxSlice';
import { receiveScans } from './receiveScans';
import { selectUnsentEntries } from './selectors';
import { sendCommand } from './sendCommand';
import type { OutboxEntry } from './types';

/** The pause after each consecutive failure. The first retry only switches from socket to HTTP. */
const RETRY_DELAYS_MS = [0, 250, 500, 1000];
const MAX_RETRY_DELAY_MS = 2000;

const isRetrySignal = isAnyOf(socketConnected, networkChanged, appStateChanged, signedIn);

function selectNextEntry(state: RootState): OutboxEntry | undefined {
  // The server refuses every command until the password has been changed.
  return selectUser(state)?.mustChangePassword ? undefined : selectUnsentEntries(state)[0];
}

function rejectEntry(entry: OutboxEntry, errorCode: ApiErrorCode): AppThunk {
  return (dispatch, getState) => {
    const { eventId, userId } = entry;
    const scan =
      entry.type === 'scan'
        ? entry
        : selectTrackedScans(getState()).find(({ id }) => id === eventId);
    dispatch(commandRejected({ entry, errorCode }));
    if (!scan) return;
    const cause = {
      type: entry.type === 'scan' ? 'rejected' : 'stop_rejected',
      errorCode,
    } as const;
    dispatch(
      noticeAdded({ eventId, userId, code: scan.code, commandType: scan.commandType, cause }),
    );
  };
}

/** Makes one attempt, and resolves to whether the sender can go on to the next entry. */
function deliverEntry(entry: OutboxEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    try {
      const scan = await dispatch(sendCommand(entry));
      dispatch(receiveScans([scan], 'live'));
      if (entry.type === 'stop') dispatch(stopConfirmed({ eventId: entry.eventId }));
      return true;
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'unknown') {
        services.crashReporter.recordError(error as Error);
      } else if (code !== 'unauthorized' && !isRetryableError(error)) {
        dispatch(rejectEntry(entry, code));
        return true;
      }
      const hasFreshScan = selectUnsentEntries(getState()).some(
        ({ type, status }) => type === 'scan' && status === 'sending',
      );
      dispatch(deliveryFailed());
      if (hasFreshScan) dispatch(scanQueued());
      return false;
    }
  };
}

/** The only sender. It delivers the signed-in user's entries one at a time, oldest first. */
export const startOutboxSender: ListenerSetup = ({
  startListening,
  dispatch,
  getState,
  documents,
}) => {
  let isDraining = false;

  startListening({
    predicate: (_action, state) => !isDraining && selectNextEntry(state) !== undefined,
    effect: async (_action, listener) => {
      isDraining = true;
      try {
        // A command is stored before it is sent, so that a crash can't make the phone forget it.
        await listener.pause(documents.outbox.flush());
        let failureCount = 0;
        while (true) {
          // Only a fresh entry waits for storage again; a backlog would drain at the disk's speed.
          const isFresh = selectNextEntry(getState())?.status === 'sending';
          if (isFresh) await listener.pause(documents.outbox.flush());
          const entry = selectNextEntry(getState());
          if (!entry) return;

          if (await listener.pause(dispatch(deliverEntry(entry)))) {
            failureCount = 0;
          } else {
            const delayMs = RETRY_DELAYS_MS[failureCount++] ?? MAX_RETRY_DELAY_MS;
            await listener.condition(isRetrySignal, delayMs);
          }
        }
      } finally {
        isDraining = false;
      }
    },
  });
};
