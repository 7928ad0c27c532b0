import { fetchSession } from '@/api/fetchSession';
import { formatBearerHeader } from '@/api/httpClient';
import type { Schemas } from '@/api/types';
import type { AppThunk } from '@/store/types';

import { signedIn, signedOut } from './actions';
import { selectDeviceId } from './authSlice';

/** Rejects with `RequestError`. The session is fetched first, so the right screen opens at once. */
export function signIn(credentials: Schemas['LoginRequest']): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, services }) => {
    const login = await http.post<Schemas['LoginResponse']>('/auth/login', credentials);
    const { token } = login.data;
    const session = await fetchSession(http, selectDeviceId(getState()), {
      headers: { Authorization: formatBearerHeader(token) },
    });
    await services.tokenStorage.setToken(token);
    dispatch(signedIn({ token, session }));
  };
}

/** Signs out at once, also offline. The server is told as soon as it can be reached. */
export function signOut(): AppThunk {
  return (dispatch) => void dispatch(signedOut({ reason: 'requested' }));
}
