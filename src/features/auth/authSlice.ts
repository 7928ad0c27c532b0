import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, User } from '@/api/types';
import { stateRestored } from '@/store/actions';

import { sessionReceived, signedIn, signedOut, type SignOutReason } from './actions';

interface AuthState {
  isRestored: boolean;
  deviceId: string;
  session: { token: string; user: User; account: Account } | null;
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = {
  isRestored: false,
  deviceId: '',
  session: null,
  signOutReason: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    userReceived({ session }, { payload: user }: PayloadAction<User>) {
      if (session?.user.id === user.id) session.user = user;
    },
    accountReceived({ session }, { payload: account }: PayloadAction<Account>) {
      if (session?.account.id === account.id) session.account = account;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRestored, (state, { payload: { deviceId, session } }) => {
        state.isRestored = true;
        state.deviceId = deviceId;
        state.session = session && {
          token: session.token,
          user: session.user,
          account: session.account,
        };
      })
      .addCase(signedIn, (state, { payload: { token, session } }) => {
        state.session = { token, user: session.user, account: session.account };
        state.signOutReason = null;
      })
      .addCase(sessionReceived, (state, { payload: { session } }) => {
        if (!state.session) return;
        state.session.user = session.user;
        state.session.account = session.account;
      })
      .addCase(signedOut, (state, { payload: { reason } }) => {
        state.session = null;
        state.signOutReason = reason;
      });
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectIsSignedIn: (state) => state.session !== null,
    selectDeviceId: (state) => state.deviceId,
    selectToken: (state) => state.session?.token ?? null,
    selectUser: (state) => state.session?.user ?? null,
    selectUserId: (state) => state.session?.user.id ?? null,
    selectAccount: (state) => state.session?.account ?? null,
    selectIsSupervisor: (state) => state.session?.user.role === 'supervisor',
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { userReceived, accountReceived } = authSlice.actions;

export const {
  selectIsRestored,
  selectIsSignedIn,
  selectDeviceId,
  selectToken,
  selectUser,
  selectUserId,
  selectAccount,
  selectIsSupervisor,
  selectSignOutReason,
} = authSlice.selectors;
