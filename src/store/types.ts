import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { SocketClient } from '@/api/socketClient';
import type { PhoneProtocol } from '@/api/socketProtocol';
import type { LabelReader } from '@/features/scan/LabelReader';
import type { Services, Unsubscribe } from '@/services/types';

import type { Documents } from './documents';
import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  services: Services;
  http: AxiosInstance;
  socket: SocketClient<PhoneProtocol>;
  documents: Documents;
  /** Outlives the Scan screen, and changes on every camera read, which must not cause a render. */
  labelReader: LabelReader;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export interface ListenerContext extends StoreDependencies {
  startListening: TypedStartListening<RootState, AppDispatch, StoreDependencies>;
  dispatch: AppDispatch;
  getState: () => RootState;
}

/** Starts a feature's listeners, and returns its subscriptions to anything but the store. */
export type ListenerSetup = (context: ListenerContext) => Unsubscribe[] | void;
