import { setupListeners } from '@reduxjs/toolkit/query';
import type { UnknownAction } from '@reduxjs/toolkit';

import { isRetryableError, RequestError } from '@/api/errors';
import { fetchSession } from '@/api/fetchSession';
import { sessionReceived, signedOut } from '@/features/auth/actions';
import { selectDeviceId, selectIsSignedIn } from '@/features/auth/authSlice';
import { refreshActivity } from '@/features/commands/activityThunks';
import { pairingReceived } from '@/features/pairing/pairingSlice';
import type { AppThunk, ListenerSetup } from '@/store/types';

import {
  appStateChanged,
  selectClockOffsetMs,
  selectIsSocketConnected,
  socketConnected,
} from './connectionSlice';

const RETRY_DELAY_MS = 2000;
/** A slower response says too little about when the server read its clock. */
const MAX_CLOCK_ROUND_TRIP_MS = 3000;

/** Fetches everything that the socket may have failed to deliver. */
function synchronize(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const requestedAt = Date.now();
    const session = await fetchSession(http, selectDeviceId(getState()), { signal });
    const roundTripMs = Date.now() - requestedAt;
    const clockOffsetMs =
      roundTripMs > MAX_CLOCK_ROUND_TRIP_MS
        ? selectClockOffsetMs(getState())
        : Math.round(Date.parse(session.serverTime) - requestedAt - roundTripMs / 2);
    dispatch(sessionReceived({ session, clockOffsetMs }));
    await dispatch(refreshActivity(signal));
  };
}

function isReconnection(action: UnknownAction): boolean {
  return (
    socketConnected.match(action) || (appStateChanged.match(action) && action.payload.isForeground)
  );
}

export const startSynchronization: ListenerSetup = ({ startListening, dispatch, getState }) => {
  startListening({
    predicate: (action) =>
      isReconnection(action) || pairingReceived.match(action) || signedOut.match(action),
    effect: async (_action, listener) => {
      // A response to an earlier request could describe a pairing or a session that has ended.
      listener.cancelActiveListeners();
      while (selectIsSignedIn(getState())) {
        try {
          return await dispatch(synchronize(listener.signal));
        } catch (error) {
          if (!(error instanceof RequestError)) throw error;
          if (!isRetryableError(error) || !selectIsSocketConnected(getState())) return;
          await listener.delay(RETRY_DELAY_MS);
        }
      }
    },
  });

  setupListeners(dispatch, (_dispatch, { onOnline }) =>
    startListening({ predicate: isReconnection, effect: () => void dispatch(onOnline()) }),
  );
};
