import { baseApi } from '@/api/baseApi';
import type { Pairing, Schemas } from '@/api/types';

const pairingsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Pairings'] }).injectEndpoints({
  endpoints: (build) => ({
    getPairings: build.query<Pairing[], void>({
      query: () => ({ url: '/pairings' }),
      transformResponse: ({ items }: Schemas['PairingList']) => items,
      providesTags: ['Pairings'],
    }),
    deletePairing: build.mutation<void, string>({
      query: (pairingId) => ({ url: `/pairings/${pairingId}`, method: 'DELETE' }),
      invalidatesTags: ['Pairings'],
    }),
  }),
});

export const { useGetPairingsQuery, useDeletePairingMutation } = pairingsApi;
