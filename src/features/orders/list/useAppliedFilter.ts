import { useEffect, useMemo, useState } from 'react';

import { normalizeCode } from '@/core/code';
import { useAppSelector } from '@/store/hooks';

import type { OrderFilter } from '../orderFilter';
import { selectFilter, selectSearchText } from '../ordersSlice';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the filter to request. The search joins it after a pause in typing. */
export function useAppliedFilter(): OrderFilter {
  const filter = useAppSelector(selectFilter);
  const search = normalizeCode(useAppSelector(selectSearchText));
  const [appliedSearch, setAppliedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setAppliedSearch(search), search ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [search]);

  return useMemo(
    () => (appliedSearch ? { ...filter, range: undefined, q: appliedSearch } : filter),
    [filter, appliedSearch],
  );
}
