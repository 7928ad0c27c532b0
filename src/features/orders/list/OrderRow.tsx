import { router } from 'expo-router';
import PackageX from 'lucide-react-native/icons/package-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVideoAvailability } from '@/core/videoAvailability';
import type { DateFormatter } from '@/i18n/dateFormatter';
import { useIsLargeText } from '@/ui/accessibility';
import { Badge } from '@/ui/Badge';
import { CardSegment } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { getFailureMessage } from '../getFailureMessage';
import type { Order } from '../order';
import { OrderThumbnail } from '../OrderThumbnail';
import { DuplicateBadge, StatusBadge } from '../StatusBadge';

interface OrderRowProps {
  order: Order;
  isFirst: boolean;
  isLast: boolean;
  dateFormatter: DateFormatter;
}

export const OrderRow = memo(function OrderRow({
  order,
  isFirst,
  isLast,
  dateFormatter,
}: OrderRowProps): ReactElement {
  const { t, i18n } = useTranslation(['orders', 'domain']);
  const isLargeText = useIsLargeText();
  const availability = getVideoAvailability(order);
  const remark =
    (availability === 'failed' && getFailureMessage(order, i18n)) ||
    (availability === 'uploading' && t('video.uploading.title'));

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable style={styles.row} onPress={() => router.navigate(`/order/${order.id}`)}>
        <OrderThumbnail order={order} />
        <View style={styles.body}>
          <View style={!isLargeText && styles.heading}>
            <Text variant="code" style={!isLargeText && styles.code}>
              {order.code}
            </Text>
            <Text variant="secondary" color="textSecondary" isTabular>
              {dateFormatter.formatTime(order.createdAt)}
            </Text>
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {`${t(`domain:commandTypes.${order.commandType}`)} · ${order.workstationName}`}
          </Text>
          <View style={styles.badges}>
            <StatusBadge order={order} />
            {order.isDuplicate && <DuplicateBadge />}
            {order.isPackingMissing && (
              <Badge label={t('domain:packingMissing')} tone="warning" icon={PackageX} />
            )}
            {remark && (
              <Text variant="caption" color="textSecondary" style={styles.remark}>
                {remark}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  body: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  code: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
  remark: { flexShrink: 1 },
});
