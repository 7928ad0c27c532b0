import { router } from 'expo-router';
import PackageX from 'lucide-react-native/icons/package-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getVideoAvailability } from '@/core/videoAvailability';
import type { DateFormatter } from '@/i18n/dateFormatter';
import { Badge } from '@/ui/Badge';
import { CardSegment } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { getFailureMessage } from '../getFailureMessage';
import type { Order } from '../order';
import { OrderThumbnail } from '../OrderThumbnail';
import { DuplicateBadge, StatusBadge } from '../StatusBadge';

/** In less room, a typical code would wrap beside the time and a full-size thumbnail. */
const MIN_REGULAR_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const availability = getVideoAvailability(order);
  // An upload is brief, so its remark appears only where it can't wrap and resize the row.
  const hasRoomForRemark = !isNarrow && !order.isDuplicate && !order.isPackingMissing;
  const remark =
    (availability === 'failed' && getFailureMessage(order, i18n)) ||
    (availability === 'uploading' && hasRoomForRemark && t('video.uploading.title'));
  const time = (
    <Text variant="secondary" color="textSecondary" isTabular>
      {dateFormatter.formatTime(order.createdAt)}
    </Text>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable style={styles.row} onPress={() => router.navigate(`/order/${order.id}`)}>
        <OrderThumbnail order={order} isSmall={isNarrow} />
        <View style={styles.body}>
          <View style={styles.line}>
            <Text variant="code" style={styles.code}>
              {order.code}
            </Text>
            {!isNarrow && time}
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {`${t(`domain:commandTypes.${order.commandType}`)} · ${order.workstationName}`}
          </Text>
          <View style={styles.line}>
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
            {isNarrow && time}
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
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  code: { flex: 1, minWidth: 0 },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
  remark: { flexShrink: 1 },
});
