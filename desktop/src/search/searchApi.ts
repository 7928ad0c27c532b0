import { configureStore, type Store } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { baseApi } from '@/api/baseApi';
import type { Schemas } from '@/api/types';

const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query<Schemas['Session'], void>({ query: () => ({ url: '/session' }) }),
    getPackers: build.query<Schemas['Team'], void>({ query: () => ({ url: '/users' }) }),
    getFilterWorkstations: build.query<Schemas['WorkstationList'], void>({
      query: () => ({ url: '/workstations' }),
    }),
  }),
});

export const { useGetSessionQuery, useGetPackersQuery, useGetFilterWorkstationsQuery } = searchApi;

/** The store holds only the server's data, so each session gets a new one. */
export function createSearchStore(http: AxiosInstance): Store {
  return configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { http } } }).concat(baseApi.middleware),
  });
}
