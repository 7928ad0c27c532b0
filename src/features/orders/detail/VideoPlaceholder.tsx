import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getVideoAvailability } from '@/core/videoAvailability';
import { useDateFormatter } from '@/features/shell/useDateFormatter';
import { formatDuration } from '@/i18n/formatDuration';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { getFailureMessage } from '../getFailureMessage';
import type { Order } from '../order';
import { VIDEO_ICONS } from '../videoIcons';

const ERROR_TONE_STATES = ['recording', 'failed', 'rejected'];

interface VideoPlaceholderProps {
  order: Order;
  deletedAt?: string | null;
}

/** Stands where the video would be, and says why it can't be played. */
export function VideoPlaceholder({ order, deletedAt }: VideoPlaceholderProps): ReactElement {
  const { t, i18n } = useTranslation('orders');
  const { formatDate } = useDateFormatter();
  const availability = getVideoAvailability(order);
  const state = order.status === 'queued' ? 'queued' : availability;
  const values = {
    workstationName: order.workstationName,
    duration: formatDuration(order.videoDurationSec ?? 0),
    date: deletedAt ? formatDate(deletedAt) : '',
  };
  // An available video that has no URL yet is still being stored.
  const textKey = state === 'available' ? 'uploading' : state;

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <IconTile
        icon={VIDEO_ICONS[availability]}
        variant={ERROR_TONE_STATES.includes(state) ? 'error' : 'muted'}
        size={56}
      />
      <Text variant="heading" align="center">
        {t(`video.${textKey}.title`)}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {textKey === 'failed'
          ? getFailureMessage(order, i18n)
          : t(`video.${textKey}.message`, values)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', minHeight: 200, padding: spacing.xl },
});
