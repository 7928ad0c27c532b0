import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from './errors';

const axiosBaseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { http } = extra as { http: AxiosInstance };
  try {
    const { data } = await http.request<unknown>({ ...request, signal });
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/**
 * Features inject their endpoints into this API. Its cache is cleared on sign-out, and each
 * synchronization with the server counts as a reconnection for `refetchOnReconnect`.
 */
export const baseApi = createApi({ baseQuery: axiosBaseQuery, endpoints: () => ({}) });
