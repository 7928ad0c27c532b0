import type { ScanEvent, Schemas, ShareLink } from '../types';
import { getCodeTag, ordersApi } from './ordersApi';

type Scan = Pick<ScanEvent, 'id' | 'code'>;

/** A hold or a link also changes the deletion date in the scan's detail, so they share its tag. */
const getScanTags = (_result: unknown, _error: unknown, { scan }: { scan: Scan }) => [
  getCodeTag(scan),
];

const claimsApi = ordersApi.injectEndpoints({
  endpoints: (build) => ({
    getShareLinks: build.query<ShareLink[], { scan: Scan }>({
      query: ({ scan }) => ({ url: `/scans/${scan.id}/share-links` }),
      serializeQueryArgs: ({ queryArgs }) => ({ scanId: queryArgs.scan.id }),
      transformResponse: ({ items }: Schemas['ShareLinkList']) => items,
      providesTags: getScanTags,
    }),
    createShareLink: build.mutation<ShareLink, { scan: Scan; lifetimeDays: number }>({
      query: ({ scan, lifetimeDays }) => ({
        url: `/scans/${scan.id}/share-links`,
        method: 'POST',
        data: { lifetimeDays },
      }),
      invalidatesTags: getScanTags,
    }),
    revokeShareLink: build.mutation<void, { scan: Scan; linkId: string }>({
      query: ({ linkId }) => ({ url: `/share-links/${linkId}`, method: 'DELETE' }),
      invalidatesTags: getScanTags,
    }),
    holdVideo: build.mutation<void, { scan: Scan; note: string }>({
      query: ({ scan, note }) => ({ url: `/scans/${scan.id}/hold`, method: 'PUT', data: { note } }),
      invalidatesTags: getScanTags,
    }),
    releaseHold: build.mutation<void, { scan: Scan }>({
      query: ({ scan }) => ({ url: `/scans/${scan.id}/hold`, method: 'DELETE' }),
      invalidatesTags: getScanTags,
    }),
  }),
});

export const {
  useGetShareLinksQuery,
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useHoldVideoMutation,
  useReleaseHoldMutation,
} = claimsApi;
