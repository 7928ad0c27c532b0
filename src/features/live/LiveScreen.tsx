import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraUnavailable } from '@/features/scanner/CameraUnavailable';
import { useCameraAccess } from '@/features/scanner/useCameraAccess';
import { Screen } from '@/features/shell/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';

import { LiveMessage } from './LiveMessage';
import { liveEnded, liveRequested, selectIsLiveActive, selectLiveStatus } from './liveSlice';
import { LiveViewfinder } from './LiveViewfinder';

const BADGES = {
  off: { tone: 'neutral', icon: VideoOff },
  connecting: { tone: 'warning', icon: Ellipsis },
  live: { tone: 'success', icon: Radio },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

const BUTTONS = {
  off: { labelKey: 'connect', icon: Video },
  connecting: { labelKey: 'common:cancel', icon: X },
  live: { labelKey: 'disconnect', icon: VideoOff },
  failed: { labelKey: 'common:retry', icon: RotateCw },
} as const;

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A session outlives this screen's focus: the packer can look at Home or Orders while live. */
export function LiveScreen(): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const status = useAppSelector(selectLiveStatus);
  const isActive = useAppSelector(selectIsLiveActive);
  const { access, requestAccess } = useCameraAccess();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  if (!isActive && access !== 'unknown' && (access !== 'granted' || hasPreviewFailed)) {
    return (
      <Screen title={t('title')}>
        <CameraUnavailable
          cause={access === 'granted' ? 'failed' : access}
          purpose={t('cameraPurpose')}
          onRetry={access === 'granted' ? () => setHasPreviewFailed(false) : requestAccess}
        />
      </Screen>
    );
  }

  const button = BUTTONS[status.state];
  return (
    <Screen
      title={t('title')}
      headerTrailing={<Badge label={t(`states.${status.state}`)} {...BADGES[status.state]} />}
      // A failure's own message already says what is wrong with the connection.
      hasConnectionBanner={status.state !== 'failed'}
    >
      {(isFocused || isActive) && <KeepAwake />}
      <LiveViewfinder
        hasPreview={isFocused && !isActive && access === 'granted'}
        onPreviewError={() => setHasPreviewFailed(true)}
      />
      <LiveMessage status={status} />
      <Button
        isLarge
        label={t(button.labelKey)}
        icon={button.icon}
        variant={isActive ? 'secondary' : 'primary'}
        onPress={() => dispatch(isActive ? liveEnded(null) : liveRequested())}
      />
    </Screen>
  );
}
