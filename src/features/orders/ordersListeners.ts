import { isAnyOf } from '@reduxjs/toolkit';

import { getCodeTag, ordersApi } from '@/api/endpoints/ordersApi';
import { scansReceived } from '@/features/commands/actions';
import {
  appStateChanged,
  selectIsSocketConnected,
  socketConnected,
  socketDisconnected,
} from '@/features/connection/connectionSlice';
import type { ListenerSetup } from '@/store/types';

import { selectIsWatching, watcherAdded, watcherRemoved } from './ordersSlice';

/** Bridges the moment between one screen's blur and the next one's focus. */
const UNSUBSCRIBE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 2000;

/** Keeps the socket subscribed to the whole account while a screen in the foreground shows it. */
export const startOrdersListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState, services, socket } = context;
  let isSubscribed = false;

  /** Resolves to whether the request succeeded. */
  async function trySubscribe(): Promise<boolean> {
    isSubscribed = true;
    await socket.request('orders:subscribe', {}).catch(() => (isSubscribed = false));
    // The refetch follows the subscription, so that no change falls between the two. Without a
    // socket it still runs, because HTTP may work.
    dispatch(ordersApi.util.invalidateTags(['Scans']));
    return isSubscribed;
  }

  async function unsubscribe(): Promise<void> {
    isSubscribed = false;
    // If this fails, the subscription ends with the connection.
    await socket.request('orders:unsubscribe', {}).catch(() => undefined);
  }

  startListening({ actionCreator: socketDisconnected, effect: () => void (isSubscribed = false) });

  startListening({
    matcher: isAnyOf(watcherAdded, watcherRemoved, appStateChanged, socketConnected),
    effect: async (action, listener) => {
      if (watcherRemoved.match(action)) await listener.delay(UNSUBSCRIBE_DELAY_MS);
      const isNeeded = (): boolean =>
        selectIsWatching(getState()) && services.appState.isForeground();

      if (isSubscribed && !isNeeded()) await unsubscribe();
      while (!isSubscribed && isNeeded()) {
        if ((await trySubscribe()) || !selectIsSocketConnected(getState())) return;
        await listener.delay(RETRY_DELAY_MS);
      }
    },
  });

  startListening({
    actionCreator: scansReceived,
    effect: ({ payload: scans }) => {
      if (selectIsWatching(getState())) {
        dispatch(ordersApi.util.invalidateTags(scans.map(getCodeTag)));
      }
    },
  });
};
