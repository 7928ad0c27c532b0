import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { CodeLabel } from '@/ui/CodeLabel';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { Order } from '../order';

interface OrderHeadingProps {
  order: Order;
  userName?: string | null;
}

export function OrderHeading({ order, userName }: OrderHeadingProps): ReactElement {
  const { t } = useTranslation('domain');
  const { formatDayTime } = useDateFormatter();

  return (
    <View style={styles.heading}>
      <CodeLabel code={order.code} />
      <View>
        <Text variant="label">
          {`${t(`commandTypes.${order.commandType}`)} · ${formatDayTime(order.createdAt)}`}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {[order.workstationName, userName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
