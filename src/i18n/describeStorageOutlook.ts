import type { TFunction } from 'i18next';

import type { StorageUsage } from '../api/types';
import { formatBytes } from './formatBytes';

/** Further ahead, an estimate from one week's uploads says nothing. */
const MAX_ESTIMATE_DAYS = 365;

/** Returns a sentence on the free space, and on how long it will last if it is filling up. */
export function describeStorageOutlook(
  { freeBytes, daysRemaining }: StorageUsage,
  t: TFunction<'summary'>,
): string {
  const free = formatBytes(freeBytes);
  if (daysRemaining === null) return t('storage.free', { free });
  if (daysRemaining > MAX_ESTIMATE_DAYS) return t('storage.overOneYear', { free });
  return t('storage.daysRemaining', { free, count: daysRemaining });
}
