import type { Schemas, Workstation } from '@/api/types';
import { baseApi } from '@/store/baseApi';

export const workstationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Workstations'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getWorkstations: build.query<Workstation[], void>({
        query: () => ({ url: '/workstations' }),
        transformResponse: ({ items }: Schemas['WorkstationList']) => items,
        providesTags: ['Workstations'],
      }),
    }),
  });

export const { useGetWorkstationsQuery } = workstationsApi;
