import { getCodeKey } from '../../core/code';
import { baseApi } from '../baseApi';
import type { ScanDetail, ScanEvent, ScanFilter, ScanPage } from '../types';

/** A signed URL is valid for at least 30 minutes, so a response that holds one is refetched. */
export const SIGNED_URL_REFRESH_INTERVAL_MS = 20 * 60_000;

/** A detail lists the other scans of its code, so a change to any of them makes it stale. */
export function getCodeTag({ code }: Pick<ScanEvent, 'code'>): { type: 'Scans'; id: string } {
  return { type: 'Scans', id: getCodeKey(code) };
}

export const ordersApi = baseApi.enhanceEndpoints({ addTagTypes: ['Scans'] }).injectEndpoints({
  endpoints: (build) => ({
    getScanPages: build.infiniteQuery<ScanPage, ScanFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/scans',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Scans'],
    }),
    getScanDetail: build.query<ScanDetail, string>({
      query: (scanId) => ({ url: `/scans/${encodeURIComponent(scanId)}` }),
      providesTags: (scan) => [scan ? getCodeTag(scan) : 'Scans'],
    }),
    deleteScan: build.mutation<ScanEvent, string>({
      query: (scanId) => ({ url: `/scans/${scanId}`, method: 'DELETE' }),
    }),
  }),
});

export const { useGetScanPagesInfiniteQuery, useGetScanDetailQuery, useDeleteScanMutation } =
  ordersApi;
