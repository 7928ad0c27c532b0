import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services';

import type { Order } from './order';

/** Covers its parent with a frame of the video. Whatever is behind shows until it has loaded. */
export function ThumbnailImage({ order }: { order: Order }): ReactElement | null {
  const { apiUrl } = useServices();
  if (!order.thumbnailUrl) return null;
  return (
    <Image
      testID="thumbnail"
      // The URL's signature changes, but the picture never does.
      source={{ uri: apiUrl + order.thumbnailUrl, cacheKey: `thumbnail-${order.id}` }}
      recyclingKey={order.id}
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
