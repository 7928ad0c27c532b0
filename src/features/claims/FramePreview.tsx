import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PlayableScan } from '@/core/videoAvailability';
import { configureSilentPlayer } from '@/features/orders/detail/usePlayback';
import { useServices } from '@/services';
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
  const { apiUrl } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [url] = useState(apiUrl + video.url);
  const player = useVideoPlayer(url, configureSilentPlayer);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setHasLoaded(true);
  });
  // A seek before the first load is lost, so it is repeated.
  useEffect(() => seekTo(player, positionSec), [player, positionSec, hasLoaded]);

  return (
    <View aria-hidden style={[styles.frame, { height, aspectRatio: video.width / video.height }]}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        playsInline
        style={styles.video}
      />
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
  video: { width: '100%', height: '100%' },
});
