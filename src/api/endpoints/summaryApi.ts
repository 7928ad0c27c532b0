import { baseApi } from '../baseApi';
import type { Schemas, StorageUsage, Summary } from '../types';

export type SummaryRange = NonNullable<Schemas['SummaryQuery']['range']>;

const summaryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSummary: build.query<Summary, SummaryRange>({
      query: (range) => ({ url: '/summary', params: { range } }),
    }),
    getStorageUsage: build.query<StorageUsage, void>({
      query: () => ({ url: '/storage' }),
    }),
  }),
});

export const { useGetSummaryQuery, useGetStorageUsageQuery } = summaryApi;
