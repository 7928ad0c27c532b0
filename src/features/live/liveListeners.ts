import { selectDeviceId } from '@/features/auth/authSlice';
import { selectPairing } from '@/features/pairing/pairingSlice';
import type { ListenerSetup } from '@/store/types';

import { LiveBroadcast } from './LiveBroadcast';
import {
  cameraSwitched,
  liveEnded,
  selectCameraFacing,
  selectIsLiveActive,
  selectLiveStatus,
} from './liveSlice';

/** Keeps exactly one `LiveBroadcast` running while the state is connecting or live. */
export const startLiveListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState } = context;
  let broadcast: LiveBroadcast | null = null;

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsLiveActive(state) !== selectIsLiveActive(previousState),
    effect: async () => {
      const state = getState();
      broadcast?.close(selectLiveStatus(state).state === 'failed' ? 'failed' : 'off');
      broadcast = selectIsLiveActive(state) ? new LiveBroadcast(context) : null;
      await broadcast?.start(selectDeviceId(state), selectCameraFacing(state));
    },
  });

  startListening({
    actionCreator: cameraSwitched,
    effect: () => broadcast?.switchCamera(selectCameraFacing(getState())),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsLiveActive(state) && selectPairing(state)?.id !== selectPairing(previousState)?.id,
    effect: () => void dispatch(liveEnded(null)),
  });

  return [() => broadcast?.close('off')];
};
