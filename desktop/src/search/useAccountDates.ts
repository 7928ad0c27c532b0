import type { DateFormatter } from '@/i18n/dateFormatter';

import { useDateFormatter } from '../useDateFormatter';
import { useGetSessionQuery } from './searchApi';

/** Formats times in the account's time zone. The page shows none until the session has loaded. */
export function useAccountDates(): DateFormatter {
  return useDateFormatter(useGetSessionQuery().data?.account.timeZone ?? 'UTC');
}
