import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { Schemas } from './types';

/** Fetches the user, the account and the pairing of `deviceId`. */
export async function fetchSession(
  http: AxiosInstance,
  deviceId: string,
  options?: AxiosRequestConfig,
): Promise<Schemas['Session']> {
  const { data } = await http.get<Schemas['Session']>('/session', {
    ...options,
    params: { deviceId },
  });
  return data;
}
