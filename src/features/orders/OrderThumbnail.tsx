import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getVideoAvailability } from '@/core/videoAvailability';
import { Icon } from '@/ui/Icon';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import type { Order } from './order';
import { ThumbnailImage } from './ThumbnailImage';
import { VIDEO_ICONS } from './videoIcons';

const THUMBNAIL_SIZE = 56;

/** A frame of the video, or an icon for its state. */
export function OrderThumbnail({ order }: { order: Order }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <Icon icon={VIDEO_ICONS[getVideoAvailability(order)]} color={colors.textSecondary} />
      <ThumbnailImage order={order} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.control,
  },
}));
