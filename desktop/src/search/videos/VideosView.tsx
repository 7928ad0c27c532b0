import { useEffect, useState, type ReactElement } from 'react';

import type { ScanFilter } from '@/api/types';

import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';

const SEARCH_DEBOUNCE_MS = 200;

interface VideosViewProps {
  filter: ScanFilter;
  onFilterChange: (filter: ScanFilter) => void;
}

export function VideosView({ filter, onFilterChange }: VideosViewProps): ReactElement {
  const [appliedFilter, setAppliedFilter] = useState(filter);
  useEffect(() => {
    const timeout = setTimeout(() => setAppliedFilter(filter), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [filter]);

  return (
    <>
      <FilterBar filter={filter} onChange={onFilterChange} />
      <SearchResults
        key={JSON.stringify(appliedFilter)}
        filter={appliedFilter}
        onFilterChange={onFilterChange}
      />
    </>
  );
}
