import type { i18n as I18n } from 'i18next';

import { getErrorCodeMessage } from '@/api/getErrorMessage';

import type { Order } from './order';

/** Returns why a failed scan has no video, in the user's words. */
export function getFailureMessage({ errorCode, failureReason }: Order, i18n: I18n): string {
  return errorCode
    ? getErrorCodeMessage(errorCode, i18n)
    : i18n.t(`failureReasons.${failureReason ?? 'recorder_error'}`, { ns: 'domain' });
}
