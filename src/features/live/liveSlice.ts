import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '@/features/auth/actions';
import { appStateChanged, networkChanged } from '@/features/connection/connectionSlice';
import type { CameraFacing } from '@/services/liveMedia/types';

import type { StreamQuality } from './streamQuality';

export type LiveFailure =
  | 'desktop_unreachable'
  | 'server_unreachable'
  | 'peer_unreachable'
  | 'connection_lost'
  | 'camera_unavailable'
  | 'unknown';

/** What ended a session, other than the user's Disconnect. */
type LiveEndCause = 'scanner' | 'background' | 'desktop';

export type LiveStatus =
  | { state: 'off'; endCause: LiveEndCause | null }
  | { state: 'connecting' }
  | { state: 'live'; quality: StreamQuality | null }
  | { state: 'failed'; failure: LiveFailure };

interface LiveState {
  status: LiveStatus;
  facing: CameraFacing;
  /** Set while a session holds the camera. */
  streamUrl: string | null;
}

const initialState: LiveState = {
  status: { state: 'off', endCause: null },
  facing: 'back',
  streamUrl: null,
};

function isActive({ status }: LiveState): boolean {
  return status.state === 'connecting' || status.state === 'live';
}

function endSession(state: LiveState, status: LiveStatus): void {
  if (!isActive(state)) return;
  state.status = status;
  state.streamUrl = null;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveRequested(state) {
      if (!isActive(state)) state.status = { state: 'connecting' };
    },
    cameraOpened(state, { payload: streamUrl }: PayloadAction<string>) {
      state.streamUrl = streamUrl;
    },
    cameraSwitched(state) {
      state.facing = state.facing === 'back' ? 'front' : 'back';
    },
    liveConnected(state) {
      if (state.status.state === 'connecting') state.status = { state: 'live', quality: null };
    },
    qualityMeasured({ status }, { payload: quality }: PayloadAction<StreamQuality | null>) {
      if (status.state === 'live') status.quality = quality;
    },
    liveEnded(state, { payload: endCause }: PayloadAction<LiveEndCause | null>) {
      endSession(state, { state: 'off', endCause });
    },
    liveFailed(state, { payload: failure }: PayloadAction<LiveFailure>) {
      endSession(state, { state: 'failed', failure });
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(networkChanged, (state, { payload: { isConnected } }) => {
        if (!isConnected) endSession(state, { state: 'failed', failure: 'connection_lost' });
      })
      // Both systems take the camera away from an app in the background.
      .addCase(appStateChanged, (state, { payload: { isForeground } }) => {
        if (!isForeground) endSession(state, { state: 'off', endCause: 'background' });
      })
      .addCase(signedOut, () => initialState);
  },
  selectors: {
    selectLiveStatus: (state) => state.status,
    selectIsLiveActive: isActive,
    selectCameraFacing: (state) => state.facing,
    selectStreamUrl: (state) => state.streamUrl,
  },
});

export const {
  liveRequested,
  cameraOpened,
  cameraSwitched,
  liveConnected,
  qualityMeasured,
  liveEnded,
  liveFailed,
} = liveSlice.actions;

export const { selectLiveStatus, selectIsLiveActive, selectCameraFacing, selectStreamUrl } =
  liveSlice.selectors;
