import { baseApi } from '@/api/baseApi';
import type { Account, Schemas } from '@/api/types';
import { accountReceived } from '@/features/auth/authSlice';
import type { AppThunk } from '@/store/types';

export type TimeZoneOption = Schemas['TimeZoneOption'];

/** Rejects with `RequestError`. */
export function updateAccount(update: Schemas['AccountUpdate']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(accountReceived((await http.patch<Account>('/account', update)).data));
  };
}

export const { useGetTimeZonesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTimeZones: build.query<TimeZoneOption[], void>({
      query: () => ({ url: '/time-zones' }),
      transformResponse: ({ items }: Schemas['TimeZoneList']) => items,
    }),
  }),
});
