import type { Schemas, User } from '@/api/types';
import { userReceived } from '@/features/auth/authSlice';
import type { AppThunk } from '@/store/types';

/** Rejects with `RequestError`. */
export function changePassword(change: Schemas['PasswordChange']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(userReceived((await http.post<User>('/auth/password', change)).data));
  };
}

/** Rejects with `RequestError`. */
export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { http }) => {
    await http.post('/auth/password-reset', { email } satisfies Schemas['PasswordResetRequest']);
  };
}
