import { useRouter } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SUBSTRING_LENGTH } from '@/core/code';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { hasCriteria, type OrderFilter } from '../orderFilter';
import { filterChanged } from '../ordersSlice';

const NO_CRITERIA = {
  type: undefined,
  workstationId: undefined,
  dup: undefined,
  noVideo: undefined,
};

/** Explains why the list is empty, and offers the step that is most likely to fill it. */
export function NoOrders({ filter }: { filter: OrderFilter }): ReactElement {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const dispatch = useAppDispatch();

  const clearFiltersButton = hasCriteria(filter) && (
    <Button
      label={t('empty.clearFilters')}
      variant="secondary"
      onPress={() => dispatch(filterChanged(NO_CRITERIA))}
    />
  );
  const allDatesButton = filter.range && (
    <Button
      label={t('empty.showAllDates')}
      variant="secondary"
      onPress={() => dispatch(filterChanged({ range: undefined }))}
    />
  );

  if (filter.q) {
    const isShort = filter.q.length < MIN_SUBSTRING_LENGTH;
    const hint = hasCriteria(filter) ? 'empty.filteredSearchHint' : 'empty.searchHint';
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.searchTitle')}
        message={t(isShort ? 'empty.shortSearchHint' : hint, { search: filter.q })}
      >
        {clearFiltersButton}
      </EmptyState>
    );
  }
  if (hasCriteria(filter)) {
    return (
      <EmptyState icon={ListFilter} title={t('empty.filterTitle')}>
        {clearFiltersButton}
        {allDatesButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={ScanBarcode} title={t('empty.title')}>
      <Button label={t('empty.scan')} onPress={() => router.navigate('/scan')} />
      {allDatesButton}
    </EmptyState>
  );
}
