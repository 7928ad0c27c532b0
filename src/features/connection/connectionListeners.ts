import { isAnyOf } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@/features/auth/actions';
import {
  selectDeviceId,
  selectIsSignedIn,
  selectToken,
  selectUser,
} from '@/features/auth/authSlice';
import { stateRestored } from '@/store/actions';
import type { ListenerSetup } from '@/store/types';

import {
  appStateChanged,
  networkChanged,
  reconnectionTimedOut,
  selectIsNetworkConnected,
  selectIsSocketConnected,
  socketConnected,
  socketDisconnected,
} from './connectionSlice';

/** The time for which the dot stays amber before it turns red. */
const RECONNECTION_TIMEOUT_MS = 10_000;

export const startConnectionListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState, services, socket } = context;

  function restartSocket(): void {
    const token = selectToken(getState());
    if (token) socket.connect({ token, deviceId: selectDeviceId(getState()) });
    else socket.disconnect();
  }

  startListening({
    predicate: (_action, state, previousState) => selectToken(state) !== selectToken(previousState),
    effect: restartSocket,
  });

  // The server refuses the socket of a user who still has a temporary password.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(previousState)?.mustChangePassword === true &&
      selectUser(state)?.mustChangePassword === false,
    effect: restartSocket,
  });

  // Without a restart, a dead socket lasts until its ping times out, and a waiting one until its
  // backoff ends.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsNetworkConnected(state) !== selectIsNetworkConnected(previousState),
    effect: restartSocket,
  });
  startListening({
    actionCreator: appStateChanged,
    effect: ({ payload: { isForeground } }) => {
      if (isForeground && !selectIsSocketConnected(getState())) restartSocket();
    },
  });

  startListening({
    matcher: isAnyOf(stateRestored, signedIn, signedOut, socketConnected, socketDisconnected),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      if (!selectIsSignedIn(getState()) || selectIsSocketConnected(getState())) return;
      await listener.delay(RECONNECTION_TIMEOUT_MS);
      dispatch(reconnectionTimedOut());
    },
  });

  return [
    services.network.subscribe((isConnected) => dispatch(networkChanged({ isConnected }))),
    services.appState.subscribe((isForeground) => dispatch(appStateChanged({ isForeground }))),
  ];
};
