import { useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/features/shell/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';

import { FilterBar } from './list/FilterBar';
import { OrderResults } from './list/OrderResults';
import { useAppliedFilter } from './list/useAppliedFilter';
import { searchChanged, selectSearchText } from './ordersSlice';
import { useAccountUpdates } from './useAccountUpdates';

/** Room for the longest code with the spaces of a printed label, and within the server's limit. */
const MAX_SEARCH_LENGTH = 128;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectSearchText);
  const filter = useAppliedFilter();
  useAccountUpdates();

  return (
    <Screen title={t('title')} isScrollable={false}>
      <SearchField
        value={searchText}
        onChangeText={(text) => dispatch(searchChanged(text))}
        placeholder={t('search.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        isCode
        trailing={
          <IconButton
            icon={ScanBarcode}
            label={t('search.scan')}
            onPress={() => router.navigate('/order/find')}
          />
        }
      />
      <FilterBar filter={filter} />
      <OrderResults key={JSON.stringify(filter)} filter={filter} />
    </Screen>
  );
}
