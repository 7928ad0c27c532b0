import { useCallback, useEffect, useState } from 'react';

import { type ApiError, isRetryableError, toApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';

import { createPageClient } from '../http';

/** Renews the signed URL, and takes the video off the screen soon after its link is revoked. */
const REFRESH_INTERVAL_MS = 60_000;

export type SharedVideo = Schemas['SharedVideo'];

interface Lookup {
  video?: SharedVideo;
  error?: ApiError;
}

export function useSharedVideo(token: string): Lookup & { refresh: () => void } {
  const [lookup, setLookup] = useState<Lookup>({});

  const refresh = useCallback(() => {
    createPageClient(null)
      .post<SharedVideo>('/shared-videos/lookup', { token })
      .then(
        ({ data }) => setLookup({ video: data }),
        (error) =>
          setLookup(({ video }) => ({
            video: isRetryableError(error) ? video : undefined,
            error: toApiError(error),
          })),
      );
  }, [token]);

  useEffect(() => {
    refresh();
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refresh]);

  return { ...lookup, refresh };
}
