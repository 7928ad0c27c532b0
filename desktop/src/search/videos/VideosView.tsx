import { useEffect, useState, type ReactElement } from 'react';

import type { ScanFilter } from '@/api/types';

import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE_MS = 200;

interface VideosViewProps {
  filter: ScanFilter;
  onFilterChange: (filter: ScanFilter) => void;
}

export function VideosView({ filter, onFilterChange }: VideosViewProps): ReactElement {
  const [appliedFilter, setAppliedFilter] = useState(filter);
  useEffect(() => {
    const timeout = setTimeout(() => setAppliedFilter(filter), TYPING_PAUSE_MS);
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
