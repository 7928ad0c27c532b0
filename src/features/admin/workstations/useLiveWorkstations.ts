import { useIsFocused } from 'expo-router';

import type { Workstation } from '@/api/types';
import type { Query } from '@/features/shell/QueryContent';
import { useGetWorkstationsQuery } from '@/features/workstations/workstationsApi';

const POLLING_INTERVAL_MS = 2000;

/**
 * Keeps the workstations current while the screen is focused. It polls, since following
 * `recording` by socket would bring this phone every status of every scan in the account.
 */
export function useLiveWorkstations({ skip = false } = {}): Query<Workstation[]> {
  const isFocused = useIsFocused();
  return useGetWorkstationsQuery(undefined, {
    skip,
    refetchOnMountOrArgChange: true,
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
  });
}
