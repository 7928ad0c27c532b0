import { baseApi } from '@/api/baseApi';
import type { Schemas, Workstation } from '@/api/types';

export const workstationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Workstations'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getWorkstations: build.query<Workstation[], void>({
        query: () => ({ url: '/workstations' }),
        transformResponse: ({ items }: Schemas['WorkstationList']) => items,
        providesTags: ['Workstations'],
      }),
      updateWorkstation: build.mutation<Workstation, { id: string } & Schemas['WorkstationUpdate']>(
        {
          query: ({ id, ...data }) => ({ url: `/workstations/${id}`, method: 'PATCH', data }),
          invalidatesTags: ['Workstations'],
        },
      ),
      revokeWorkstation: build.mutation<Workstation, string>({
        query: (id) => ({ url: `/workstations/${id}/token`, method: 'DELETE' }),
        invalidatesTags: ['Workstations'],
      }),
    }),
  });

export const {
  useGetWorkstationsQuery,
  useUpdateWorkstationMutation,
  useRevokeWorkstationMutation,
} = workstationsApi;
