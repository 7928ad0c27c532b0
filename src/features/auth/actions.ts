import { createAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/api/types';

export type SignOutReason = 'requested' | 'unauthorized';

export const signedIn = createAction<{ token: string; session: Schemas['Session'] }>(
  'auth/signedIn',
);

export const signedOut = createAction<{ reason: SignOutReason }>('auth/signedOut');

/** The server's current view of the user, the account and this device's pairing. */
export const sessionReceived = createAction<{ session: Schemas['Session']; clockOffsetMs: number }>(
  'auth/sessionReceived',
);
