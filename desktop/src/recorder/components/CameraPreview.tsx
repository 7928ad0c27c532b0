import { clsx } from 'clsx';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveViewer } from '../../live/LiveViewer';
import { Spinner } from '../../ui/Spinner';
import { UserText } from '../../ui/UserText';
import { formatOverlayText } from '../capture/overlayText';
import { useObservable } from '../useObservable';
import { CameraFaultAlarm } from './CameraFaultAlarm';
import styles from './CameraPreview.module.css';
import { useRecorder } from './RecorderContext';
import { useLocalTime } from './useLocalTime';

export function CameraPreview({ isRecording }: { isRecording: boolean }): ReactElement {
  const { t } = useTranslation('recorder');
  const { camera, connection } = useRecorder();
  const { stream, fault } = useObservable(camera.state);
  return (
    <div className={clsx(styles.preview, isRecording && styles.recording)}>
      {stream && <CameraVideo stream={stream} />}
      {fault && <CameraFaultAlarm fault={fault} />}
      {!stream && !fault && (
        <p role="status" className={styles.starting}>
          <Spinner size={28} />
          {t('camera.starting')}
        </p>
      )}
      <LiveViewer socket={connection.socket} />
    </div>
  );
}

function CameraVideo({ stream }: { stream: MediaStream }): ReactElement {
  const { t } = useTranslation('recorder');
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  const aspectRatio = stream.getVideoTracks()[0]?.getSettings().aspectRatio;
  return (
    <div className={styles.picture} style={{ '--aspect-ratio': aspectRatio } as CSSProperties}>
      <video ref={videoRef} autoPlay muted aria-label={t('camera.preview')} />
      <OverlayText />
    </div>
  );
}

/** The text that the capture worker burns into the recorded frames. */
function OverlayText(): ReactElement {
  const overlaySettings = useObservable(useRecorder().overlaySettings);
  return (
    <p className={styles.overlayText}>
      <UserText>{formatOverlayText(overlaySettings, useLocalTime())}</UserText>
    </p>
  );
}
