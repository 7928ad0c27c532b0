import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services';

const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

/** Returns a player for the first `path` given, so that a renewed signature doesn't restart it. */
export function useSilentPlayer(path: string): VideoPlayer {
  const { apiUrl } = useServices();
  const [url] = useState(apiUrl + path);
  return useVideoPlayer(url, (player) => {
    // A packing video has no sound, and mustn't interrupt the scan tones or the user's music.
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
  });
}

interface SilentVideoProps {
  player: VideoPlayer;
  /** Shows the system's controls for seeking, speed and full screen. */
  hasControls?: boolean;
}

/** Fills its parent with the player's picture. */
export function SilentVideo({ player, hasControls = false }: SilentVideoProps): ReactElement {
  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      fullscreenOptions={FULLSCREEN_OPTIONS}
      contentFit="contain"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
