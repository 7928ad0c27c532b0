import type { i18n as I18n } from 'i18next';

import { type ApiErrorCode, toApiError } from './errors';

export function getErrorCodeMessage(code: ApiErrorCode, i18n: I18n): string {
  // A newer server can send a code that this version has no text for.
  return i18n.t([code, 'unknown'], { ns: 'errors' });
}

/** Returns the user's text for anything that a request, thunk or query can fail with. */
export function getErrorMessage(error: unknown, i18n: I18n): string {
  return getErrorCodeMessage(toApiError(error).code, i18n);
}
