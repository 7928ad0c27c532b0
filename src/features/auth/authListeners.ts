import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { isRetryableError } from '@/api/errors';
import { formatBearerHeader } from '@/api/httpClient';
import type { Schemas } from '@/api/types';
import { stateRestored } from '@/store/actions';
import type { ListenerSetup } from '@/store/types';

import { signedOut } from './actions';
import { accountReceived, selectDeviceId, selectIsSignedIn, userReceived } from './authSlice';

const LOGOUT_RETRY_DELAY_MS = 5000;

export const startAuthListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState, services, http, socket } = context;

  /** Resolves to false if the request is worth repeating. */
  function tryLogout(token: string): Promise<boolean> {
    // After a new sign-in, the device id would end the new pairing too.
    const deviceId = selectIsSignedIn(getState()) ? undefined : selectDeviceId(getState());
    const request: Schemas['LogoutRequest'] = { deviceId };
    return http
      .post('/auth/logout', request, { headers: { Authorization: formatBearerHeader(token) } })
      .then(
        () => true,
        (error: unknown) => !isRetryableError(error),
      );
  }

  startListening({
    actionCreator: signedOut,
    effect: () => void dispatch(baseApi.util.resetApiState()),
  });

  // A token stays stored until the server has revoked it, so a restart resumes the sign-out.
  startListening({
    matcher: isAnyOf(signedOut, stateRestored),
    effect: async (action, listener) => {
      if (selectIsSignedIn(getState())) return;
      const isRevoked = signedOut.match(action) && action.payload.reason === 'unauthorized';
      const token = isRevoked ? null : await services.tokenStorage.getToken();
      while (token && !(await tryLogout(token))) await listener.delay(LOGOUT_RETRY_DELAY_MS);
      if (!selectIsSignedIn(getState())) await services.tokenStorage.deleteToken();
    },
  });

  return [
    socket.on('user', (user) => dispatch(userReceived(user))),
    socket.on('account', (account) => dispatch(accountReceived(account))),
  ];
};
