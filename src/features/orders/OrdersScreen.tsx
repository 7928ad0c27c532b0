import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectIsSupervisor } from '@/features/auth/authSlice';
import { SpreadsheetButton } from '@/features/claims/SpreadsheetButton';
import { Screen } from '@/features/shell/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';
import { spacing } from '@/ui/tokens';

import { FilterBar } from './list/FilterBar';
import { OrderResults } from './list/OrderResults';
import { useAppliedFilter } from './list/useAppliedFilter';
import { searchChanged, selectSearchText } from './ordersSlice';
import { useAccountUpdates } from './useAccountUpdates';

/** Room for the longest code with the spaces of a printed label, and within the server's limit. */
const MAX_SEARCH_LENGTH = 128;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'summary']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const searchText = useAppSelector(selectSearchText);
  const filter = useAppliedFilter();
  useAccountUpdates();

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      hasConnectionBanner={false}
      headerTrailing={
        <View style={styles.actions}>
          {isSupervisor && (
            <IconButton
              icon={ChartColumn}
              label={t('summary:title')}
              onPress={() => router.navigate('/summary')}
            />
          )}
          <SpreadsheetButton filter={filter} />
        </View>
      }
    >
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

const styles = StyleSheet.create({
  // Icon buttons carry their own padding.
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
