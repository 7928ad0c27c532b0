import type { i18n as I18n } from 'i18next';

import { toApiError } from './errors';

/** Returns the user's text for anything that a request, thunk or query can fail with. */
export function getErrorMessage(error: unknown, i18n: I18n): string {
  // A newer server can send a code that this version has no text for.
  return i18n.t([toApiError(error).code, 'unknown'], { ns: 'errors' });
}
