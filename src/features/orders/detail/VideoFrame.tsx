import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlayableScan } from '@/core/videoAvailability';
import { formatDuration } from '@/i18n/formatDuration';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { cameraColors, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { SilentVideo } from '../SilentVideo';
import { ThumbnailImage } from '../ThumbnailImage';
import type { Playback } from './usePlayback';

const PLAY_BUTTON_SIZE = 64;

interface VideoFrameProps {
  scan: PlayableScan;
  playback: Playback;
}

/** A poster, and then the system's player with its seeking, speed and full-screen controls. */
export function VideoFrame({ scan, playback }: VideoFrameProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { video } = scan;
  const duration = formatDuration(scan.videoDurationSec ?? video.durationSec);

  return (
    // A portrait video is letterboxed, so that its actions stay in view.
    <View style={[styles.frame, { aspectRatio: Math.max(1, video.width / video.height) }]}>
      <SilentVideo player={playback.player} hasControls={playback.state === 'started'} />
      {playback.state === 'idle' && (
        <Touchable aria-label={t('video.play')} onPress={playback.start} style={styles.overlay}>
          <ThumbnailImage order={scan} />
          <View style={styles.playButton}>
            <Icon icon={Play} color={cameraColors.text} size={28} />
          </View>
          <View style={styles.duration}>
            <Badge
              label={t(scan.isPartial ? 'status.partial' : 'status.saved', { duration })}
              isOnCamera
            />
          </View>
        </Touchable>
      )}
      {playback.state === 'failed' && (
        <View style={[styles.overlay, styles.failure]}>
          <Text role="alert" variant="label" align="center" style={styles.failureText}>
            {t('video.loadFailed')}
          </Text>
          <Button
            label={t('common:retry')}
            icon={RotateCw}
            variant="camera"
            onPress={playback.retry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: cameraColors.background,
    borderRadius: radius.card,
  },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    backgroundColor: cameraColors.control,
    borderRadius: radius.pill,
  },
  duration: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  failure: { gap: spacing.md, padding: spacing.lg, backgroundColor: cameraColors.background },
  failureText: { color: cameraColors.text },
});
