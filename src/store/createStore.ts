import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { baseApi } from '@/api/baseApi';
import { createHttpClient } from '@/api/httpClient';
import { createSocketClient } from '@/api/socketClient';
import type { PhoneProtocol } from '@/api/socketProtocol';
import { signedOut } from '@/features/auth/actions';
import { selectToken } from '@/features/auth/authSlice';
import { socketConnected, socketDisconnected } from '@/features/connection/connectionSlice';
import { LabelReader } from '@/features/scan/LabelReader';
import type { Services } from '@/services/types';

import { createDocuments } from './documents';
import { listenerSetups } from './listenerSetups';
import { restoreState } from './persistence';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

/** Replaces the network below the store. */
export interface Transport {
  httpAdapter?: AxiosAdapter;
  createSocket?: typeof createSocketClient<PhoneProtocol>;
}

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Stops every listener and closes the socket. */
  dispose(): void;
}

/** Creates the store and starts to restore its persisted state; see `selectIsRestored`. */
export function createStore(
  services: Services,
  { httpAdapter, createSocket = createSocketClient }: Transport = {},
): AppStore {
  const onUnauthorized = (): void => void store.dispatch(signedOut({ reason: 'unauthorized' }));
  const dependencies: StoreDependencies = {
    services,
    documents: createDocuments(services),
    labelReader: new LabelReader(),
    http: createHttpClient({
      baseUrl: services.apiUrl,
      adapter: httpAdapter,
      getToken: (): string | null => selectToken(store.getState()),
      onUnauthorized,
    }),
    socket: createSocket({
      url: services.apiUrl,
      onConnectionChange: (isConnected): void =>
        void store.dispatch(isConnected ? socketConnected() : socketDisconnected()),
      onUnauthorized,
    }),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: (error) => services.crashReporter.recordError(error as Error),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole state, with its pages of orders, on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  const { dispatch, getState } = store;
  const context = { ...dependencies, dispatch, getState, startListening: listeners.startListening };
  const subscriptions = listenerSetups.flatMap((startListeners) => startListeners(context) ?? []);
  void dispatch(restoreState());

  return {
    ...store,
    dispose() {
      listeners.clearListeners();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      dependencies.socket.disconnect();
    },
  };
}
