import { RequestError } from '@/api/errors';
import { fetchSession } from '@/api/fetchSession';
import { sessionReceived } from '@/features/auth/actions';
import { selectDeviceId } from '@/features/auth/authSlice';
import { receiveScans } from '@/features/commands/receiveScans';
import { appStateChanged } from '@/features/connection/connectionSlice';
import { pairingReceived, selectPairing } from '@/features/pairing/pairingSlice';
import type { PushBackend, PushService } from '@/services/push/types';
import type { Unsubscribe } from '@/services/types';
import { stateRestored } from '@/store/actions';
import type { ListenerContext, StoreDependencies } from '@/store/types';

import { notificationsRequested, notificationTapped, permissionChanged } from './alertsSlice';

export function createPushBackend({ http, socket }: StoreDependencies): PushBackend {
  return {
    async fetchPairedWorkstationId(deviceId) {
      const { pairing } = await fetchSession(http, deviceId);
      return pairing?.workstationId ?? null;
    },
    onScan: (listener) => socket.on('scan', listener),
  };
}

/** Registers for push, follows the notification permission, and receives messages and taps. */
export function startPushListeners(context: ListenerContext, push: PushService): Unsubscribe[] {
  const { startListening, dispatch, getState, services } = context;
  let registeredPairingId: string | null = null;

  startListening({
    actionCreator: sessionReceived,
    effect: async ({ payload: { session } }) => {
      if (!session.pairing || session.pairing.id === registeredPairingId) return;
      try {
        await push.register(selectDeviceId(getState()));
        registeredPairingId = session.pairing.id;
      } catch (error) {
        // A failed request is repeated after the next synchronization.
        if (!(error instanceof RequestError)) throw error;
      }
    },
  });

  // The user can change the permission in the system settings at any time.
  startListening({
    predicate: (action) =>
      stateRestored.match(action) || (appStateChanged.match(action) && action.payload.isForeground),
    effect: async () => void dispatch(permissionChanged(await push.getPermission())),
  });

  // Right after a check-in, it is clear to the user what the notifications will be about.
  startListening({
    predicate: (action, state, previousState) =>
      pairingReceived.match(action) && !selectPairing(previousState) && !!selectPairing(state),
    effect: async () => {
      if ((await push.getPermission()) !== 'askable') return;
      dispatch(permissionChanged(await push.requestPermission()));
    },
  });

  startListening({
    actionCreator: notificationsRequested,
    effect: async () => {
      if ((await push.getPermission()) === 'blocked') await services.systemSettings.open();
      else dispatch(permissionChanged(await push.requestPermission()));
    },
  });

  return [
    // `receiveScans` announces a scan once, however many channels deliver it.
    push.onMessage((scan) => dispatch(receiveScans([scan], 'live'))),
    push.onOpen((scanId) => dispatch(notificationTapped(scanId))),
  ];
}
