import { PackageOpen, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFilter } from '@/api/types';
import { MIN_SUBSTRING_LENGTH, normalizeCode } from '@/core/code';

import { RECORDER_URL } from '../../recorder/urls';
import { Button, LinkButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoResultsProps {
  filter: ScanFilter;
  onFilterChange: (filter: ScanFilter) => void;
}

export function NoResults({ filter, onFilterChange }: NoResultsProps): ReactElement {
  const { t } = useTranslation(['orders', 'search']);
  const { q, ...otherFields } = filter;
  const search = normalizeCode(q ?? '');
  const isFiltered = Object.values(otherFields).some(Boolean);
  if (!search && !isFiltered) {
    return (
      <EmptyState
        icon={PackageOpen}
        title={t('search:empty.title')}
        message={t('search:empty.message')}
        action={<LinkButton href={RECORDER_URL}>{t('search:empty.openRecorder')}</LinkButton>}
      />
    );
  }

  const longSearchHint = isFiltered ? 'filteredSearchHint' : 'searchHint';
  const hint = search.length < MIN_SUBSTRING_LENGTH ? 'shortSearchHint' : longSearchHint;
  return (
    <EmptyState
      icon={SearchX}
      title={t(search ? 'empty.searchTitle' : 'empty.filterTitle')}
      message={search ? t(`empty.${hint}`, { search }) : undefined}
      action={
        isFiltered && (
          <Button onClick={() => onFilterChange({ q })}>{t('empty.clearFilters')}</Button>
        )
      }
    />
  );
}
