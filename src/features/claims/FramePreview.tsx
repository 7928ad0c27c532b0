import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PlayableScan } from '@/core/videoAvailability';
import { SilentVideo, useSilentPlayer } from '@/features/orders/SilentVideo';
import { cameraColors, radius } from '@/ui/tokens';

/** Leaves room on a short screen for the sliders that drive the preview. */
const WINDOW_HEIGHT_FRACTION = 0.24;

function seekTo(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

interface FramePreviewProps {
  video: PlayableScan['video'];
  positionSec: number;
}

/** Shows the still frame at `positionSec`. */
export function FramePreview({ video, positionSec }: FramePreviewProps): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const player = useSilentPlayer(video.url);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setHasLoaded(true);
  });
  // A seek before the first load is lost, so it is repeated.
  useEffect(() => seekTo(player, positionSec), [player, positionSec, hasLoaded]);

  return (
    <View aria-hidden style={[styles.frame, { height, aspectRatio: video.width / video.height }]}>
      <SilentVideo player={player} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: cameraColors.background,
    borderRadius: radius.card,
  },
});
