import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { useRefreshControl } from '@/features/shell/useRefreshControl';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { floatingShadow, sizes, spacing } from '@/ui/tokens';

import type { Order } from '../order';
import { groupByDay, type ListItem } from './groupByDay';
import { OrderRow } from './OrderRow';
import { TOP_THRESHOLD, useDeferredOrders } from './useDeferredOrders';
import type { OrderListState } from './useOrderList';

const POSITION_OPTIONS = { autoscrollToTopThreshold: TOP_THRESHOLD };

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

export function OrderList({
  orders,
  list,
}: {
  orders: Order[];
  list: OrderListState;
}): ReactElement {
  const { t } = useTranslation('orders');
  const dateFormatter = useDateFormatter();
  const refreshControl = useRefreshControl(list.refetch);
  const { visibleOrders, deferredCount, listHandlers } = useDeferredOrders(orders);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const items = useMemo(
    () => groupByDay(visibleOrders, list.getDayKey),
    [visibleOrders, list.getDayKey],
  );
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'day' ? (
        <Text variant="section" role="heading" style={styles.day}>
          {dateFormatter.formatDay(item.instant)}
        </Text>
      ) : (
        <OrderRow
          order={item.order}
          isFirst={item.isFirst}
          isLast={item.isLast}
          dateFormatter={dateFormatter}
        />
      ),
    [dateFormatter],
  );
  const canFetchNextPage = list.nextPageState === 'available' && !list.isFetching && !list.error;

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="order-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        refreshControl={refreshControl}
        onEndReached={canFetchNextPage ? list.fetchNextPage : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={<ListFooter list={list} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listHandlers}
      />
      {deferredCount > 0 && (
        <Button
          label={t('list.newScans', { count: deferredCount })}
          icon={ArrowUp}
          isPill
          onPress={() => listRef.current?.scrollToTop({ animated: true })}
          style={styles.newScans}
        />
      )}
    </View>
  );
}

function ListFooter({ list }: { list: OrderListState }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const colors = useColors();
  return (
    <View style={styles.footer}>
      {list.nextPageState === 'available' && !list.error && (
        <ActivityIndicator aria-label={t('list.loadingMore')} color={colors.textSecondary} />
      )}
      {list.nextPageState === 'failed' && (
        <>
          <ErrorText message={t('list.loadMoreFailed')} />
          <Button label={t('common:retry')} variant="secondary" onPress={list.fetchNextPage} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen's padding, so that its scroll bar lies beside the rows.
  container: { flex: 1, marginHorizontal: -sizes.screenPadding, marginTop: -spacing.sm },
  content: { paddingHorizontal: sizes.screenPadding },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
  newScans: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    boxShadow: floatingShadow,
  },
});
