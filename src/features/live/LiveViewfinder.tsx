import { CameraView } from 'expo-camera';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '@/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/IconButton';
import { cameraColors, radius, sizes, spacing } from '@/ui/tokens';

import { cameraSwitched, selectCameraFacing, selectLiveStatus, selectStreamUrl } from './liveSlice';

const MIN_HEIGHT = 160;
const QUALITY_ICONS = { good: Signal, fair: SignalHigh, poor: TriangleAlert };

interface LiveViewfinderProps {
  /** Must be false while a session is active: the preview and WebRTC can't share the camera. */
  hasPreview: boolean;
  onPreviewError: () => void;
}

/** Shows the stream that is being sent, or else a preview of the camera. */
export function LiveViewfinder({ hasPreview, onPreviewError }: LiveViewfinderProps): ReactElement {
  const { t } = useTranslation('live');
  const { StreamView } = useServices().liveMedia;
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLiveStatus);
  const facing = useAppSelector(selectCameraFacing);
  const streamUrl = useAppSelector(selectStreamUrl);
  const quality = status.state === 'live' ? status.quality : null;

  return (
    <View style={styles.viewfinder}>
      {hasPreview && (
        <CameraView facing={facing} onMountError={onPreviewError} style={StyleSheet.absoluteFill} />
      )}
      {streamUrl && <StreamView streamUrl={streamUrl} isMirrored={facing === 'front'} />}
      {status.state === 'connecting' ? (
        <View style={styles.spinner}>
          <ActivityIndicator aria-hidden size="large" color={cameraColors.text} />
        </View>
      ) : (
        <IconButton
          variant="camera"
          icon={SwitchCamera}
          label={t('switchCamera')}
          onPress={() => dispatch(cameraSwitched())}
          style={styles.switchCamera}
        />
      )}
      {quality && (
        <View style={styles.quality}>
          <Badge
            isOnCamera
            icon={QUALITY_ICONS[quality.level]}
            label={t(`quality.${quality.level}`, { resolution: quality.resolution })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: cameraColors.background,
  },
  spinner: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.row,
    height: sizes.row,
    borderRadius: radius.pill,
    backgroundColor: cameraColors.panel,
  },
  switchCamera: { position: 'absolute', top: spacing.md, right: spacing.md },
  quality: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    left: spacing.md,
    alignItems: 'flex-start',
  },
});
