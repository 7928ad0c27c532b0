import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getVideoAvailability } from '@/core/videoAvailability';
import { Icon } from '@/ui/Icon';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import type { Order } from './order';
import { ThumbnailImage } from './ThumbnailImage';
import { VIDEO_ICONS } from './videoIcons';

interface OrderThumbnailProps {
  order: Order;
  isSmall?: boolean;
}

/** A frame of the video, or an icon for its state. */
export function OrderThumbnail({ order, isSmall = false }: OrderThumbnailProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, isSmall && styles.small]}>
      <Icon icon={VIDEO_ICONS[getVideoAvailability(order)]} color={colors.textSecondary} />
      <ThumbnailImage order={order} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.control,
  },
  small: { width: 40, height: 40 },
}));
