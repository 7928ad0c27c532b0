import { Copy, ScanBarcode, VideoOff, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFilter } from '@/api/types';
import { COMMAND_TYPES } from '@/core/commandTypes';

import { IconButton } from '../../ui/Button';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { useGetFilterWorkstationsQuery, useGetPackersQuery } from '../searchApi';
import { ToggleButton } from '../ToggleButton';
import { DateFilter } from './DateFilter';
import styles from './FilterBar.module.css';

const MAX_SEARCH_LENGTH = 512;

interface FilterBarProps {
  filter: ScanFilter;
  onChange: (filter: ScanFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['orders', 'search', 'domain', 'common']);
  const packers = useGetPackersQuery(undefined, { refetchOnFocus: true }).data?.items ?? [];
  const workstations =
    useGetFilterWorkstationsQuery(undefined, { refetchOnFocus: true }).data?.items ?? [];
  const updateFilter = (fields: ScanFilter): void => onChange({ ...filter, ...fields });
  // A search covers all dates unless some were chosen on purpose.
  const setSearchText = (text: string): void =>
    updateFilter({ q: text || undefined, range: undefined });

  return (
    <div role="search" className={styles.bar}>
      <TextField
        className={styles.search}
        label={t('search:searchLabel')}
        isLabelHidden
        icon={ScanBarcode}
        placeholder={t('search:searchPlaceholder')}
        autoFocus
        autoComplete="off"
        spellCheck={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.q ?? ''}
        onChange={(event) => setSearchText(event.target.value)}
        trailing={
          filter.q && (
            <IconButton
              variant="plain"
              icon={X}
              label={t('common:clear')}
              onClick={() => setSearchText('')}
            />
          )
        }
      />
      <div className={styles.filters}>
        <DateFilter filter={filter} onChange={updateFilter} />
        <OptionalSelect
          label={t('filters.type')}
          allLabel={t('filters.allTypes')}
          options={COMMAND_TYPES.map((value) => ({
            value,
            label: t(`domain:commandTypes.${value}`),
          }))}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <OptionalSelect
          label={t('search:filters.packer')}
          allLabel={t('search:filters.allPackers')}
          options={packers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={filter.userId}
          onChange={(userId) => updateFilter({ userId })}
        />
        <OptionalSelect
          label={t('filters.workstation')}
          allLabel={t('filters.allWorkstations')}
          options={workstations.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.workstationId}
          onChange={(workstationId) => updateFilter({ workstationId })}
        />
        <ToggleButton
          icon={VideoOff}
          isPressed={Boolean(filter.noVideo)}
          onClick={() => updateFilter({ noVideo: !filter.noVideo || undefined })}
        >
          {t('filters.noVideo')}
        </ToggleButton>
        <ToggleButton
          icon={Copy}
          isPressed={Boolean(filter.dup)}
          onClick={() => updateFilter({ dup: !filter.dup || undefined })}
        >
          {t('filters.duplicates')}
        </ToggleButton>
      </div>
    </div>
  );
}

interface OptionalSelectProps<Value extends string> {
  label: string;
  /** The option that turns this filter off. */
  allLabel: string;
  options: { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionalSelect<Value extends string>(props: OptionalSelectProps<Value>): ReactElement {
  const { label, allLabel, options, value, onChange } = props;
  return (
    <Select<Value | ''>
      className={value ? styles.activeSelect : styles.select}
      label={label}
      isLabelHidden
      options={[{ value: '', label: allLabel }, ...options]}
      value={value ?? ''}
      onChange={(selected) => onChange(selected || undefined)}
    />
  );
}
