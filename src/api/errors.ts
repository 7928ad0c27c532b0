import type { ErrorCode, ErrorResponse } from './types';

/** `no_connection`: the server gave no answer. `unknown`: the error didn't come from a request. */
export type ApiErrorCode = ErrorCode | 'no_connection' | 'unknown';

/** A failed HTTP or socket request, as plain data that can be kept in state. */
export interface ApiError extends Omit<ErrorResponse, 'code' | 'details'> {
  code: ApiErrorCode;
  details?: ErrorResponse['details'];
}

/** What both clients throw. */
export class RequestError extends Error implements ApiError {
  readonly code: ApiErrorCode;
  readonly details: ApiError['details'];

  constructor({ code, message, details }: ApiError) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.details = details;
  }
}

const RETRYABLE_CODES: readonly ApiErrorCode[] = [
  'no_connection',
  'internal_error',
  // Queued scans wait until the user has replaced a temporary password.
  'password_change_required',
  'rate_limited',
  'unavailable',
];

export function isApiError(value: unknown): value is ApiError {
  const { code, message } = (value ?? {}) as Partial<ApiError>;
  return typeof code === 'string' && typeof message === 'string';
}

export function toApiError(error: unknown): ApiError {
  // The errors of native modules have a `code` too.
  const isOtherError = error instanceof Error && !(error instanceof RequestError);
  if (isOtherError || !isApiError(error)) return { code: 'unknown', message: String(error) };
  return { code: error.code, message: error.message, details: error.details };
}

/** Tells whether the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(toApiError(error).code);
}
