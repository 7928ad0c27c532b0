import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionReceived, signedIn } from '@/features/auth/actions';
import { stateRestored } from '@/store/actions';

/** Shown as a green, an amber and a red dot. */
export type ConnectionStatus = 'connected' | 'reconnecting' | 'offline';

interface ConnectionState {
  isNetworkConnected: boolean;
  socketStatus: ConnectionStatus;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  socketStatus: 'reconnecting',
  clockOffsetMs: 0,
};

export const appStateChanged = createAction<{ isForeground: boolean }>(
  'connection/appStateChanged',
);

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<{ isConnected: boolean }>) {
      state.isNetworkConnected = payload.isConnected;
    },
    socketConnected(state) {
      state.socketStatus = 'connected';
    },
    socketDisconnected(state) {
      state.socketStatus = 'reconnecting';
    },
    reconnectionTimedOut(state) {
      state.socketStatus = 'offline';
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.clockOffsetMs = payload.session?.clockOffsetMs ?? 0;
      })
      .addCase(signedIn, (state) => {
        state.socketStatus = 'reconnecting';
      })
      .addCase(sessionReceived, (state, { payload }) => {
        state.clockOffsetMs = payload.clockOffsetMs;
      });
  },
  selectors: {
    // An open socket outranks the system's network state, which can be wrong after a resume.
    selectConnectionStatus: ({ socketStatus, isNetworkConnected }): ConnectionStatus =>
      socketStatus === 'connected' || isNetworkConnected ? socketStatus : 'offline',
    selectIsSocketConnected: (state) => state.socketStatus === 'connected',
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { networkChanged, socketConnected, socketDisconnected, reconnectionTimedOut } =
  connectionSlice.actions;

export const {
  selectConnectionStatus,
  selectIsSocketConnected,
  selectIsNetworkConnected,
  selectClockOffsetMs,
} = connectionSlice.selectors;
