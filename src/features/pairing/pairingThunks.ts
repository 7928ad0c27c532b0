import { toApiError } from '@/api/errors';
import type { Pairing, Schemas } from '@/api/types';
import { selectDeviceId } from '@/features/auth/authSlice';
import type { AppThunk } from '@/store/types';

import { pairingReceived, selectPairing } from './pairingSlice';

/** Pairs this device with the workstation that shows `code`. Rejects with `RequestError`. */
export function checkIn(code: string): AppThunk<Promise<Pairing>> {
  return async (dispatch, getState, { http, services }) => {
    const request: Schemas['PairingRequest'] = {
      code,
      deviceId: selectDeviceId(getState()),
      deviceName: services.device.name,
    };
    const { data: pairing } = await http.post<Pairing>('/pairings', request);
    dispatch(pairingReceived(pairing));
    return pairing;
  };
}

/** Ends this device's pairing. Rejects with `RequestError`, and the pairing then stays. */
export function unpair(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const pairing = selectPairing(getState());
    if (!pairing) return;
    try {
      await http.delete(`/pairings/${pairing.id}`);
    } catch (error) {
      if (toApiError(error).code !== 'not_found') throw error;
    }
    dispatch(pairingReceived(null));
  };
}
