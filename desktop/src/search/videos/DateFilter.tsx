import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFilter } from '@/api/types';

import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { useAccountDates } from '../useAccountDates';
import styles from './FilterBar.module.css';

const RANGES = ['today', '7d'] as const;
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2999-12-31';

type Choice = 'all' | (typeof RANGES)[number] | 'custom';

interface DateFilterProps {
  filter: ScanFilter;
  onChange: (fields: Pick<ScanFilter, 'range' | 'startDate' | 'endDate'>) => void;
}

export function DateFilter({ filter, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation(['orders', 'search']);
  const { getDayKey } = useAccountDates();
  const { q, range, startDate, endDate } = filter;
  const choice = startDate && endDate ? 'custom' : (range ?? 'all');
  const ranges = q ? [] : RANGES;

  function applyChoice(newChoice: Choice): void {
    const day = newChoice === 'custom' ? getDayKey(Date.now()) : undefined;
    onChange({ range: RANGES.find((name) => name === newChoice), startDate: day, endDate: day });
  }

  return (
    <>
      <Select<Choice>
        className={choice === 'all' ? styles.select : styles.activeSelect}
        label={t('filters.dates')}
        isLabelHidden
        value={choice}
        options={[
          { value: 'all', label: t('filters.allDates') },
          ...ranges.map((value) => ({ value, label: t(`filters.ranges.${value}`) })),
          { value: 'custom', label: t('search:filters.customDates') },
        ]}
        onChange={applyChoice}
      />
      {startDate && endDate && (
        <div className={styles.dates}>
          <DateField
            label={t('search:filters.startDate')}
            value={startDate}
            onChange={(date) => onChange({ startDate: date })}
          />
          –
          <DateField
            label={t('search:filters.endDate')}
            value={endDate}
            isInvalid={endDate < startDate}
            onChange={(date) => onChange({ endDate: date })}
          />
        </div>
      )}
    </>
  );
}

interface DateFieldProps {
  label: string;
  value: string;
  isInvalid?: boolean;
  onChange: (date: string) => void;
}

/** Keeps a half-typed date, such as the year 0002 on the way to 2027, out of the filter. */
function DateField({ label, value, isInvalid, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation('search');
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <TextField
      label={label}
      isLabelHidden
      type="date"
      required
      min={MIN_DATE}
      max={MAX_DATE}
      error={isInvalid ? t('filters.endBeforeStart') : undefined}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
    />
  );
}
