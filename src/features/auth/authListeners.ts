import { baseApi } from '@/api/baseApi';
import { isRetryableError } from '@/api/errors';
import { formatBearerHeader } from '@/api/httpClient';
import type { Schemas } from '@/api/types';
import type { ListenerSetup } from '@/store/types';

import { signedIn, signedOut } from './actions';
import { accountReceived, selectDeviceId, selectToken, userReceived } from './authSlice';

const LOGOUT_RETRY_DELAY_MS = 5000;

export const startAuthListeners: ListenerSetup = (context) => {
  const { startListening, dispatch, getState, services, http, socket } = context;

  /** Resolves to false if the request is worth repeating. */
  function tryLogout(token: string): Promise<boolean> {
    const request: Schemas['LogoutRequest'] = { deviceId: selectDeviceId(getState()) };
    return http
      .post('/auth/logout', request, { headers: { Authorization: formatBearerHeader(token) } })
      .then(
        () => true,
        (error: unknown) => !isRetryableError(error),
      );
  }

  startListening({
    actionCreator: signedOut,
    effect: async () => {
      dispatch(baseApi.util.resetApiState());
      await services.tokenStorage.deleteToken();
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async ({ payload: { reason } }, listener) => {
      const token = selectToken(listener.getOriginalState());
      if (reason !== 'requested' || !token) return;
      while (!(await tryLogout(token))) {
        // After a new sign-in, a late logout would end the new pairing of this device.
        await listener.condition(signedIn.match, LOGOUT_RETRY_DELAY_MS);
        if (selectToken(getState())) return;
      }
    },
  });

  return [
    socket.on('user', (user) => dispatch(userReceived(user))),
    socket.on('account', (account) => dispatch(accountReceived(account))),
  ];
};
