import type { AxiosInstance } from 'axios';

import { createHttpClient } from '@/api/httpClient';

/** Creates a client for the server that served this page, with a fixed token or none. */
export function createPageClient(
  token: string | null,
  onUnauthorized: () => void = () => {},
): AxiosInstance {
  return createHttpClient({ baseUrl: location.origin, getToken: () => token, onUnauthorized });
}
